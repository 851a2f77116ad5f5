import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';

import { useManagementUrl } from '../../data/purchases';
import { Icon } from '../../ui/icon';
import { ExternalLinkIcon, LayersIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';

export function PurchaseSettings() {
  const managementUrl = useManagementUrl();
  const router = useRouter();

  return (
    <Section title="Purchases">
      <Panel isFlush>
        <ListRow
          leading={<Icon icon={LayersIcon} color="secondary" />}
          title="Spreads and subscription"
          subtitle="Buy or restore"
          onPress={() => router.push('/paywall')}
        />
        {managementUrl && (
          <ListRow
            hasDivider
            leading={<Icon icon={ExternalLinkIcon} color="secondary" />}
            title="Manage subscription"
            onPress={() => void openURL(managementUrl)}
          />
        )}
      </Panel>
    </Section>
  );
}

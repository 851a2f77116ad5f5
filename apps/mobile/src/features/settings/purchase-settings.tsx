import { SPREADS } from '@fsf/lore/spreads';
import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';

import { useEntitlements } from '../../data/entitlements';
import { useManagementUrl } from '../../data/purchases';
import { Icon } from '../../ui/icon';
import { ExternalLinkIcon, LayersIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';

function describePurchases(isSubscribed: boolean, spreadCount: number): string {
  if (isSubscribed) return 'Your subscription is active';
  return spreadCount > 0
    ? `${spreadCount} of ${SPREADS.length} spreads unlocked`
    : 'Buy or restore';
}

export function PurchaseSettings() {
  const { isSubscribed, getAccess } = useEntitlements();
  const unlockedSpreads = SPREADS.filter(({ productId }) => getAccess(productId) === 'unlocked');
  const managementUrl = useManagementUrl();
  const router = useRouter();

  return (
    <Section title="Purchases">
      <Panel isFlush>
        <ListRow
          leading={<Icon icon={LayersIcon} color="secondary" />}
          title="Spreads and subscription"
          subtitle={describePurchases(isSubscribed, unlockedSpreads.length)}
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

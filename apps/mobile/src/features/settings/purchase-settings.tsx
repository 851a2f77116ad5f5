import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';

import { useEntitlements } from '../../data/entitlements';
import { useSeeker } from '../../data/seeker';
import { useServices } from '../../services';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';

export function PurchaseSettings() {
  const { billing } = useServices();
  const { account } = useSeeker();
  const { isSubscribed } = useEntitlements();
  const router = useRouter();
  const { data: managementUrl } = useQuery({
    queryKey: ['managementUrl'],
    queryFn: () => billing.getManagementUrl(account),
    // In the browser, this call downloads the store's SDK.
    enabled: isSubscribed,
  });

  return (
    <Section title="Purchases">
      <Panel isFlush>
        <ListRow
          title="Spreads and subscription"
          subtitle="Buy or restore"
          onPress={() => router.push('/paywall')}
        />
        {managementUrl && (
          <ListRow
            hasDivider
            title="Manage subscription"
            onPress={() => void openURL(managementUrl)}
          />
        )}
      </Panel>
    </Section>
  );
}

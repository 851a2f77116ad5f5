import { SPREADS } from '@fsf/lore/spreads';
import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';

import { useEntitlements, type Access } from '../../data/entitlements';
import { useManagementUrl } from '../../data/purchases';
import { ExternalLinkIcon, LayersIcon } from '../../ui/icons';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { SettingsRow } from './settings-row';

function describePurchases(isSubscribed: boolean, spreadAccesses: Access[]): string {
  if (isSubscribed) return 'Your subscription is active';
  if (spreadAccesses.includes('unconfirmed')) return 'Connect to confirm your purchases';

  const unlockedCount = spreadAccesses.filter((access) => access === 'unlocked').length;
  return unlockedCount > 0
    ? `${unlockedCount} of ${SPREADS.length} spreads unlocked`
    : 'Buy or restore';
}

export function PurchaseSettings() {
  const { isSubscribed, getAccess } = useEntitlements();
  const spreadAccesses = SPREADS.map(({ productId }) => getAccess(productId));
  const managementUrl = useManagementUrl();
  const router = useRouter();

  return (
    <Section title="Purchases">
      <Panel isFlush>
        <SettingsRow
          icon={LayersIcon}
          title="Spreads and subscription"
          subtitle={describePurchases(isSubscribed, spreadAccesses)}
          onPress={() => router.push('/paywall')}
        />
        {managementUrl && (
          <SettingsRow
            hasDivider
            icon={ExternalLinkIcon}
            title="Manage subscription"
            onPress={() => void openURL(managementUrl)}
          />
        )}
      </Panel>
    </Section>
  );
}

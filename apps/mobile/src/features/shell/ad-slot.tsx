import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntitlements } from '../../data/entitlements';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { SPACING, useTheme } from '../../ui/theme';

/** A banner for seekers without an active entitlement. Its height is the same with or without an ad. */
export function AdSlot() {
  const { ads } = useServices();
  const { colors } = useTheme();
  const router = useRouter();
  const { isFreeTier } = useEntitlements();
  const [isAdAvailable, setIsAdAvailable] = useState(true);
  if (!ads || !isFreeTier) return null;

  return (
    <View
      role="complementary"
      aria-label="Advertisement"
      style={[
        styles.slot,
        { height: ads.bannerHeight + 2 * SPACING.xs, backgroundColor: colors.track },
      ]}
    >
      {isAdAvailable ? (
        <ads.Banner onUnavailable={() => setIsAdAvailable(false)} />
      ) : (
        <Button
          label="Any purchase removes ads"
          variant="text"
          onPress={() => router.push('/paywall')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

import { FREE_ALLOWANCES } from '@fsf/contract/limits';
import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { createRange } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';

import { useEntitlements } from '../../data/entitlements';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';

export function FreeMessageCount() {
  const { colors } = useTheme();
  const { freeRemaining, getAccess } = useEntitlements();
  if (!freeRemaining || getAccess(SUBSCRIPTION_PRODUCT_ID) !== 'locked') return null;

  return (
    <Row gap="sm">
      <Row gap="xs" aria-hidden>
        {createRange(1, FREE_ALLOWANCES.chat).map((position) => (
          <View
            key={position}
            style={[
              styles.dot,
              position <= freeRemaining.chat
                ? { backgroundColor: colors.ink }
                : { borderWidth: 1, borderColor: colors.outline },
            ]}
          />
        ))}
      </Row>
      <Text
        variant="note"
        maxFontSizeMultiplier={1.3}
      >{`${freeRemaining.chat} of ${FREE_ALLOWANCES.chat} free left`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});

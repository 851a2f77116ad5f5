import { formatSpreadSummary } from '@fsf/lore/spreads';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../services';
import { Icon } from '../../ui/icon';
import { CheckIcon } from '../../ui/icons';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { findSpreadOfProduct } from './product-spread';

type Props = { product: Product; isSelected: boolean; onPress: () => void };

export function PriceOption({ product: { productId, price, period }, isSelected, onPress }: Props) {
  const { colors } = useTheme();
  const spread = findSpreadOfProduct(productId);
  const borderColor = isSelected ? colors.ink : colors.outline;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        { borderColor, backgroundColor: colors.card },
      ]}
    >
      <View style={[styles.mark, { borderColor }, isSelected && { backgroundColor: colors.ink }]}>
        {isSelected && <Icon icon={CheckIcon} color="page" size={14} strokeWidth={2.6} />}
      </View>
      <Stack flex>
        <Text variant="button">{spread?.topic ?? 'Everything'}</Text>
        <Text variant="note">{spread ? formatSpreadSummary(spread) : 'Subscription'}</Text>
      </Stack>
      <Stack align="flex-end">
        <Text variant="button">{price}</Text>
        <Text variant="note">{period ? `a ${period}` : 'once'}</Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md + 1,
    borderWidth: 1,
    borderRadius: RADII.panel,
  },
  selectedOption: { padding: SPACING.md, borderWidth: 2 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});

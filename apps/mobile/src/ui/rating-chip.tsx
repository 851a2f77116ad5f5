import type { Rating } from '@fsf/metaphysics';

import { Pill } from './pill';
import { RatingMark } from './rating-mark';
import { Text } from './text';
import { RATING_COLORS, type ColorName } from './theme';

type Props = { rating: Rating; label: string; color?: ColorName };

export function RatingChip({ rating, label, color = RATING_COLORS[rating] }: Props) {
  return (
    <Pill color={color}>
      <RatingMark rating={rating} size={10} color={color} />
      <Text variant="strong" size={14} color={color}>
        {label}
      </Text>
    </Pill>
  );
}

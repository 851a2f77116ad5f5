import { Pill } from './pill';
import { RatingLabel, type RatingLabelProps } from './rating-label';
import { RATING_COLORS } from './theme';

export function RatingChip({ rating, label, color = RATING_COLORS[rating] }: RatingLabelProps) {
  return (
    <Pill color={color}>
      <RatingLabel rating={rating} label={label} color={color} />
    </Pill>
  );
}

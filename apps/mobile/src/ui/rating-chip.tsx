import { PILL_STYLE } from './pill';
import { RatingLabel, type RatingLabelProps } from './rating-label';
import { RATING_COLORS, useTheme } from './theme';

export function RatingChip({ rating, label, color = RATING_COLORS[rating] }: RatingLabelProps) {
  const { getTint } = useTheme();
  return (
    <RatingLabel
      rating={rating}
      label={label}
      color={color}
      style={[PILL_STYLE, { backgroundColor: getTint(color) }]}
    />
  );
}

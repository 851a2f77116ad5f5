import type { Rating } from '@fsf/metaphysics';
import type { ViewProps } from 'react-native';

import { RatingMark } from './rating-mark';
import { Row } from './row';
import { Text } from './text';
import { RATING_COLORS, type ColorName } from './theme';

export type RatingLabelProps = { rating: Rating; label: string; color?: ColorName };

/** A rating as shape, word and color together. */
export function RatingLabel({
  rating,
  label,
  color = RATING_COLORS[rating],
  style,
}: RatingLabelProps & Pick<ViewProps, 'style'>) {
  return (
    <Row justify="center" style={[{ gap: 6, flexShrink: 1 }, style]}>
      <RatingMark rating={rating} size={10} color={color} />
      <Text variant="strong" size={14} color={color}>
        {label}
      </Text>
    </Row>
  );
}

import type { Rating } from '@fsf/metaphysics';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIconSize } from './font-scale';
import { RATING_COLORS, useTheme, type ColorName } from './theme';

/** A circle, a dash and a triangle, each in a 12 × 12 box centered on the origin. */
export const RATING_PATHS: Record<Rating, string> = {
  good: 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0z',
  neutral: 'M-5-1.4h10v2.8h-10z',
  caution: 'M0-5l5.6 9.5h-11.2z',
};

type Props = { rating: Rating; size?: number; color?: ColorName };

/** The shape of a rating. It is decorative: put the rating's word beside it. */
export function RatingMark({ rating, size = 11, color = RATING_COLORS[rating] }: Props) {
  const { colors } = useTheme();
  const scaledSize = useIconSize(size);
  return (
    <View aria-hidden>
      <Svg width={scaledSize} height={scaledSize} viewBox="-6 -6 12 12">
        <Path d={RATING_PATHS[rating]} fill={colors[color]} />
      </Svg>
    </View>
  );
}

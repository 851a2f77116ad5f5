import { memo } from 'react';
import { Path, Text } from 'react-native-svg';

import { FONTS } from '../fonts';
import type { Figure } from './figure';

// A figure's fields are all primitives, so `memo` skips every figure that a drag leaves unchanged.
const FigureElement = memo(function FigureElement(figure: Figure) {
  if (figure.type === 'path') {
    const { type, fill = 'none', ...pathProps } = figure;
    return pathProps.d === '' ? null : <Path fill={fill} {...pathProps} />;
  }
  const { type, text, font, ...textProps } = figure;
  return (
    <Text fontFamily={FONTS[font]} textAnchor="middle" {...textProps}>
      {text}
    </Text>
  );
});

export const FigureGroup = memo(function FigureGroup({ figures }: { figures: readonly Figure[] }) {
  return figures.map((figure, index) => <FigureElement key={index} {...figure} />);
});

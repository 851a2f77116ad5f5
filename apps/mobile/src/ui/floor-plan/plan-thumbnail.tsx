import { getBounds, type Layout } from '@fsf/metaphysics/home';
import { createTemplateLayout } from '@fsf/metaphysics/home/editing';
import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../theme';
import { drawPiece } from './draw-furniture';
import { drawFloors, drawStructure } from './draw-structure';
import { FigureGroup } from './figure-group';
import { fitViewport, formatViewBox } from './viewport';

/** The plan is drawn at this size and scaled down, which thins its lines in proportion. */
const DRAWING_SIZE = { width: 240, height: 240 };

type Props = {
  /** If absent or without rooms, an illustration is drawn. */
  plan?: Layout;
  size: number;
};

/** A small, decorative picture of a plan, with its first bed in blue. */
export const PlanThumbnail = memo(function PlanThumbnail({ plan, size }: Props) {
  const { colors } = useTheme();
  const layout = plan?.rooms.length ? plan : createTemplateLayout('one_bedroom');
  const viewport = fitViewport(getBounds(layout.rooms), DRAWING_SIZE, 6);
  const style = { colors, pointSize: viewport.pointSize };
  const firstBed = layout.furniture.find(({ kind }) => kind === 'bed');
  const figures = [
    ...drawFloors(layout.rooms, style),
    ...layout.furniture.flatMap((piece) =>
      drawPiece(piece, style, piece === firstBed ? colors.water : undefined),
    ),
    ...drawStructure(layout, style),
  ];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={formatViewBox(viewport, DRAWING_SIZE)}>
        <FigureGroup figures={figures} />
      </Svg>
    </View>
  );
});

import { FURNITURE_NAMES } from '@fsf/lore/plan-names';
import {
  getBounds,
  getDeskChair,
  getFootprint,
  type Furniture,
  type FurnitureKind,
} from '@fsf/metaphysics/home';
import { DEFAULT_FURNITURE_SIZES } from '@fsf/metaphysics/home/editing';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { drawPiece } from '../../../ui/floor-plan/draw-furniture';
import { FigureGroup } from '../../../ui/floor-plan/figure-group';
import { fitViewport, formatViewBox } from '../../../ui/floor-plan/viewport';
import { Text } from '../../../ui/text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

const PICTURE_SIZE = { width: 52, height: 38 };

type Props = { kind: FurnitureKind; onPress: () => void };

/** A button that shows a kind of furniture as the plan draws it. */
export function FurnitureTile({ kind, onPress }: Props) {
  const { colors } = useTheme();
  const piece: Furniture = {
    id: kind,
    kind,
    roomId: '',
    x: 0,
    y: 0,
    ...DEFAULT_FURNITURE_SIZES[kind],
    backSide: 'top',
    userIds: [],
  };
  const bounds = getBounds([
    getFootprint(piece),
    ...(kind === 'desk' ? [getDeskChair(piece)] : []),
  ]);
  const viewport = fitViewport(bounds, PICTURE_SIZE, 1);
  const style = { colors: { ...colors, outline: colors.secondary }, pointSize: viewport.pointSize };

  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colors.page }]}>
      <Svg aria-hidden {...PICTURE_SIZE} viewBox={formatViewBox(viewport, PICTURE_SIZE)}>
        <FigureGroup figures={drawPiece(piece, style)} />
      </Svg>
      <Text variant="strong" size={13} align="center">
        {FURNITURE_NAMES[kind]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.cell,
  },
});

import { RATING_NAMES, formatSector } from '@fsf/lore/names';
import { PLAN_ROOM_NAMES } from '@fsf/lore/plan-names';
import { RATINGS, getDirectionAtBearing } from '@fsf/metaphysics';
import {
  getBounds,
  getCenter,
  summarizePlan,
  type FloorPlan,
  type Rect,
} from '@fsf/metaphysics/home';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';

import { FigureGroup } from '../../../ui/floor-plan/figure-group';
import {
  convertToViewPoint,
  fitViewport,
  formatViewBox,
  type Size,
  type Viewport,
} from '../../../ui/floor-plan/viewport';
import { RatingMark } from '../../../ui/rating-mark';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { GUTTER, MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useContentWidth } from '../../../ui/use-content-width';
import { TopDirection } from '../top-direction';
import { drawScene, type Scene } from './draw-scene';

/** A part of the plan that can be tapped. */
export interface MapTarget {
  label: string;
  area: Rect;
  badge?: string;
  onPress: () => void;
}

type Props = {
  scene: Scene;
  targets?: MapTarget[];
  /** A control beside the compass direction above the plan. */
  control?: ReactNode;
  /** The screen does not scroll, so the map needs no height limit of its own. */
  isDocked?: boolean;
};

const PADDING = 12;
const MAX_ASPECT_RATIO = 1.4;
const MAX_WINDOW_HEIGHT_RATIO = 0.5;

function describeRooms(plan: FloorPlan): string {
  return summarizePlan(plan)
    .rooms.map(({ type, sector }) => `${PLAN_ROOM_NAMES[type]} in the ${formatSector(sector)}.`)
    .join(' ');
}

/** The plan at full width, between the direction of its top edge and a legend. It shrinks to fit. */
export function PlanMap({ scene, targets = [], control, isDocked }: Props) {
  const [size, setSize] = useState<Size>();
  const { plan, grid, layer } = scene;
  const contentWidth = useContentWidth();
  const { height: windowHeight } = useWindowDimensions();
  const maxHeight = isDocked ? undefined : windowHeight * MAX_WINDOW_HEIGHT_RATIO;
  const bounds = getBounds(plan.rooms);
  const aspectRatio = Math.min(bounds.height / bounds.width, MAX_ASPECT_RATIO);
  const topDirection = getDirectionAtBearing(grid.topBearing);
  const ratings = RATINGS.filter((rating) =>
    grid.cells.some(({ sector }) => layer.describeSector(sector).rating === rating),
  );

  return (
    <Stack justify="center" style={styles.map}>
      <Row justify={control ? 'space-between' : 'center'} style={styles.header}>
        <TopDirection direction={topDirection} />
        {control}
      </Row>
      <View
        style={[styles.canvas, { height: contentWidth * aspectRatio + 2 * PADDING, maxHeight }]}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        {size && (
          <Drawing
            scene={scene}
            size={size}
            targets={targets}
            label={`Floor plan, with ${formatSector(topDirection)} at the top. ${describeRooms(plan)}`}
          />
        )}
      </View>
      <Row wrap gap="md" justify="center" style={styles.legend}>
        <Text variant="note">{layer.caption}</Text>
        {ratings.map((rating) => (
          <Row key={rating} gap="xs">
            <RatingMark rating={rating} size={9} />
            <Text variant="note">{(layer.ratingNames ?? RATING_NAMES)[rating]}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

function Drawing({
  scene,
  size,
  targets,
  label,
}: {
  scene: Scene;
  size: Size;
  targets: MapTarget[];
  label: string;
}) {
  const { colors } = useTheme();
  const viewport = fitViewport(getBounds(scene.plan.rooms), size, PADDING);

  return (
    <>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height} viewBox={formatViewBox(viewport, size)}>
          <FigureGroup figures={drawScene(scene, { colors, pointSize: viewport.pointSize })} />
        </Svg>
      </View>
      {targets.map((target) => (
        <TargetButton key={target.label} target={target} viewport={viewport} />
      ))}
    </>
  );
}

function TargetButton({
  target: { label, area, badge, onPress },
  viewport,
}: {
  target: MapTarget;
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const center = convertToViewPoint(viewport, getCenter(area));
  const width = Math.max(MIN_TARGET_SIZE, area.width / viewport.pointSize);
  const height = Math.max(MIN_TARGET_SIZE, area.height / viewport.pointSize);

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.target,
        { left: center.x - width / 2, top: center.y - height / 2, width, height },
      ]}
    >
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colors.card, borderColor: colors.water }]}>
          <Text variant="strong" size={12} color="water" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, flexShrink: 1 },
  header: { minHeight: 22, zIndex: 1 },
  // A target that is centered on an outer wall ends at the edge of the screen.
  canvas: { flexShrink: 1, marginHorizontal: MIN_TARGET_SIZE / 2 - GUTTER - PADDING },
  legend: { rowGap: 0, paddingBottom: SPACING.sm },
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});

import type { FloorPlan } from '@fsf/metaphysics/home';
import type { PlanProblem } from '@fsf/metaphysics/home/advice';
import { findItem } from '@fsf/metaphysics/home/editing';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { drawPiece } from '../../../ui/floor-plan/draw-furniture';
import { drawRoomNames, listLabelObstacles } from '../../../ui/floor-plan/draw-labels';
import { drawFloors, drawStructure } from '../../../ui/floor-plan/draw-structure';
import { drawHighlight } from '../../../ui/floor-plan/figure';
import { FigureGroup } from '../../../ui/floor-plan/figure-group';
import { formatViewBox, type Size, type Viewport } from '../../../ui/floor-plan/viewport';
import { useTheme } from '../../../ui/theme';
import { drawGridPaper, drawSelection } from './draw-editor';
import { getVisibleArea } from './use-viewport';

type Props = {
  plan: FloorPlan;
  /** The plan during a drag. */
  draft: FloorPlan | undefined;
  selectedId: string | undefined;
  problems: PlanProblem[];
  viewport: Viewport;
  size: Size;
};

export function EditorDrawing({ plan, draft, selectedId, problems, viewport, size }: Props) {
  const { colors } = useTheme();
  const style = useMemo(
    () => ({ colors, pointSize: viewport.pointSize }),
    [colors, viewport.pointSize],
  );
  const selectedItem = findItem(draft ?? plan, selectedId);
  // A dragged piece is drawn only as the selection, so its drag leaves everything beneath it as it is.
  const basePlan = draft && selectedItem?.category !== 'furniture' ? draft : plan;

  const gridFigures = useMemo(
    () => drawGridPaper(getVisibleArea(viewport, size), style),
    [viewport, size, style],
  );
  const baseFigures = useMemo(
    () => [
      ...drawFloors(basePlan.rooms, style),
      ...drawStructure(basePlan, style),
      ...drawRoomNames(basePlan, listLabelObstacles(basePlan), style),
    ],
    [basePlan, style],
  );
  const furniture = useMemo(
    () => basePlan.furniture.map((piece) => ({ id: piece.id, figures: drawPiece(piece, style) })),
    [basePlan, style],
  );
  const problemAreas = draft ? [] : problems.flatMap(({ areas }) => areas);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height} viewBox={formatViewBox(viewport, size)}>
        <FigureGroup figures={gridFigures} />
        <FigureGroup figures={baseFigures} />
        {furniture.map(
          ({ id, figures }) => id !== selectedId && <FigureGroup key={id} figures={figures} />,
        )}
        <FigureGroup
          figures={problemAreas.map((area) => drawHighlight(area, colors.fire, style))}
        />
        {selectedItem && (
          <FigureGroup figures={drawSelection(draft ?? plan, selectedItem, style)} />
        )}
      </Svg>
    </View>
  );
}

import { getSideDirection, type FloorPlan, type Furniture } from '@fsf/metaphysics/home';
import type { PlanProblem } from '@fsf/metaphysics/home/advice';
import { memo, useMemo } from 'react';

import { drawPiece } from '../../../ui/floor-plan/draw-furniture';
import { drawRoomName, listLabelObstacles } from '../../../ui/floor-plan/draw-labels';
import { drawFloors, drawStructure } from '../../../ui/floor-plan/draw-structure';
import { drawHighlight, type DrawingStyle } from '../../../ui/floor-plan/figure';
import { FigureGroup } from '../../../ui/floor-plan/figure-group';
import type { Size, Viewport } from '../../../ui/floor-plan/viewport';
import { useTheme } from '../../../ui/theme';
import { TopDirection } from '../top-direction';
import { drawGridPaper } from './draw-editor';
import { EditorLayer } from './editor-layer';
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

const Piece = memo(function Piece({ piece, style }: { piece: Furniture; style: DrawingStyle }) {
  return <FigureGroup figures={drawPiece(piece, style)} />;
});

/**
 * Everything but the selection. Each part is memoized on the lists that it draws, so a drag
 * redraws only what it changes.
 */
export const EditorDrawing = memo(function EditorDrawing({
  plan,
  draft,
  selectedId,
  problems,
  viewport,
  size,
}: Props) {
  const { colors } = useTheme();
  const style = useMemo(
    () => ({ colors, pointSize: viewport.pointSize }),
    [colors, viewport.pointSize],
  );
  const { rooms, openings, furniture } = draft ?? plan;
  const draggedId = draft && selectedId;

  const gridFigures = useMemo(
    () => drawGridPaper(getVisibleArea(viewport, size), style),
    [viewport, size, style],
  );
  const structureFigures = useMemo(
    () => [...drawFloors(rooms, style), ...drawStructure({ rooms, openings }, style)],
    [rooms, openings, style],
  );
  const roomNames = useMemo(() => {
    const obstacles = listLabelObstacles(plan);
    return plan.rooms.map((room) => ({
      id: room.id,
      figures: drawRoomName(plan, room, obstacles, style),
    }));
  }, [plan, style]);
  const problemAreas = problems.flatMap(({ areas }) => areas);

  return (
    <>
      <EditorLayer viewport={viewport} size={size}>
        <FigureGroup figures={gridFigures} />
        <FigureGroup figures={structureFigures} />
        {roomNames.map(
          ({ id, figures }) => id !== draggedId && <FigureGroup key={id} figures={figures} />,
        )}
        {furniture.map(
          (piece) =>
            piece.id !== selectedId && <Piece key={piece.id} piece={piece} style={style} />,
        )}
        <FigureGroup
          figures={problemAreas.map((area) => drawHighlight(area, colors.fire, style))}
        />
      </EditorLayer>
      <TopDirection direction={getSideDirection(plan.facing, 'top')} />
    </>
  );
});

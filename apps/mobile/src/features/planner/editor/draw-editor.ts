import { createRange } from '@fsf/metaphysics';
import { SIDES, getCenter, getEdge, type FloorPlan, type Rect } from '@fsf/metaphysics/home';
import { getItemRect, type PlanItem } from '@fsf/metaphysics/home/editing';

import { drawPiece } from '../../../ui/floor-plan/draw-furniture';
import {
  drawHighlight,
  formatCirclePath,
  formatRectPath,
  formatSegmentPath,
  type DrawingStyle,
  type Figure,
} from '../../../ui/floor-plan/figure';

const GRID_LINE_SPACING = 50;
/** In screen points. When zoomed out, the grid drops lines to stay this far apart. */
const MIN_GRID_LINE_GAP = 10;

export function drawGridPaper(area: Rect, { colors, pointSize }: DrawingStyle): Figure[] {
  const spacing =
    GRID_LINE_SPACING * Math.ceil((MIN_GRID_LINE_GAP * pointSize) / GRID_LINE_SPACING);
  const listLines = (start: number, length: number) =>
    createRange(Math.ceil(start / spacing), Math.floor((start + length) / spacing)).map(
      (index) => index * spacing,
    );
  const lines = [
    ...listLines(area.x, area.width).map((x) => ({ ...area, x, width: 0 })),
    ...listLines(area.y, area.height).map((y) => ({ ...area, y, height: 0 })),
  ];
  return [
    {
      type: 'path',
      d: lines.map(formatSegmentPath).join(''),
      stroke: colors.hairline,
      strokeWidth: 0.7 * pointSize,
    },
  ];
}

export function drawSelection(plan: FloorPlan, item: PlanItem, style: DrawingStyle): Figure[] {
  const { colors, pointSize } = style;
  switch (item.category) {
    case 'furniture':
      return drawPiece(item.piece, style, colors.water);
    case 'opening':
      return [drawHighlight(getItemRect(plan, item), colors.water, style)];
    case 'room': {
      const handles = SIDES.map((side) =>
        formatCirclePath(getCenter(getEdge(item.room, side)), 8 * pointSize),
      );
      const outline = { type: 'path', stroke: colors.water, strokeWidth: 3 * pointSize } as const;
      return [
        { ...outline, d: formatRectPath(item.room), fill: colors.water, fillOpacity: 0.08 },
        { ...outline, d: handles.join(''), fill: colors.card },
      ];
    }
  }
}

import type { Layer } from '@fsf/lore/home/layer';
import { createRange, mapSectors, normalizeBearing } from '@fsf/metaphysics';
import {
  CLOCKWISE_SIDE,
  getCenter,
  getEdge,
  getFootprint,
  inflateRect,
  translateToward,
  type FloorPlan,
  type Furniture,
  type Point,
  type Rect,
  type SectorGrid,
} from '@fsf/metaphysics/home';

import { drawPiece } from '../../../ui/floor-plan/draw-furniture';
import { drawRoomName, listLabelObstacles } from '../../../ui/floor-plan/draw-labels';
import { drawSectorLabels, drawSectors } from '../../../ui/floor-plan/draw-sectors';
import { drawFloors, drawStructure } from '../../../ui/floor-plan/draw-structure';
import {
  drawHighlight,
  drawText,
  estimateTextWidth,
  formatPolygonPath,
  formatRectPath,
  type DrawingStyle,
  type Figure,
} from '../../../ui/floor-plan/figure';
import { getPolarPoint } from '../../../ui/polar';

/** A plan with the advice that is drawn over it. */
export interface Scene {
  plan: FloorPlan;
  grid: SectorGrid;
  layer: Layer;
  /** Pieces of `plan` to draw in blue, with their heading and the names of their users. */
  featuredPieces?: { piece: Furniture; userNames: string[] }[];
  /** Other positions of a featured piece, drawn as outlines. */
  alternatives?: Furniture[];
  highlights?: Rect[];
}

/** Where a ray from the centre of gravity at `bearing` leaves the grid. */
function getFramePoint({ frame, centroid, topBearing }: SectorGrid, bearing: number): Point {
  const ray = getPolarPoint(1, bearing - topBearing);
  const distance = Math.min(
    Math.abs((frame.x + (ray.x > 0 ? frame.width : 0) - centroid.x) / ray.x),
    Math.abs((frame.y + (ray.y > 0 ? frame.height : 0) - centroid.y) / ray.y),
  );
  return { x: centroid.x + ray.x * distance, y: centroid.y + ray.y * distance };
}

function drawWedges({ grid, layer }: Scene, { colors }: DrawingStyle): Figure[] {
  return (layer.wedges ?? []).map(({ from, to }) => {
    const rim = createRange(0, normalizeBearing(to - from)).map((offset) =>
      getFramePoint(grid, from + offset),
    );
    return {
      type: 'path',
      d: formatPolygonPath([grid.centroid, ...rim]),
      fill: colors.earth,
      fillOpacity: 0.16,
    };
  });
}

function drawHeadingArrow(piece: Furniture, { colors, pointSize }: DrawingStyle): Figure {
  const { backSide } = piece;
  const base = translateToward(
    getCenter(getEdge(getFootprint(piece), backSide)),
    backSide,
    4 * pointSize,
  );
  const corners = [-5, 5].map((offset) =>
    translateToward(base, CLOCKWISE_SIDE[backSide], offset * pointSize),
  );
  return {
    type: 'path',
    d: formatPolygonPath([...corners, translateToward(base, backSide, 6 * pointSize)]),
    fill: colors.water,
  };
}

/** The sleepers' names on the bedcover. A name that is too wide becomes its initial. */
function drawSleeperNames(
  bed: Furniture,
  names: readonly string[],
  { colors, pointSize }: DrawingStyle,
): Figure[] {
  const center = translateToward(getCenter(getFootprint(bed)), bed.backSide, -30);
  const fontSize = Math.min(12 * pointSize, 40);
  return names.slice(0, 2).map((name, index, shownNames) => {
    const text =
      estimateTextWidth(name, fontSize) <= Math.min(bed.width, 140) - 20
        ? name
        : ([...name][0] ?? '');
    const y = center.y + (index - (shownNames.length - 1) / 2) * fontSize * 1.4;
    return drawText(
      text,
      { x: center.x, y },
      { font: 'sansSemiBold', fontSize, fill: colors.card },
    );
  });
}

export function drawScene(scene: Scene, style: DrawingStyle): Figure[] {
  const { plan, grid, layer, featuredPieces = [], alternatives = [], highlights = [] } = scene;
  const { colors, pointSize } = style;
  const marks = mapSectors(layer.describeSector);
  const obstacles = [...listLabelObstacles(plan), ...alternatives.map(getFootprint)];
  const sectorLabels = drawSectorLabels(plan.rooms, grid, marks, obstacles, style);
  const nameObstacles = [
    ...obstacles,
    ...sectorLabels.map(({ area }) => inflateRect(area, 5 * pointSize)),
  ];

  return [
    ...drawFloors(plan.rooms, style),
    ...drawSectors(plan.rooms, grid, marks, style),
    ...drawWedges(scene, style),
    ...plan.furniture.flatMap((piece) => drawPiece(piece, style)),
    ...alternatives.map((piece): Figure => ({
      type: 'path',
      d: formatRectPath(inflateRect(getFootprint(piece), -5), 10),
      stroke: colors.water,
      strokeWidth: pointSize,
      strokeDasharray: `${4 * pointSize} ${3 * pointSize}`,
    })),
    ...drawStructure(plan, style),
    ...plan.rooms.flatMap((room) => drawRoomName(plan, room, nameObstacles, style)),
    ...sectorLabels.flatMap(({ figures }) => figures),
    ...featuredPieces.flatMap(({ piece, userNames }) => [
      ...drawPiece(piece, style, colors.water),
      drawHeadingArrow(piece, style),
      ...(piece.kind === 'bed' ? drawSleeperNames(piece, userNames, style) : []),
    ]),
    ...highlights.map((area) => drawHighlight(area, colors.water, style)),
  ];
}

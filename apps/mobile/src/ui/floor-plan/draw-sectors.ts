import type { SectorNote } from '@fsf/lore/home/layer';
import { clamp, type Sector } from '@fsf/metaphysics';
import {
  PLAN_LIMITS,
  SIDES,
  getBounds,
  getCenter,
  getEdge,
  getIntersection,
  inflateRect,
  isIndoorRoom,
  isIntersecting,
  projectEdge,
  translateToward,
  type Rect,
  type Room,
  type SectorGrid,
} from '@fsf/metaphysics/home';

import { mixColors } from '../mix-colors';
import { TINT_STRENGTH } from '../palette';
import { RATING_PATHS } from '../rating-mark';
import { RATING_COLORS } from '../theme';
import { MIN_FONT_SIZE, placeLabel } from './draw-labels';
import {
  drawText,
  estimateTextWidth,
  formatRectPath,
  formatSegmentPath,
  type DrawingStyle,
  type Figure,
} from './figure';

type SectorMarks = Record<Sector, Pick<SectorNote, 'label' | 'rating' | 'element'>>;

const LABEL_FONT_SIZE = 12;
const RATING_MARK_WIDTH = 11;
const WALL_CLEARANCE = 4;
/** A narrower cell shows only its rating mark. */
const MIN_LABELED_CELL_WIDTH = 56;

function getColorName({ rating, element }: SectorMarks[Sector]) {
  return element ?? RATING_COLORS[rating ?? 'neutral'];
}

/** An outer cell reaches past the frame, because an extension belongs to the nearest sector. */
function extendCell(cell: Rect, frame: Rect): Rect {
  const outerSides = SIDES.filter(
    (side) => !isIntersecting(frame, translateToward(getEdge(cell, side), side, 1)),
  );
  return getBounds([
    cell,
    ...outerSides.map((side) => projectEdge(cell, side, PLAN_LIMITS.maxCoordinate)),
  ]);
}

/** Tints only the floor inside each cell, so that a missing corner stays blank within the dashed grid. */
export function drawSectors(
  rooms: readonly Room[],
  { frame, cells }: SectorGrid,
  marks: SectorMarks,
  { colors, pointSize }: DrawingStyle,
): Figure[] {
  const tints = cells.map((cell): Figure => {
    const colorName = getColorName(marks[cell.sector]);
    const area = extendCell(cell, frame);
    return {
      type: 'path',
      d: rooms
        .filter((room) => isIndoorRoom(room) && isIntersecting(room, area))
        .map((room) => formatRectPath(getIntersection(room, area)))
        .join(''),
      fill:
        colorName === 'secondary'
          ? colors.card
          : mixColors(colors.card, colors[colorName], TINT_STRENGTH),
    };
  });
  const gridPath = [0, 1, 2, 3]
    .flatMap((index) => [
      { ...frame, x: frame.x + (frame.width * index) / 3, width: 0 },
      { ...frame, y: frame.y + (frame.height * index) / 3, height: 0 },
    ])
    .map(formatSegmentPath)
    .join('');
  const strokeDasharray = `${2 * pointSize} ${4 * pointSize}`;
  return [
    ...tints,
    {
      type: 'path',
      d: gridPath,
      stroke: colors.outline,
      strokeWidth: 0.8 * pointSize,
      strokeDasharray,
    },
  ];
}

/** Returns each sector's label, with the area that it covers. */
export function drawSectorLabels(
  rooms: readonly Room[],
  { cells }: SectorGrid,
  marks: SectorMarks,
  obstacles: readonly Rect[],
  { colors, pointSize }: DrawingStyle,
): { area: Rect; figures: Figure[] }[] {
  const walls = rooms.flatMap((room) =>
    SIDES.map((side) => inflateRect(getEdge(room, side), WALL_CLEARANCE * pointSize)),
  );

  return cells.map((cell) => {
    const { rating } = marks[cell.sector];
    const label = cell.width < MIN_LABELED_CELL_WIDTH * pointSize ? '' : marks[cell.sector].label;
    const fill = colors[getColorName(marks[cell.sector])];
    const bounds = inflateRect(cell, -6 * pointSize);
    const markWidth = rating ? RATING_MARK_WIDTH * pointSize : 0;
    const fittingSize = (bounds.width - markWidth) / estimateTextWidth(label, 1);
    const lines = cell.isMissing && label ? [label, 'missing'] : [label];

    function layOutLabel(fontSize: number) {
      const lineHeight = fontSize * 1.25;
      const textWidth =
        Math.max(...lines.map((line) => estimateTextWidth(line, fontSize))) + 4 * pointSize;
      const size = { width: markWidth + textWidth, height: lines.length * lineHeight };
      const area = placeLabel(size, bounds, cell.isMissing ? getCenter(cell) : cell, [
        ...obstacles,
        ...walls,
      ]);
      return { area, fontSize, lineHeight, textWidth };
    }

    const fullSizeLayout = layOutLabel(
      clamp(fittingSize, MIN_FONT_SIZE * pointSize, LABEL_FONT_SIZE * pointSize),
    );
    const textArea = inflateRect(fullSizeLayout.area, -WALL_CLEARANCE * pointSize);
    const { area, fontSize, lineHeight, textWidth } = walls.some((wall) =>
      isIntersecting(wall, textArea),
    )
      ? layOutLabel(MIN_FONT_SIZE * pointSize)
      : fullSizeLayout;

    const figures = lines.map((line, index) => {
      const center = {
        x: area.x + markWidth + textWidth / 2,
        y: area.y + (index + 0.5) * lineHeight,
      };
      return drawText(line, center, {
        font: index === 0 ? 'sansSemiBold' : 'serifItalic',
        fontSize,
        fill,
      });
    });
    if (rating) {
      const transform = `translate(${area.x + 4 * pointSize} ${area.y + lineHeight / 2}) scale(${0.72 * pointSize})`;
      figures.push({ type: 'path', d: RATING_PATHS[rating], fill, transform });
    }
    return { area, figures };
  });
}

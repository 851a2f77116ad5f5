import {
  SIDE_ANGLE,
  getCenter,
  getFootprint,
  isDoubleBed,
  type Furniture,
} from '@fsf/metaphysics/home';

import { formatCirclePath, formatRectPath, type DrawingStyle, type Figure } from './figure';

/** Walls are drawn astride a room's edge, so each piece is drawn this much smaller to clear them. */
const WALL_INSET = 5;

/** The outline and inner lines of a piece, with its rear edge at the top and its corner at the origin. */
function formatPiecePaths(
  piece: Furniture,
  width: number,
  depth: number,
): [outline: string, details: string] {
  const formatBox = (radius: number) =>
    formatRectPath({ x: 0, y: 0, width, height: depth }, radius);
  const formatInset = (margin: number, radius: number) =>
    formatRectPath(
      { x: margin, y: margin, width: width - 2 * margin, height: depth - 2 * margin },
      radius,
    );
  const formatCushions = (count: number, margin: number, y: number, height: number) =>
    Array.from({ length: count }, (_item, index) => {
      const pitch = (width - 2 * margin) / count;
      return formatRectPath({ x: margin + index * pitch + 4, y, width: pitch - 8, height }, 9);
    }).join('');

  switch (piece.kind) {
    case 'bed':
      return [
        formatBox(10),
        `${formatCushions(isDoubleBed(piece) ? 2 : 1, 8, 12, 34)}M0 60h${width}`,
      ];
    case 'desk':
      return [
        formatBox(6) + formatCirclePath({ x: width / 2, y: depth + 30 }, 20),
        formatRectPath({ x: width / 2 - 18, y: depth - 30, width: 36, height: 20 }, 3),
      ];
    case 'sofa':
      return [formatBox(14), formatCushions(2, 12, 20, depth - 24)];
    case 'wardrobe':
      return [formatBox(2), `M0 ${depth - 9}h${width}M${width / 2} 0v${depth}`];
    case 'bookcase':
      return [
        formatBox(2),
        [1, 2, 3].map((index) => `M${(width * index) / 4} 0v${depth}`).join(''),
      ];
    case 'table':
      return [formatBox(width), ''];
    case 'stove':
      return [
        formatBox(3),
        [0.28, 0.72]
          .map((share) => formatCirclePath({ x: width * share, y: depth / 2 }, 8))
          .join(''),
      ];
    case 'sink':
      return [formatBox(3), formatInset(9, 8)];
    case 'bath':
      return [formatBox(8), formatInset(8, 24)];
    case 'mirror':
      return [
        formatRectPath({ x: 0, y: 2, width, height: 8 }),
        `M${width / 2 - 10} 24l8-9m4 9l8-9`,
      ];
  }
}

export function drawPiece(
  piece: Furniture,
  { colors, pointSize }: DrawingStyle,
  highlightColor?: string,
): Figure[] {
  const width = piece.width - 2 * WALL_INSET;
  const depth = piece.depth - 2 * WALL_INSET;
  const { x, y } = getCenter(getFootprint(piece));
  const [outline, details] = formatPiecePaths(piece, width, depth);
  const common = {
    type: 'path',
    strokeWidth: pointSize,
    transform: `translate(${x} ${y}) rotate(${SIDE_ANGLE[piece.backSide]}) translate(${-width / 2} ${-depth / 2})`,
  } as const;

  return [
    {
      ...common,
      d: outline,
      fill: highlightColor ?? colors.card,
      stroke: highlightColor ?? colors.outline,
    },
    {
      ...common,
      d: details,
      fill: colors.card,
      stroke: highlightColor ? colors.card : colors.outline,
    },
  ];
}

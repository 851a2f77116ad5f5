import { createRange } from '@fsf/metaphysics';

import { formatCirclePath } from '../../ui/floor-plan/figure';
import { formatPolarPoint, getPolarPoint } from '../../ui/polar';

/** SVG path data in a 24 × 24 box: an ink outline and one filled red accent. */
export type ToolGlyph = { outline: string; accent: string; viewBox?: string };

const CENTERED_VIEW_BOX = '-12 -12 24 24';

function createElementCyclePath(): string {
  const nodes = createRange(1, 4).map((index) =>
    formatCirclePath(getPolarPoint(8.6, index * 72), 2.5),
  );
  const arcs = createRange(0, 4).map(
    (index) =>
      `M${formatPolarPoint(8.6, index * 72 + 26)}A8.6 8.6 0 0 1 ${formatPolarPoint(8.6, index * 72 + 46)}`,
  );
  return [...nodes, ...arcs].join('');
}

function createBaguaPath(): string {
  const angles = createRange(0, 7).map((index) => index * 45);
  const octagon = angles.map((angle) => formatPolarPoint(11, angle + 22.5));
  const lines = angles.flatMap((angle) => [
    `M${formatPolarPoint(7.8, angle - 14)} ${formatPolarPoint(7.8, angle + 14)}`,
    `M${formatPolarPoint(5.4, angle - 11)} ${formatPolarPoint(5.4, angle + 11)}`,
  ]);
  return `M${octagon.join(' ')}Z${lines.join('')}`;
}

// The hand and armchair outlines are from Lucide (ISC licence).
export const TOOL_GLYPHS = {
  palm: {
    outline:
      'M18 11V6a2 2 0 0 0-4 0M14 10V4a2 2 0 0 0-4 0v2M10 10.5V6a2 2 0 0 0-4 0v8M18 8a2 2 0 1 1 4 0v6a8 8 0 0 1-8 8h-2c-2.8 0-4.5-.86-5.99-2.34l-3.6-3.6a2 2 0 0 1 2.83-2.82L7 15',
    accent: formatCirclePath({ x: 13, y: 16.5 }, 1.3),
  },
  room: {
    outline:
      'M19 9V6a2 2 0 0 0-2-2H7a2 2 0 0 0-2 2v3M3 16a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2v-5a2 2 0 0 0-4 0v2H7v-2a2 2 0 0 0-4 0zM5 18v2M19 18v2',
    accent: formatCirclePath({ x: 12, y: 8.5 }, 1.3),
  },
  fiveElements: {
    outline: createElementCyclePath(),
    accent: formatCirclePath({ x: 0, y: -8.6 }, 2.8),
    viewBox: CENTERED_VIEW_BOX,
  },
  flyingStars: {
    outline:
      'M4.5 2.5h15a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2h-15a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM8.8 2.5v19M15.2 2.5v19M2.5 8.8h19M2.5 15.2h19',
    accent: formatCirclePath({ x: 12, y: 12 }, 1.6),
  },
  bagua: {
    outline: createBaguaPath(),
    accent: formatCirclePath({ x: 0, y: 0 }, 1.6),
    viewBox: CENTERED_VIEW_BOX,
  },
  compatibility: {
    outline: formatCirclePath({ x: 8.2, y: 12 }, 7) + formatCirclePath({ x: 15.8, y: 12 }, 7),
    accent: formatCirclePath({ x: 12, y: 12 }, 1.5),
  },
  crystals: {
    outline:
      'M9.5 21 8 7l4-5 4 5-1.5 14M8 7l4 2 4-2M8.5 13 3.5 9.5 2.5 14l4.5 7M15.5 14l5-3 1 4-4.5 6M4.5 21h15',
    accent: formatCirclePath({ x: 12, y: 14 }, 1.3),
  },
  lucky: {
    outline:
      'M5 4h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM8 2v4M16 2v4M3 10h18',
    accent: formatCirclePath({ x: 15.5, y: 16.5 }, 1.7),
  },
  kua: {
    outline: `${formatCirclePath({ x: 12, y: 12 }, 10)}M12 2v2M12 20v2M2 12h2M20 12h2M10.3 10.3 7.5 16.5l6.2-2.8`,
    accent: 'M9.8 10.1 17.2 6.8l-3.3 7.4z',
  },
  fourPillars: {
    outline:
      'M1.5 6.5C4 7 6 5.5 7 3h10c1 2.5 3 4 5.5 3.5L20.5 9h-17zM5 9v12M9.7 9v12M14.3 9v12M19 9v12M2.5 21h19',
    accent: formatCirclePath({ x: 12, y: 6 }, 1.3),
  },
  findDate: {
    outline: `M11 22H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v5M8 2v4M16 2v4M3 10h18M22.5 22.5 20 20${formatCirclePath({ x: 17, y: 17 }, 4.2)}`,
    accent: formatCirclePath({ x: 17, y: 17 }, 1.5),
  },
  glossary: {
    outline:
      'M12 7C10 4.5 6 4 2 4.5v14c4-.5 8 0 10 2.5 2-2.5 6-3 10-2.5v-14C18 4 14 4.5 12 7v14M5 9.5l4 .7M5 13l4 .7',
    accent: formatCirclePath({ x: 17, y: 11.5 }, 1.5),
  },
} satisfies Record<string, ToolGlyph>;

import { getItemAt } from './cycle';
import type { Direction } from './directions';
import type { Element } from './elements';

export const TRIGRAMS = ['qian', 'dui', 'li', 'zhen', 'xun', 'kan', 'gen', 'kun'] as const;
export type Trigram = (typeof TRIGRAMS)[number];

/** 1 is a solid yang line and 0 a broken yin line. */
export type Line = 0 | 1;

interface TrigramFacts {
  /** Bottom to top. */
  lines: readonly Line[];
  element: Element;
  /** In the Later Heaven arrangement. */
  direction: Direction;
}

export const TRIGRAM_FACTS: Record<Trigram, TrigramFacts> = {
  qian: { lines: [1, 1, 1], element: 'metal', direction: 'NW' },
  dui: { lines: [1, 1, 0], element: 'metal', direction: 'W' },
  li: { lines: [1, 0, 1], element: 'fire', direction: 'S' },
  zhen: { lines: [1, 0, 0], element: 'wood', direction: 'E' },
  xun: { lines: [0, 1, 1], element: 'wood', direction: 'SE' },
  kan: { lines: [0, 1, 0], element: 'water', direction: 'N' },
  gen: { lines: [0, 0, 1], element: 'earth', direction: 'NE' },
  kun: { lines: [0, 0, 0], element: 'earth', direction: 'SW' },
};

interface HexagramFigure {
  /** 1 to 64, in King Wen order. */
  number: number;
  upper: Trigram;
  lower: Trigram;
  /** Bottom to top. */
  lines: readonly Line[];
}

/** A row is the lower trigram; its columns are the upper trigrams in the order of `TRIGRAMS`. */
const KING_WEN_NUMBERS: Record<Trigram, readonly number[]> = {
  qian: [1, 43, 14, 34, 9, 5, 26, 11],
  dui: [10, 58, 38, 54, 61, 60, 41, 19],
  li: [13, 49, 30, 55, 37, 63, 22, 36],
  zhen: [25, 17, 21, 51, 42, 3, 27, 24],
  xun: [44, 28, 50, 32, 57, 48, 18, 46],
  kan: [6, 47, 64, 40, 59, 29, 4, 7],
  gen: [33, 31, 56, 62, 53, 39, 52, 15],
  kun: [12, 45, 35, 16, 20, 8, 23, 2],
};

export const HEXAGRAM_FIGURES: readonly HexagramFigure[] = TRIGRAMS.flatMap((lower) =>
  TRIGRAMS.map((upper, upperIndex) => ({
    number: getItemAt(KING_WEN_NUMBERS[lower], upperIndex),
    upper,
    lower,
    lines: [...TRIGRAM_FACTS[lower].lines, ...TRIGRAM_FACTS[upper].lines],
  })),
).sort((first, second) => first.number - second.number);

export function getHexagramFigure(number: number): HexagramFigure {
  return getItemAt(HEXAGRAM_FIGURES, number - 1);
}

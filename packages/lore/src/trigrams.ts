import type { Element, Trigram } from '@fsf/metaphysics';

export type Line = 'yin' | 'yang';

interface TrigramLore {
  /** The natural image that names the trigram in English. */
  image: string;
  chinese: string;
  pinyin: string;
  /** The trigram's attribute in the Shuo Gua commentary, as a lower-case noun. */
  quality: string;
  element: Element;
  /** From the bottom up. */
  lines: readonly [Line, Line, Line];
}

// prettier-ignore
export const TRIGRAM_LORE: Record<Trigram, TrigramLore> = {
  qian: { image: 'Heaven', chinese: '乾', pinyin: 'qián', quality: 'strength', element: 'metal', lines: ['yang', 'yang', 'yang'] },
  dui: { image: 'Lake', chinese: '兑', pinyin: 'duì', quality: 'openness', element: 'metal', lines: ['yang', 'yang', 'yin'] },
  li: { image: 'Fire', chinese: '离', pinyin: 'lí', quality: 'clarity', element: 'fire', lines: ['yang', 'yin', 'yang'] },
  zhen: { image: 'Thunder', chinese: '震', pinyin: 'zhèn', quality: 'movement', element: 'wood', lines: ['yang', 'yin', 'yin'] },
  xun: { image: 'Wind', chinese: '巽', pinyin: 'xùn', quality: 'gentle persistence', element: 'wood', lines: ['yin', 'yang', 'yang'] },
  kan: { image: 'Water', chinese: '坎', pinyin: 'kǎn', quality: 'depth', element: 'water', lines: ['yin', 'yang', 'yin'] },
  gen: { image: 'Mountain', chinese: '艮', pinyin: 'gèn', quality: 'stillness', element: 'earth', lines: ['yin', 'yin', 'yang'] },
  kun: { image: 'Earth', chinese: '坤', pinyin: 'kūn', quality: 'acceptance', element: 'earth', lines: ['yin', 'yin', 'yin'] },
};

import type { Trigram } from '@fsf/metaphysics';

interface TrigramLore {
  /** The natural image that names the trigram in English. */
  image: string;
  chinese: string;
  pinyin: string;
  /** The trigram's attribute in the Shuo Gua commentary, as a lower-case noun. */
  quality: string;
}

export const TRIGRAM_LORE: Record<Trigram, TrigramLore> = {
  qian: { image: 'Heaven', chinese: '乾', pinyin: 'qián', quality: 'strength' },
  dui: { image: 'Lake', chinese: '兑', pinyin: 'duì', quality: 'openness' },
  li: { image: 'Fire', chinese: '离', pinyin: 'lí', quality: 'clarity' },
  zhen: { image: 'Thunder', chinese: '震', pinyin: 'zhèn', quality: 'movement' },
  xun: { image: 'Wind', chinese: '巽', pinyin: 'xùn', quality: 'gentle persistence' },
  kan: { image: 'Water', chinese: '坎', pinyin: 'kǎn', quality: 'depth' },
  gen: { image: 'Mountain', chinese: '艮', pinyin: 'gèn', quality: 'stillness' },
  kun: { image: 'Earth', chinese: '坤', pinyin: 'kūn', quality: 'acceptance' },
};

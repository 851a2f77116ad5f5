import type { Rating, Star } from '@fsf/metaphysics';

export const STAR_RATING_NAMES: Record<Rating, string> = {
  good: 'Lucky',
  neutral: 'Neutral',
  caution: 'Caution',
};

type StarLore = {
  name: string;
  /** Completes "the star of …". */
  theme: string;
  meaning: string;
  /** What calms an unwelcome star, or protects a lucky one. */
  cure: string;
  /** What makes the most of the sector. */
  enhancer: string;
};

export const STAR_LORE: Record<Star, StarLore> = {
  1: {
    name: 'One White',
    theme: 'new paths',
    meaning: 'A Water star of career, good counsel and useful introductions.',
    cure: 'Move heavy stone and pottery elsewhere, since Earth dams this star.',
    enhancer: 'Make your plans here, beside a metal bowl of fresh water.',
  },
  2: {
    name: 'Two Black',
    theme: 'weariness',
    meaning: 'An Earth star that tradition links with tiredness and worry.',
    cure: 'Set something heavy and brass here, and take candles and red things away.',
    enhancer: 'Air this part of the home daily, and keep it pale and plain.',
  },
  3: {
    name: 'Three Jade',
    theme: 'quarrels',
    meaning: 'A Wood star of drive and rivalry, which can tip into argument.',
    cure: 'Add a red cushion or a warm lamp, and keep loudspeakers elsewhere.',
    enhancer: 'Spend its energy here on exercise, or on work that you do alone.',
  },
  4: {
    name: 'Four Green',
    theme: 'learning',
    meaning: 'A Wood star of study, writing and gentle romance.',
    cure: 'Put scissors and tools in a drawer, since Metal cuts this star.',
    enhancer: 'Read or write here, with a few green stems in a vase.',
  },
  5: {
    name: 'Five Yellow',
    theme: 'upsets',
    meaning: 'An Earth star of disruption, said to wake with noise and heat.',
    cure: 'Keep it quiet, put off any drilling, and stand a solid metal object here.',
    enhancer: 'Let it rest: tidy storage is the best use of this sector.',
  },
  6: {
    name: 'Six White',
    theme: 'mentors',
    meaning: 'A Metal star of authority, backing and well-earned reward.',
    cure: 'Keep candles and strong reds to a minimum, since Fire melts this star.',
    enhancer: 'Make your important calls from here, near a clock or a smooth stone.',
  },
  7: {
    name: 'Seven Red',
    theme: 'sharp words',
    meaning: 'A Metal star of persuasion, with an old warning about gossip and loss.',
    cure: 'Add something deep blue or a glass of still water, and check the locks.',
    enhancer: 'Rehearse a talk or practise music here, where its sharp voice is useful.',
  },
  8: {
    name: 'Eight White',
    theme: 'steady gain',
    meaning: 'An Earth star of savings, property and patient work.',
    cure: 'Move large plants elsewhere, since Wood breaks up this star.',
    enhancer: 'Do your accounts here in good light, with a stone for a paperweight.',
  },
  9: {
    name: 'Nine Purple',
    theme: 'celebration',
    meaning: 'A Fire star of glad news, gatherings and being noticed.',
    cure: 'Keep fish tanks and fountains elsewhere, since Water puts this star out.',
    enhancer: 'Keep this part of the home bright, and spend your evenings there.',
  },
};

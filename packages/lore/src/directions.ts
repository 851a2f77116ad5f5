import type { Mansion } from '@fsf/metaphysics';

type MansionLore = {
  name: string;
  keyword: string;
  /** Completes "South-east is …". */
  rank: string;
  /** Completes "the direction of …". */
  meaning: string;
  /** What to do with the direction. */
  advice: string;
};

export const MANSION_LORE: Record<Mansion, MansionLore> = {
  shengQi: {
    name: 'Sheng Qi',
    keyword: 'Vitality',
    rank: 'your best direction',
    meaning: 'vitality and growth',
    advice: 'Face this way at your desk, and when you ask for something that matters.',
  },
  tianYi: {
    name: 'Tian Yi',
    keyword: 'Health',
    rank: 'your second-best direction',
    meaning: 'rest and timely help',
    advice: 'Point the head of your bed this way, or face it as you eat.',
  },
  yanNian: {
    name: 'Yan Nian',
    keyword: 'Bonds',
    rank: 'your third good direction',
    meaning: 'lasting bonds',
    advice: 'Face this way at the family table, and for talks that need patience.',
  },
  fuWei: {
    name: 'Fu Wei',
    keyword: 'Calm',
    rank: 'the gentlest of your good directions',
    meaning: 'calm and clear thought',
    advice: 'Face this way to read, study or sit quietly.',
  },
  huoHai: {
    name: 'Huo Hai',
    keyword: 'Mishaps',
    rank: 'the mildest of your four to avoid',
    meaning: 'small mishaps',
    advice: 'Face this way only when the room offers none of your good directions.',
  },
  wuGui: {
    name: 'Wu Gui',
    keyword: 'Quarrels',
    rank: 'one of your four to avoid',
    meaning: 'quarrels and restlessness',
    advice: 'Turn your chair from this direction before a delicate conversation.',
  },
  liuSha: {
    name: 'Liu Sha',
    keyword: 'Setbacks',
    rank: 'one of your four to avoid',
    meaning: 'setbacks and tangles',
    advice: 'Give this wall to shelves, and do your paperwork facing another.',
  },
  jueMing: {
    name: 'Jue Ming',
    keyword: 'Drain',
    rank: 'your least helpful direction',
    meaning: 'low energy',
    advice: 'If you can, point neither your bed nor your desk this way.',
  },
};

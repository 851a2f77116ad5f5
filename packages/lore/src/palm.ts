import type { Element } from '@fsf/metaphysics';

export const PALM_SECTIONS = [
  { key: 'overview', title: 'Your palm' },
  { key: 'heart', title: 'Heart line' },
  { key: 'head', title: 'Head line' },
  { key: 'life', title: 'Life line' },
  { key: 'fate', title: 'Fate line' },
  { key: 'mounts', title: 'Mounts' },
  { key: 'shape', title: 'Hand shape' },
  { key: 'action', title: 'One small act' },
] as const;

export const PALM_LINE_LORE = {
  heart: { name: 'Heart', classicalName: 'Heaven line', characters: '天纹', subject: 'affection' },
  head: { name: 'Head', classicalName: 'Human line', characters: '人纹', subject: 'thought' },
  life: {
    name: 'Life',
    classicalName: 'Earth line',
    characters: '地纹',
    subject: 'energy and roots',
  },
  fate: {
    name: 'Fate',
    classicalName: 'Jade Pillar',
    characters: '玉柱',
    subject: 'work and direction',
  },
};

/** `location` completes "It lies …", and `subject` completes "the palace of …". */
export const PALACE_LORE = {
  xun: {
    name: 'Xun',
    character: '巽',
    location: 'under the index finger',
    subject: 'ambition and means',
  },
  li: {
    name: 'Li',
    character: '离',
    location: 'under the middle and ring fingers',
    subject: 'standing and good name',
  },
  kun: {
    name: 'Kun',
    character: '坤',
    location: 'under the little finger',
    subject: 'kindness and later years',
  },
  dui: {
    name: 'Dui',
    character: '兑',
    location: 'midway along the outer edge',
    subject: 'partners and friends',
  },
  qian: {
    name: 'Qian',
    character: '乾',
    location: 'on the heel of the hand',
    subject: 'mentors and journeys',
  },
  kan: {
    name: 'Kan',
    character: '坎',
    location: 'just above the wrist',
    subject: 'roots and inheritance',
  },
  gen: {
    name: 'Gen',
    character: '艮',
    location: 'low on the ball of the thumb',
    subject: 'kin and home',
  },
  zhen: {
    name: 'Zhen',
    character: '震',
    location: 'high on the ball of the thumb',
    subject: 'courage and beginnings',
  },
  mingTang: {
    name: 'Ming Tang',
    character: '明堂',
    location: 'in the hollow of the palm',
    subject: 'present concerns',
  },
};

/** What to look for when comparing a hand with each shape. */
export const HAND_SHAPE_DESCRIPTIONS: Record<Element, string> = {
  wood: 'A long, narrow palm with long fingers',
  fire: 'A broad palm with long, tapering fingers',
  earth: 'A broad, thick palm with short fingers',
  metal: 'A squarish, evenly proportioned hand',
  water: 'An oval palm with short, rounded fingers',
};

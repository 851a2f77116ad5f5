import { DIRECTIONS, SECTOR_ELEMENTS, type Direction, type Element } from '@fsf/metaphysics';

type ElementLore = {
  /** Completes "Wood brings …". */
  quality: string;
  colors: { name: string; hex: string }[];
  materials: string[];
  /** An observation and one small act, for someone who lacks the element. */
  strengthening: string;
  /** A daily habit in the element's spirit. */
  habit: string;
};

export const ELEMENT_LORE: Record<Element, ElementLore> = {
  wood: {
    quality: 'growth and fresh starts',
    colors: [
      { name: 'green', hex: '#3F8A5B' },
      { name: 'jade', hex: '#7DB89A' },
      { name: 'teal', hex: '#2C7A78' },
    ],
    materials: ['plants', 'timber', 'linen'],
    strengthening:
      'Wood is the urge to begin. Give it something to tend: a living plant where you eat breakfast.',
    habit: 'Walk among trees early in the day, and keep one thing growing.',
  },
  fire: {
    quality: 'warmth and recognition',
    colors: [
      { name: 'red', hex: '#C23B28' },
      { name: 'coral', hex: '#EE8668' },
      { name: 'plum', hex: '#8C3F6B' },
    ],
    materials: ['lamps', 'wool', 'leather'],
    strengthening:
      'Fire is warmth that others can see. Make room for it: a lamp in your darkest corner, lit at dusk.',
    habit: 'Step into the midday sun, and cook for someone once a week.',
  },
  earth: {
    quality: 'steadiness and trust',
    colors: [
      { name: 'yellow', hex: '#E0B55C' },
      { name: 'ochre', hex: '#B98634' },
      { name: 'sand', hex: '#E6D3AC' },
    ],
    materials: ['clay', 'stone', 'ceramic'],
    strengthening:
      'Earth is where things settle. Give your day a place to land: a clay bowl by the door.',
    habit: 'Eat at the same times each day, sitting down.',
  },
  metal: {
    quality: 'clarity and order',
    colors: [
      { name: 'white', hex: '#F7F7F4' },
      { name: 'silver', hex: '#B9BFC9' },
      { name: 'gold', hex: '#CFAE62' },
    ],
    materials: ['brass', 'steel', 'copper'],
    strengthening:
      'Metal knows what to leave out. Clear one surface, and set a single round brass dish on it.',
    habit: 'Finish one task before the next, and give away one thing a week.',
  },
  water: {
    quality: 'depth and ease',
    colors: [
      { name: 'blue', hex: '#3D7AB5' },
      { name: 'navy', hex: '#1F3D63' },
      { name: 'black', hex: '#1B1E22' },
    ],
    materials: ['glass', 'mirrors', 'water'],
    strengthening:
      'Water finds the way round. Invite some in: a glass jug, freshly filled, on the table where you work.',
    habit: 'Keep ten quiet minutes at night, and take the path by the river.',
  },
};

export function getElementDirections(element: Element): Direction[] {
  return DIRECTIONS.filter((direction) => SECTOR_ELEMENTS[direction] === element);
}

import {
  createRandom,
  getAura,
  getElementBalance,
  pickDistinct,
  pickOne,
  type CalendarDay,
  type DerivedChart,
  type Element,
} from '@fsf/metaphysics';

/** Everyday things that stand for an element by material, color or shape. None needs buying. */
export const LUCKY_ITEMS = {
  plant: { name: 'Living plant', element: 'wood' },
  notebook: { name: 'Notebook', element: 'wood' },
  greenTea: { name: 'Green tea', element: 'wood' },
  pencil: { name: 'Pencil', element: 'wood' },
  flowers: { name: 'Fresh flowers', element: 'wood' },
  apple: { name: 'Green apple', element: 'wood' },
  paperback: { name: 'Paperback', element: 'wood' },
  herbs: { name: 'Fresh herbs', element: 'wood' },

  candle: { name: 'Candle', element: 'fire' },
  lamp: { name: 'Warm lamp', element: 'fire' },
  redEnvelope: { name: 'Red envelope', element: 'fire' },
  redFruit: { name: 'Red fruit', element: 'fire' },
  ribbon: { name: 'Red ribbon', element: 'fire' },
  photograph: { name: 'Photograph', element: 'fire' },
  mandarin: { name: 'Mandarin', element: 'fire' },
  sunnySeat: { name: 'Sunny seat', element: 'fire' },

  pebble: { name: 'Pebble', element: 'earth' },
  clayPot: { name: 'Clay pot', element: 'earth' },
  crystal: { name: 'Crystal', element: 'earth' },
  riceBowl: { name: 'Rice bowl', element: 'earth' },
  map: { name: 'Map', element: 'earth' },
  bread: { name: 'Brown bread', element: 'earth' },
  box: { name: 'Square box', element: 'earth' },
  sandTimer: { name: 'Sand timer', element: 'earth' },

  coins: { name: 'Coins', element: 'metal' },
  key: { name: 'Brass key', element: 'metal' },
  bell: { name: 'Small bell', element: 'metal' },
  watch: { name: 'Wristwatch', element: 'metal' },
  pen: { name: 'Steel pen', element: 'metal' },
  shirt: { name: 'White shirt', element: 'metal' },
  paperclip: { name: 'Paperclip', element: 'metal' },
  compass: { name: 'Compass', element: 'metal' },

  water: { name: 'Glass of water', element: 'water' },
  umbrella: { name: 'Umbrella', element: 'water' },
  shell: { name: 'Seashell', element: 'water' },
  fish: { name: 'Fish picture', element: 'water' },
  ink: { name: 'Blue ink', element: 'water' },
  music: { name: 'Slow music', element: 'water' },
  boat: { name: 'Paper boat', element: 'water' },
  grapes: { name: 'Black grapes', element: 'water' },
} as const satisfies Record<string, { name: string; element: Element }>;

export type LuckyItemId = keyof typeof LUCKY_ITEMS;

function isLuckyItemId(id: string): id is LuckyItemId {
  return id in LUCKY_ITEMS;
}

function listItems(element: Element): LuckyItemId[] {
  return Object.keys(LUCKY_ITEMS)
    .filter(isLuckyItemId)
    .filter((id) => LUCKY_ITEMS[id].element === element);
}

/** Two items of the element of the day's aura, then one of the chart's weakest element. */
export function pickLuckyItems(chart: DerivedChart, date: CalendarDay): LuckyItemId[] {
  const random = createRandom(`items:${chart.zodiac}:${chart.kua}:${date}`);
  const auraItems = pickDistinct(listItems(getAura(chart.yearElement, date).element), 2, random);
  const balancingItems = listItems(getElementBalance(chart.elementScores).weakest).filter(
    (id) => !auraItems.includes(id),
  );
  return [...auraItems, pickOne(balancingItems, random)];
}

import { SPREAD_POSITIONS, type SpreadPosition, type SpreadTheme } from './spread-positions';

export const SPREAD_IDS = [
  'love',
  'career',
  'wealth',
  'answer',
  'choice',
  'wellbeing',
  'home',
  'change',
  'couple',
  'life',
  'year',
] as const;
export type SpreadId = (typeof SPREAD_IDS)[number];

export interface Spread {
  id: SpreadId;
  productId: `spread.${SpreadId}`;
  title: string;
  /** What the spread is for, in a word or two. */
  topic: string;
  theme: SpreadTheme;
  /** The hexagram whose landscape illustrates the spread. */
  coverCardNumber: number;
  description: string;
  sampleQuestion: string;
  cardCount: number;
  positions: readonly SpreadPosition[];
}

type SpreadText = Omit<Spread, 'id' | 'productId' | 'cardCount' | 'positions'>;

const SPREAD_TEXTS: Record<SpreadId, SpreadText> = {
  love: {
    title: 'The Red Thread',
    topic: 'Love',
    coverCardNumber: 31,
    theme: 'love',
    description:
      'An old saying gives Heaven the credit for a meeting, and people the credit for what follows. Three cards trace both.',
    sampleQuestion: 'What would bring us closer?',
  },
  career: {
    title: 'The Rising Dragon',
    topic: 'Career',
    coverCardNumber: 26,
    theme: 'career',
    description:
      'The first hexagram follows a dragon from deep water to open sky. Four cards find your work along that climb.',
    sampleQuestion: 'Is it time to ask for more responsibility?',
  },
  wealth: {
    title: 'The Granary',
    topic: 'Wealth',
    coverCardNumber: 14,
    theme: 'wealth',
    description:
      'Spring sows, summer grows, autumn gathers and winter stores. Four cards walk your means through the farmer’s year.',
    sampleQuestion: 'How can I feel steadier about money?',
  },
  answer: {
    title: 'The Pivot',
    topic: 'One question',
    coverCardNumber: 10,
    theme: 'general',
    description:
      'Before yin and yang there is Taiji, the one point on which both turn. One card for one clear question.',
    sampleQuestion: 'What am I not seeing?',
  },
  choice: {
    title: 'Yin and Yang',
    topic: 'A decision',
    coverCardNumber: 33,
    theme: 'general',
    description:
      'Every hill has a sunny side and a shaded one. Two cards set acting beside letting be.',
    sampleQuestion: 'Should I say yes to the offer?',
  },
  wellbeing: {
    title: 'Three Treasures',
    topic: 'Wellbeing',
    coverCardNumber: 58,
    theme: 'wellbeing',
    description:
      'Daoists count three treasures in a life: essence, breath and spirit. Three cards ask how you are keeping each.',
    sampleQuestion: 'What would help me feel rested?',
  },
  home: {
    title: 'Four Guardians',
    topic: 'Home',
    coverCardNumber: 37,
    theme: 'home',
    description:
      'A good site has a tortoise behind it, a dragon and a tiger at its sides and a bird in front. Five cards survey yours.',
    sampleQuestion: 'What does our home need from us?',
  },
  change: {
    title: 'Six Lines',
    topic: 'A change',
    coverCardNumber: 49,
    theme: 'general',
    description:
      'A hexagram tells a story in six steps, from the bottom line up. Six cards follow one change from its start to its close.',
    sampleQuestion: 'How should I go about this move?',
  },
  couple: {
    title: 'Magpie Bridge',
    topic: 'A relationship',
    coverCardNumber: 61,
    theme: 'love',
    description:
      'On the seventh night, magpies bridge the Silver River so that the Weaver and the Herder can meet. Seven cards for two people.',
    sampleQuestion: 'What do we keep misunderstanding?',
  },
  life: {
    title: 'Nine Palaces',
    topic: 'Your whole life',
    coverCardNumber: 41,
    theme: 'general',
    description:
      'The Lo Shu square gives each part of life a room of its own. Nine cards look into every one.',
    sampleQuestion: 'Which part of my life needs me most?',
  },
  year: {
    title: 'Ten Stems',
    topic: 'The year ahead',
    coverCardNumber: 24,
    theme: 'general',
    description:
      'The ten Heavenly Stems follow one life from husk to seed. Ten cards lay out the year that starts today.',
    sampleQuestion: 'What is this year for?',
  },
};

export function getSpread(id: SpreadId): Spread {
  const positions = SPREAD_POSITIONS[id];
  return {
    id,
    productId: `spread.${id}`,
    ...SPREAD_TEXTS[id],
    cardCount: positions.length,
    positions,
  };
}

export const SPREADS: readonly Spread[] = SPREAD_IDS.map(getSpread);

export function findSpread(id: string | undefined): Spread | undefined {
  return SPREADS.find((spread) => spread.id === id);
}

/** For example "The Red Thread · 3 cards". */
export function formatSpreadSummary({ title, cardCount }: Spread): string {
  return `${title} · ${cardCount} ${cardCount === 1 ? 'card' : 'cards'}`;
}

/** The sections of a reading of `spread`, in order: one for each position, then three closing ones. */
export function getSpreadSections(spread: Spread): { key: string; title: string }[] {
  return [
    ...spread.positions.map(({ key, name }) => ({ key, title: name })),
    { key: 'pattern', title: spread.cardCount === 1 ? 'Inside the card' : 'The cards together' },
    { key: 'chart', title: 'With your chart' },
    { key: 'action', title: 'One thing to do' },
  ];
}

import type { AlmanacActivity, AlmanacDay, Officer } from '@fsf/metaphysics';
import { formatLunarDate } from './dates';
import { capitalize, formatPillar } from './names';

interface OfficerLore {
  name: string;
  character: string;
  headline: string;
  meaning: string;
}

export const OFFICER_LORE: Record<Officer, OfficerLore> = {
  establish: {
    name: 'Establish',
    character: '建',
    headline: 'A day for first steps',
    meaning:
      'The day shares the month’s animal, so it favours setting out and proposing, but not digging or pulling down.',
  },
  remove: {
    name: 'Remove',
    character: '除',
    headline: 'A day for clearing out',
    meaning:
      'It sweeps away the old, so it favours cleaning and ending things more than starting them.',
  },
  full: {
    name: 'Full',
    character: '满',
    headline: 'A day for filling the cup',
    meaning: 'It multiplies what is begun, so choose things that you would like more of.',
  },
  balance: {
    name: 'Balance',
    character: '平',
    headline: 'A day for evening things out',
    meaning: 'It levels both sides, so it favours repairs, compromises and talks between equals.',
  },
  stable: {
    name: 'Stable',
    character: '定',
    headline: 'A day for settling',
    meaning:
      'What begins now tends to stay put, which suits lasting promises better than journeys.',
  },
  initiate: {
    name: 'Initiate',
    character: '执',
    headline: 'A day for taking hold',
    meaning:
      'It grips, so it favours taking on work and agreements more than moving or travelling.',
  },
  destruction: {
    name: 'Destruction',
    character: '破',
    headline: 'A day for taking apart',
    meaning: 'The day stands opposite the month. It is kept for dismantling, and beginnings wait.',
  },
  danger: {
    name: 'Danger',
    character: '危',
    headline: 'A day for sure footing',
    meaning:
      'The old image is a high ledge: a fine view, and a reason to go slowly. It suits quiet things at home.',
  },
  success: {
    name: 'Success',
    character: '成',
    headline: 'A day for seeing it through',
    meaning: 'The most welcome of the twelve: it favours whatever you hope to bring to completion.',
  },
  receive: {
    name: 'Receive',
    character: '收',
    headline: 'A day for gathering in',
    meaning: 'It is the harvest of the cycle, and favours collecting, asking and learning.',
  },
  open: {
    name: 'Open',
    character: '开',
    headline: 'A day for opening doors',
    meaning: 'It lets things in, so it favours welcomes, launches and first days.',
  },
  close: {
    name: 'Close',
    character: '闭',
    headline: 'A day for keeping still',
    meaning:
      'The cycle rests before it starts again. It suits mending and putting away, and beginnings wait.',
  },
};

/** Lower case, for lists and the middle of a sentence. */
export const ALMANAC_ACTIVITY_NAMES: Record<AlmanacActivity, string> = {
  wedding: 'weddings',
  betrothal: 'engagements',
  moving: 'moving in',
  relocating: 'moving out',
  opening: 'opening a business',
  signing: 'signing',
  trading: 'trading',
  travel: 'travel',
  renovation: 'renovation',
  socializing: 'meeting friends',
  collecting: 'collecting what is owed',
  property: 'buying property',
  job: 'starting a job',
  study: 'starting a course',
  bed: 'placing a bed',
  clearing: 'clearing out',
  cleansing: 'cleansing rites',
  groundbreaking: 'breaking ground',
  dismantling: 'dismantling',
  demolition: 'demolition',
  roofing: 'raising a roof',
  door: 'fitting a door',
  stove: 'fitting a stove',
  planting: 'planting',
  felling: 'felling trees',
  animals: 'taking in an animal',
  haircut: 'haircuts',
  bathing: 'a long bath',
  tailoring: 'making clothes',
  ancestors: 'honouring ancestors',
  blessings: 'asking for blessings',
  consecration: 'dedicating a shrine',
};

function formatEntries(names: string[]): string {
  return capitalize(names.join(', ') || 'nothing in particular');
}

export function formatSuits({ suits }: AlmanacDay): string {
  return formatEntries(suits.map((activity) => ALMANAC_ACTIVITY_NAMES[activity]));
}

export function formatAvoids({ avoids, restriction }: AlmanacDay): string {
  const names = avoids.map((activity) => ALMANAC_ACTIVITY_NAMES[activity]);
  if (restriction === 'unlisted') names.push('other big undertakings');
  if (restriction === 'everything') names.push('any big undertaking');
  return formatEntries(names);
}

/** "Fire Dog day · Lunar month 11, day 30". */
export function formatAlmanacDate({ pillar, lunar }: AlmanacDay): string {
  return `${formatPillar(pillar)} day · Lunar ${formatLunarDate(lunar).toLowerCase()}`;
}

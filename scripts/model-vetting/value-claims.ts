import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatDoubleHour } from '@fsf/lore/dates';
import { formatGoodHours } from '@fsf/lore/day-reasons';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { AURA_COLORS, type DayFacts } from '@fsf/metaphysics';

const createGroup = (names: readonly string[]) => `(${names.join('|')})`;

/** Regular expression sources, each with one capturing group. */
export const VALUE_PATTERNS = {
  animal: createGroup(Object.values(ANIMAL_NAMES)),
  element: createGroup(Object.values(ELEMENT_NAMES)),
  officer: createGroup(Object.values(OFFICER_LORE).map(({ name }) => name)),
  term: createGroup(Object.values(SOLAR_TERM_LORE).map(({ name }) => name)),
  color: createGroup(AURA_COLORS),
  direction: '((?:[Nn]orth|[Ss]outh)(?:-?(?:east|west))?|[Ee]ast|[Ww]est|[Cc]entre)',
  hours: '(\\d\\d:00–\\d\\d:00)',
};
const { animal, element, officer, term, color, direction, hours } = VALUE_PATTERNS;

interface ValueClaim {
  fact: string;
  /** The phrasings that state the fact. The last group of each captures the stated value. */
  phrasings: string[];
  /** `days` are today and any other day that the text names. */
  getTrueValues: (facts: SeekerFacts, days: DayFacts[]) => (string | number)[];
}

export const VALUE_CLAIMS: ValueClaim[] = [
  {
    fact: 'zodiac',
    phrasings: [
      `[Yy]our (?:${element} )?${animal}(?!’s Eye| day| hour)`,
      `(?:[Yy]ou are|[Aa]s) an? (?:${element} )?${animal}(?! day)`,
    ],
    getTrueValues: ({ chart }) => [chart.zodiac],
  },
  {
    fact: 'year element',
    phrasings: [
      `[Yy]our (?:own )?${element}(?! day master| is (?:low|weak|missing))`,
      `(?:year element is|[Yy]ou are an?) ${element}`,
    ],
    getTrueValues: ({ chart }) => [chart.yearElement],
  },
  {
    fact: 'weakest element',
    phrasings: [`${element}(?: is|,) your weakest`, `weakest element(?: is|,) ${element}`],
    getTrueValues: ({ elementBalance }) => [elementBalance.weakest],
  },
  {
    fact: 'missing element',
    phrasings: [`(?:short of|lacks?|has no) ${element}`],
    getTrueValues: ({ elementBalance }) => elementBalance.missing,
  },
  {
    fact: 'Kua',
    phrasings: ['Kua (?:number )?(?:is )?(\\d)'],
    getTrueValues: ({ chart }) => [chart.kua],
  },
  {
    fact: 'best direction',
    phrasings: [
      `(?<!-)${direction}(?: is|,) your best direction`,
      `[Yy]our best direction(?: is|,) (?:the )?${direction}`,
    ],
    getTrueValues: ({ directions }) =>
      directions.slice(0, 1).map((best) => formatSector(best.direction)),
  },
  {
    fact: 'good direction',
    phrasings: [
      `(?:Face|, face|you face|to face|(?:[Ss]it|eat|Read) facing|(?:chair|seat) that faces|head(?:board)? pointing|[Pp]oint (?:your head|the headboard)) ${direction}`,
    ],
    getTrueValues: ({ directions }) =>
      directions
        .filter(({ rating }) => rating === 'good')
        .map((good) => formatSector(good.direction)),
  },
  {
    fact: 'aura',
    phrasings: [`[Yy]our aura(?: colour)?(?: today)? (?:is|stays) ${color}`, `${color} aura`],
    getTrueValues: (_, days) => days.map(({ aura }) => aura.color),
  },
  {
    fact: 'day animal',
    phrasings: [`${animal} day`, `${animal} days(?= [^.]*your \\w+ year)`],
    getTrueValues: (_, days) => days.map(({ almanac }) => almanac.pillar.branch),
  },
  {
    fact: 'day element',
    phrasings: [`[Tt]oday[’']s (?:element is )?${element}`, `${element}(?= [A-Z]\\w+ day\\b)`],
    getTrueValues: (_, days) => days.map(({ dayElement }) => dayElement),
  },
  {
    fact: 'day officer',
    phrasings: [
      `(?:marks (?:today|it|this one)(?: as)?|almanac (?:sign is|says)|officer is|with|word for today,) ${officer}`,
      `${officer} days?`,
    ],
    getTrueValues: (_, days) => days.map(({ almanac }) => OFFICER_LORE[almanac.officer].name),
  },
  {
    fact: 'solar term',
    phrasings: [`solar term ${term}`],
    getTrueValues: (_, days) => days.map(({ almanac }) => SOLAR_TERM_LORE[almanac.term].name),
  },
  {
    fact: 'good hours',
    phrasings: [hours],
    getTrueValues: (_, days) =>
      days.flatMap(({ goodHours }) => [
        ...goodHours.map(formatDoubleHour),
        ...formatGoodHours(goodHours).split(', '),
      ]),
  },
];

import {
  FLIGHT_ORDER,
  getAfflictions,
  getAnnualStars,
  getYearPillar,
  rateDirection,
  rateStar,
  type Direction,
  type Kua,
  type Mountain,
  type Sector,
  type SectorStar,
  type Star,
  type StarChart,
} from '@fsf/metaphysics';

import { MANSION_LORE } from './directions';
import type { Explanation, ExplanationPoint } from './explanation';
import { explainMansion } from './kua-reasons';
import { ANIMAL_NAMES, SECTOR_NAMES, formatSector } from './names';
import { STAR_LORE } from './stars';

const STAR_RATING_PHRASES = { good: 'is lucky', neutral: 'is neutral', caution: 'calls for care' };

/** "South-east, star 9". */
export function formatSectorStar({ sector, star }: SectorStar): string {
  return `${SECTOR_NAMES[sector]}, star ${star}`;
}

/** An observation about the star in `sector` for this Kua, then one thing to do. */
export function describeSectorStar(kua: Kua, sector: Sector, star: Star): string {
  const { theme, cure, enhancer } = STAR_LORE[star];
  const isLucky = rateStar(star) === 'good';
  const advice = isLucky ? enhancer : cure;
  if (sector === 'C') return `The star of ${theme} sits in the heart of the home. ${advice}`;

  const { mansion, rating } = rateDirection(kua, sector);
  if (rating === 'good')
    return `The star of ${theme} sits in ${MANSION_LORE[mansion].rank}. ${advice}`;
  return isLucky
    ? `The star of ${theme} is lucky for everyone, so use this side while facing another way. ${advice}`
    : `The star of ${theme} sits on a side that you can spare. ${advice}`;
}

function explainStarRating(star: Star): ExplanationPoint {
  const rating = rateStar(star);
  return {
    rating,
    title: `Star ${star} ${STAR_RATING_PHRASES[rating]}`,
    text: `${STAR_LORE[star].meaning} A sector’s colour follows its star alone.`,
    term: star === 5 ? 'fiveYellow' : 'flyingStars',
  };
}

function explainFlight(sector: Sector, stars: StarChart): ExplanationPoint {
  const steps = FLIGHT_ORDER.slice(0, FLIGHT_ORDER.indexOf(sector) + 1).map(
    (step) => `${formatSector(step)} ${stars[step]}`,
  );
  return {
    rating: 'neutral',
    title: 'The rest follow in order',
    text: `The stars count up along a fixed path: ${steps.join(', ')}.`,
    term: 'loShu',
  };
}

export function explainAnnualCenter(chineseYear: number): ExplanationPoint {
  const remainder = chineseYear % 9;
  const difference = 11 - remainder;
  const star = getAnnualStars(chineseYear).C;
  const arithmetic = `${chineseYear} divided by 9 leaves ${remainder}, and 11 − ${remainder} = ${difference}.`;
  return {
    rating: 'neutral',
    title: `Star ${star} leads ${chineseYear}`,
    text: difference === star ? arithmetic : `${arithmetic} Taking away 9 gives ${star}.`,
    term: 'annualStar',
  };
}

export function explainMonthlyCenter(star: Star): ExplanationPoint {
  return {
    rating: 'neutral',
    title: `Star ${star} leads the month`,
    text: 'The centre star counts down by one each solar month, and returns to 9 after 1.',
    term: 'monthlyStar',
  };
}

/** `centerPoint` says how the chart's center star was found, for a year or for a month. */
export function explainSectorStar(
  kua: Kua,
  sector: Sector,
  stars: StarChart,
  centerPoint: ExplanationPoint,
): Explanation {
  const star = stars[sector];
  const isLuckiest =
    sector !== 'C' && rateStar(star) === 'good' && rateDirection(kua, sector).rating === 'good';
  return {
    title: `Why star ${star} in the ${formatSector(sector)}?`,
    summary: isLuckiest
      ? 'A sector is marked as yours when a lucky star lands in one of your four good directions.'
      : 'One star takes the centre, and the other eight follow a fixed path from there, the same in every home.',
    points:
      sector === 'C'
        ? [explainStarRating(star), centerPoint]
        : [
            explainStarRating(star),
            explainMansion(kua, sector),
            centerPoint,
            explainFlight(sector, stars),
          ],
  };
}

function formatMountainSpan({ direction, from, to }: Mountain): string {
  return `${SECTOR_NAMES[direction]}, ${from}° to ${to}°`;
}

type AfflictionLore = {
  term: 'taiSui' | 'suiPo' | 'threeKillings';
  direction: Direction;
  name: string;
  location: string;
  explanation: Explanation;
};

/** The year's Tai Sui, Sui Po and Three Killings. */
export function describeAfflictions(chineseYear: number): AfflictionLore[] {
  const { taiSui, suiPo, threeKillings } = getAfflictions(chineseYear);
  const animal = ANIMAL_NAMES[getYearPillar(chineseYear).branch];
  const afflictions = [
    {
      term: 'taiSui',
      name: 'Tai Sui',
      direction: taiSui.direction,
      location: formatMountainSpan(taiSui),
      advice:
        'Sit with this side at your back, and leave its walls and ground undisturbed. If it is one of your good directions, face just to either side of these 15°.',
      reason: `Tai Sui takes the ${animal}’s own place on the compass.`,
    },
    {
      term: 'suiPo',
      name: 'Sui Po',
      direction: suiPo.direction,
      location: formatMountainSpan(suiPo),
      advice: 'Use this side as usual, and save any building work there for another year.',
      reason: `Sui Po lies opposite the ${animal}’s place in the ${formatSector(taiSui.direction)}.`,
    },
    {
      term: 'threeKillings',
      name: 'Three Killings',
      direction: threeKillings.direction,
      location: `The whole ${formatSector(threeKillings.direction)} side`,
      advice: 'Put off renovating this side, and face it rather than sit with your back to it.',
      reason: `The Three Killings take the side opposite the ${animal}’s team of three animals.`,
    },
  ] as const;

  return afflictions.map(({ term, name, direction, location, advice, reason }) => ({
    term,
    direction,
    name,
    location,
    explanation: {
      title: `Why ${name} in the ${formatSector(direction)}?`,
      summary: advice,
      points: [
        {
          rating: 'caution',
          title: `${chineseYear} is the year of the ${animal}`,
          text: reason,
          term,
        },
      ],
    },
  }));
}

import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatDay, formatDayAndMonth } from '@fsf/lore/dates';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { formatList, formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import {
  getAnnualStarSector,
  getMansionDirection,
  parseDay,
  rateStar,
  type Direction,
  type Mansion,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { findSectors, findStars } from '@fsf/lore/mentions';
import { findRoomName } from '../home-locations';
import { matchWords } from './topic';

const STAR_NICKNAMES: [star: Star, pattern: RegExp][] = [
  [5, matchWords('(five|5) yellow|misfortune star')],
  [2, matchWords('(illness|sickness) star')],
  [3, matchWords('(quarrel|argument) star')],
  [4, matchWords('(study|romance|love|academic) star')],
  [7, matchWords('robbery star')],
  [8, matchWords('(wealth|money|prosperity) star')],
];

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function formatMansionDirection(facts: SeekerFacts, mansion: Mansion): string {
  return formatSector(getMansionDirection(facts.chart.kua, mansion));
}

export function formatDirections({ directions }: SeekerFacts, rating: 'good' | 'caution'): string {
  const matching = directions.filter((entry) => entry.rating === rating);
  return formatList(matching.map(({ direction }) => formatSector(direction)));
}

export function describeMansion(facts: SeekerFacts, mansion: Mansion): string {
  return explainMansion(facts.chart.kua, getMansionDirection(facts.chart.kua, mansion)).text;
}

export function findNamedDirection(question: string): Direction | undefined {
  return findSectors(question).find((sector) => sector !== 'C');
}

/** "the north-east", or "the north-east, in your study" when the plan has a room there. */
export function formatSectorAndRoom(facts: SeekerFacts, sector: Sector): string {
  const roomName = findRoomName(facts, sector);
  const sectorName = formatSector(sector);
  if (!roomName) return `the ${sectorName}`;
  return roomName.includes(sectorName) ? roomName : `the ${sectorName}, in ${roomName}`;
}

export function findNamedStar(question: string): Star | undefined {
  const [numberedStar] = findStars(question.replace('number ', ''));
  return numberedStar ?? STAR_NICKNAMES.find(([, pattern]) => pattern.test(question))?.[0];
}

export function getAskedYear(question: string, { year, nextYear }: SeekerFacts): YearFacts {
  return matchWords('(next|new|coming) years?', String(nextYear.chineseYear)).test(question)
    ? nextYear
    : year;
}

/** From 1 January to 3 February, "this year" would be read as the new calendar year. */
export function formatCurrentYear({ day, year }: SeekerFacts): string {
  return parseDay(day.date).year === year.chineseYear
    ? 'This year'
    : `Until ${formatDayAndMonth(year.to)},`;
}

export function describeQuietSides({ from, to, afflictions }: YearFacts): string {
  const { taiSui, suiPo, threeKillings, fiveYellow } = afflictions;
  return `From ${formatDay(from)} to ${formatDay(to)}, Tai Sui is in the ${formatSector(taiSui.direction)}, Sui Po in the ${formatSector(suiPo.direction)}, the Three Killings in the ${formatSector(threeKillings.direction)} and the Five Yellow in the ${formatSector(fiveYellow)}. Live on those sides as usual, but keep building work for another year.`;
}

export function describeStarPosition(facts: SeekerFacts, star: Star): string {
  const sector = getAnnualStarSector(facts.year.chineseYear, star);
  return `${formatCurrentYear(facts)} star ${star}, the star of ${STAR_LORE[star].theme}, sits in ${formatSectorAndRoom(facts, sector)}.`;
}

export function getStarAdvice(star: Star): string {
  return rateStar(star) === 'good' ? STAR_LORE[star].enhancer : STAR_LORE[star].cure;
}

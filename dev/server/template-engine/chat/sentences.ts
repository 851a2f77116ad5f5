import type { ChatTurn } from '@fsf/contract/chat';
import type { SeekerFacts, YearFacts } from '@fsf/contract/seeker-facts';
import { formatDayAndMonth, formatFullDay, formatWeekdayAndDay } from '@fsf/lore/dates';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { GLOSSARY, type GlossaryTerm } from '@fsf/lore/glossary';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { splitSentences } from '@fsf/lore/mentions';
import { formatList, formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import {
  getAnnualStarSector,
  getMansionDirection,
  parseDay,
  rateStar,
  type CalendarDay,
  type Element,
  type Mansion,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { findRoomName } from '../home-locations';

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function wasSaid(text: string, history: ChatTurn[]): boolean {
  return splitSentences(text).every((sentence) =>
    history.some((turn) => turn.text.includes(sentence)),
  );
}

/** A reply to "Why?". A glossary text has no subject of its own, so the term goes first. */
export function explainTerm(term: GlossaryTerm): string {
  return `The idea behind it is called “${GLOSSARY[term].title}”. ${GLOSSARY[term].text}`;
}

export function formatColors(element: Element): string {
  const names = ELEMENT_LORE[element].colors.map(({ name }) => name);
  return formatList(names, 'or');
}

/** Omits the year of a date in the rest of this calendar year. */
export function formatComingDay({ day }: SeekerFacts, date: CalendarDay): string {
  const isThisYear = date >= day.date && parseDay(date).year === parseDay(day.date).year;
  return isThisYear ? formatWeekdayAndDay(date) : formatFullDay(date);
}

export function formatMansionDirection({ chart }: SeekerFacts, mansion: Mansion): string {
  return formatSector(getMansionDirection(chart.kua, mansion));
}

export function formatDirections({ directions }: SeekerFacts, rating: 'good' | 'caution'): string {
  const matching = directions.filter((entry) => entry.rating === rating);
  return formatList(matching.map(({ direction }) => formatSector(direction)));
}

export function describeMansion({ chart }: SeekerFacts, mansion: Mansion): string {
  return explainMansion(chart.kua, getMansionDirection(chart.kua, mansion)).text;
}

/** "the north-east", or "the north-east, in your study" when the plan has a room there. */
export function formatSectorAndRoom(facts: SeekerFacts, sector: Sector): string {
  const roomName = findRoomName(facts, sector);
  const sectorName = formatSector(sector);
  if (!roomName) return `the ${sectorName}`;
  return roomName.includes(sectorName) ? roomName : `the ${sectorName}, in ${roomName}`;
}

/** Opens a sentence. From 1 January to 3 February, "this year" would be read as the calendar year. */
export function formatYearPrefix({ day }: SeekerFacts, year: YearFacts): string {
  if (year.from > day.date) return `From ${formatDayAndMonth(year.from)} ${year.chineseYear},`;
  return parseDay(day.date).year === year.chineseYear
    ? 'This year,'
    : `Until ${formatDayAndMonth(year.to)},`;
}

export function describeStarPosition(facts: SeekerFacts, star: Star, year = facts.year): string {
  const sector = getAnnualStarSector(year.chineseYear, star);
  return `${formatYearPrefix(facts, year)} star ${star}, the star of ${STAR_LORE[star].theme}, sits in ${formatSectorAndRoom(facts, sector)}.`;
}

/** Where the star is, then how to use it if it is lucky, or to calm it if it is not. */
export function adviseOnStar(facts: SeekerFacts, star: Star, year = facts.year): string {
  const { enhancer, cure } = STAR_LORE[star];
  return `${describeStarPosition(facts, star, year)} ${rateStar(star) === 'good' ? enhancer : cure}`;
}

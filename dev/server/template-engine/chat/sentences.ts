import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { formatList, formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import {
  getAnnualStarSector,
  getItemAt,
  MANSIONS,
  rateStar,
  type Direction,
  type Mansion,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { findSectors } from '@fsf/server/chat/mentions';
import { findRoomName } from '../home-locations';

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function getMansionDirection({ directions }: SeekerFacts, mansion: Mansion): Direction {
  return getItemAt(directions, MANSIONS.indexOf(mansion)).direction;
}

export function formatMansionDirection(facts: SeekerFacts, mansion: Mansion): string {
  return formatSector(getMansionDirection(facts, mansion));
}

export function formatDirections({ directions }: SeekerFacts, rating: 'good' | 'caution'): string {
  const matching = directions.filter((entry) => entry.rating === rating);
  return formatList(matching.map(({ direction }) => formatSector(direction)));
}

export function describeMansion(facts: SeekerFacts, mansion: Mansion): string {
  return explainMansion(facts.chart.kua, getMansionDirection(facts, mansion)).text;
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

export function describeStarPosition(facts: SeekerFacts, star: Star): string {
  const sector = getAnnualStarSector(facts.year.chineseYear, star);
  return `This year star ${star}, the star of ${STAR_LORE[star].theme}, sits in ${formatSectorAndRoom(facts, sector)}.`;
}

export function getStarAdvice(star: Star): string {
  return rateStar(star) === 'good' ? STAR_LORE[star].enhancer : STAR_LORE[star].cure;
}

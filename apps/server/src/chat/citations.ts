import type { ChatContext, Citation } from '@fsf/contract/chat';
import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import { PLAN_ROOM_NAMES } from '@fsf/lore/plan-names';
import { getAnnualStarSector, type Sector } from '@fsf/metaphysics';
import { findMentionedDays, findSectors, findStars, splitSentences } from '@fsf/lore/mentions';

const MAX_CITATIONS = 4;
const HEADING_PATTERN = /\b(Kua|directions?|fac(e|es|ing)|point(s|ing)?)\b/i;

function findRooms(reply: string, { home }: SeekerFacts) {
  const rooms = home?.rooms ?? [];
  return rooms.filter(({ type, sector }) => {
    const isOnlyRoomOfType = rooms.filter((room) => room.type === type).length === 1;
    const qualifier = isOnlyRoomOfType ? 'your' : `your ${formatSector(sector)}`;
    return new RegExp(`\\b${qualifier} ${PLAN_ROOM_NAMES[type]}\\b`, 'i').test(reply);
  });
}

function citeDirections(reply: string, { chart }: SeekerFacts): Citation[] {
  const sentences = splitSentences(reply).filter((sentence) => HEADING_PATTERN.test(sentence));
  return findSectors(sentences.join(' '))
    .filter((sector) => sector !== 'C')
    .map((direction) => ({ fact: 'direction', kua: chart.kua, direction }));
}

/** A star is cited for the year in which it sits in one of `namedSectors`. */
function citeStars(reply: string, facts: SeekerFacts, namedSectors: Sector[]): Citation[] {
  return findStars(reply).flatMap((star) =>
    [facts.year, facts.nextYear]
      .map(({ chineseYear }) => ({ chineseYear, sector: getAnnualStarSector(chineseYear, star) }))
      .filter(({ sector }) => namedSectors.includes(sector))
      .slice(0, 1)
      .map((position): Citation => ({ fact: 'star', star, ...position })),
  );
}

/** Only days that the engine was given are cited, so an invented date gains no authority. */
function citeDays(reply: string, { facts, dates }: ChatContext): Citation[] {
  const { day, chart } = facts;
  const givenDays = [
    dates.namedDay?.facts.date,
    ...dates.searches.flatMap(({ best, nextBest }) => [best?.date, ...nextBest]),
  ];
  const days = findMentionedDays(reply, day.date).filter(
    (date) => givenDays.includes(date) && date !== facts.nextYear.from,
  );
  const todayPattern = new RegExp(
    `\\btoday\\b.*\\b${ANIMAL_NAMES[day.almanac.pillar.branch]} day`,
    'i',
  );
  if (days.length === 0 && todayPattern.test(reply)) days.push(day.date);
  return days.map((date) => ({ fact: 'day', date, zodiac: chart.zodiac }));
}

function citeElements(reply: string, { chart, day, elementBalance }: SeekerFacts): Citation[] {
  const citations: Citation[] = [];
  if (reply.includes('aura') && reply.includes(day.aura.color)) {
    citations.push({ fact: 'aura', date: day.date, yearElement: chart.yearElement });
  }
  if (reply.includes('weakest') && reply.includes(ELEMENT_NAMES[elementBalance.weakest])) {
    citations.push({ fact: 'weakestElement', element: elementBalance.weakest });
  }
  return citations;
}

/** The calculated facts that `reply` mentions. Values come from `context`, never from the engine. */
export function findCitations(reply: string, context: ChatContext): Citation[] {
  const { facts } = context;
  const rooms = findRooms(reply, facts);
  const namedSectors = [...findSectors(reply), ...rooms.map(({ sector }) => sector)];
  const citations = [
    ...citeDirections(reply, facts),
    ...citeStars(reply, facts, namedSectors),
    ...citeDays(reply, context),
    ...citeElements(reply, facts),
  ].slice(0, MAX_CITATIONS);
  const [room] = rooms;
  return room
    ? [...citations, { fact: 'room', roomType: room.type, sector: room.sector }]
    : citations;
}

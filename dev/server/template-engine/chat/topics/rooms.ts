import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { MANSION_LORE } from '@fsf/lore/directions';
import { formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { rateDirection, rateStar, type Direction, type Sector } from '@fsf/metaphysics';
import { formatRoomType } from '../../home-locations';
import { ASPECT_PATTERNS } from '../aspects';
import { findNamedDirections } from '../question/named-values';
import { matchAny, matchWords } from '../question/patterns';
import {
  explainTerm,
  formatDirections,
  formatMansionDirection,
  formatYearPrefix,
  joinSentences,
} from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { ROOM_ADVICE, type RoomAdvice } from './room-advice';

/** In a question with these words, a direction is a heading and not the position of the room. */
const FACING_PATTERN = matchWords('fac(es?|ing)|look\\w*|point\\w*|wall');

const ROOM_CHOICE_PATTERN = matchWords(
  '(which|what|best) (\\w*room|(part|side|area) of (the|my|our) (house|home|flat|apartment))',
  'where .*room for',
);

/** The room is only the setting for a question about love or another area of life. */
const LIFE_PATTERN = matchWords(
  'roman(ce|tic)|passion|intimacy|(for|attract|more) (love|a partner)|love life',
  '(wealth|money|love|relationship|career) (corner|area|sector) (of|in)',
);

function findPlanSector({ home }: SeekerFacts, { type }: RoomAdvice): Sector | undefined {
  const ownBed = type === 'bedroom' ? home?.bed : undefined;
  return (ownBed ?? home?.rooms.find((room) => room.type === type))?.sector;
}

function describeRoomStar(facts: SeekerFacts, { type }: RoomAdvice, sector: Sector): string {
  const star = facts.year.stars[sector];
  return joinSentences(
    `${formatYearPrefix(facts, facts.year)} your ${formatRoomType(type)} in the ${formatSector(sector)} holds star ${star}, the star of ${STAR_LORE[star].theme}.`,
    rateStar(star) !== 'good' && STAR_LORE[star].cure,
  );
}

function recommendSide(facts: SeekerFacts, { type, side }: RoomAdvice): string | undefined {
  if (!side) return undefined;
  return side === 'caution'
    ? `A ${formatRoomType(type)} is best on a side of the home that you can spare: ${formatDirections(facts, 'caution')} all qualify.`
    : `For you, a ${formatRoomType(type)} is best in the ${formatMansionDirection(facts, side)} of the home, your side of ${MANSION_LORE[side].meaning}.`;
}

function judgeSide({ chart }: SeekerFacts, { type, side }: RoomAdvice, direction: Direction) {
  if (!side) return undefined;
  const { mansion, rating } = rateDirection(chart.kua, direction);
  const isSuitable = (rating === 'caution') === (side === 'caution');
  return `The ${formatSector(direction)} is ${MANSION_LORE[mansion].rank}, so it ${isSuitable ? 'suits' : 'is not the first choice for'} a ${formatRoomType(type)}.`;
}

function answerRoom({ question, request, facts }: ChatInput, room: RoomAdvice): Answer {
  const advice = room.writeAdvice(facts);
  const sideAdvice = recommendSide(facts, room);
  const [namedSide] = FACING_PATTERN.test(question) ? [] : findNamedDirections(question);
  if (!namedSide && ASPECT_PATTERNS.location.test(request))
    return { ...advice, opening: sideAdvice };

  const sector = namedSide ?? findPlanSector(facts, room);
  return {
    ...advice,
    opening: namedSide && judgeSide(facts, room, namedSide),
    text: joinSentences(advice.text, sector && describeRoomStar(facts, room, sector)),
    related: sideAdvice ? [{ text: sideAdvice, reason: explainTerm('eightMansions') }] : [],
  };
}

function createRoomTopic(room: RoomAdvice, patterns: RegExp[]): Topic {
  return {
    subject: `your ${formatRoomType(room.type)}`,
    patterns,
    exclusion: LIFE_PATTERN,
    writeAnswer: (input) => answerRoom(input, room),
  };
}

/** "Which room should I sleep in?" is about the room, not about the bed. */
export const ROOM_CHOICE_TOPICS: Topic[] = ROOM_ADVICE.flatMap((room) =>
  room.purposePattern
    ? createRoomTopic(room, [ROOM_CHOICE_PATTERN, matchAny(room.pattern, room.purposePattern)])
    : [],
);

export const ROOM_TOPICS: Topic[] = [
  {
    subject: 'a room for someone else',
    patterns: [
      matchWords(
        'nursery|cot|crib|(guest|spare|babys|kids|childs|childrens|sons|daughters) (bed)?room',
        '(bed)?room .*for (the |my |our |a )?(baby|kids?|child\\w*|son|daughter|guests?)',
      ),
    ],
    writeAnswer: () => ({
      text: 'Your directions are yours alone, so for another sleeper go by the room itself: a solid wall behind the head, a view of the door, and nothing hanging overhead.',
      reason: explainTerm('commandingPosition'),
    }),
  },
  ...ROOM_ADVICE.map((room) => createRoomTopic(room, [room.pattern])),
  {
    subject: 'your storage rooms',
    patterns: [
      matchWords(
        'garage|basement|cellar|attic|loft|closets?|wardrobes?|cupboards?|shed|laundry|(utility|storage|box) room',
      ),
    ],
    exclusion: matchWords('(front|main) door'),
    writeAnswer: ({ facts }) => ({
      text: `A space that nobody lives in needs only light, dry air and a floor that you can see. Storage is best kept to the directions that you can spare: ${formatDirections(facts, 'caution')}.`,
      reason:
        'Weight is said to hold a poor direction down, which leaves the good ones free for living in.',
      more: ['Leave one shelf empty, so that there is somewhere for the next thing to arrive.'],
    }),
  },
];

import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { rateStar } from '@fsf/metaphysics';
import type { PlanRoomType } from '@fsf/metaphysics/home';
import { formatRoomType } from '../../home-locations';
import { findNamedDirections } from '../question/named-values';
import { matchWords } from '../question/patterns';
import {
  adviseOnStar,
  describeMansion,
  explainTerm,
  formatDirections,
  formatMansionDirection,
  formatYearPrefix,
  joinSentences,
} from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

/** In a question with these words, a direction is a heading and not the position of the room. */
const FACING_PATTERN = matchWords('fac(es?|ing)|look\\w*|point\\w*|wall');

/** The annual star of the room, if the question or the plan says where the room is. */
function describeRoomStar({ question, facts }: ChatInput, type: PlanRoomType): string | undefined {
  const ownBed = type === 'bedroom' ? facts.home?.bed : undefined;
  const room = ownBed ?? facts.home?.rooms.find((candidate) => candidate.type === type);
  const [namedSector] = FACING_PATTERN.test(question) ? [] : findNamedDirections(question);
  const sector = namedSector ?? room?.sector;
  if (!sector) return undefined;
  const star = facts.year.stars[sector];
  return joinSentences(
    `${formatYearPrefix(facts, facts.year)} your ${formatRoomType(type)} in the ${formatSector(sector)} holds star ${star}, the star of ${STAR_LORE[star].theme}.`,
    rateStar(star) !== 'good' && STAR_LORE[star].cure,
  );
}

function createRoomTopic(
  type: PlanRoomType,
  words: string,
  writeAdvice: (facts: SeekerFacts) => Answer,
): Topic {
  return {
    subject: `your ${formatRoomType(type)}`,
    patterns: [matchWords(words)],
    writeAnswer(input) {
      const advice = writeAdvice(input.facts);
      return { ...advice, text: joinSentences(advice.text, describeRoomStar(input, type)) };
    },
  };
}

export const ROOM_TOPICS: Topic[] = [
  createRoomTopic(
    'bathroom',
    'bath ?rooms?|toilets?|loo|wc|shower|bath|(bath)?tub|en ?suite|lavatory|washroom|restroom',
    (facts) => ({
      text: 'Wherever it is, a bathroom asks little: door shut, lid down, no drips. Every home has one in some area of life, so it is no cause for worry.',
      reason:
        'Drains are said to carry off whatever a sector holds, so tradition gives them the sectors that you would not miss.',
      more: [
        'A plant that likes steam does well there. Wood drinks up the room’s surplus Water.',
        `If you ever have the choice, put it on a side that you can spare: ${formatDirections(facts, 'caution')} all qualify.`,
      ],
    }),
  ),
  createRoomTopic(
    'kitchen',
    'kitchens?|stove|cooker|oven|hob|fridge|refrigerator|microwave|stovetop|pantry|dishwasher|the range|sink|cook\\w*',
    (facts) => ({
      text: `In a kitchen, keep Fire and Water apart: an arm’s length of worktop between stove and sink. If you ever refit it, let the front of the stove face ${formatMansionDirection(facts, 'tianYi')}.`,
      reason: `The stove feeds the household, so it is turned to a restoring direction. ${describeMansion(facts, 'tianYi')}`,
      more: [
        'If stove and sink must be neighbours, stand a pot of herbs at the sink end. Wood makes peace between Water and Fire.',
      ],
    }),
  ),
  {
    subject: 'a room for someone else',
    patterns: [
      matchWords(
        'nursery|cot|crib|(guest|spare|babys|kids|childs|childrens|sons|daughters) (bed)?room',
        '(bed)?room .*for (the|my|our|a) (baby|kids?|child\\w*|son|daughter|guests?)',
      ),
    ],
    writeAnswer: () => ({
      text: 'Your directions are yours alone, so for another sleeper go by the room itself: a solid wall behind the head, a view of the door, and nothing hanging overhead.',
      reason: explainTerm('commandingPosition'),
    }),
  },
  createRoomTopic('bedroom', 'bedrooms?', (facts) => ({
    text: `A bedroom should be the quietest thing you own: low light, no work in sight, a solid wall behind the bed. Point the headboard ${formatMansionDirection(facts, 'tianYi')} if you can.`,
    reason: describeMansion(facts, 'tianYi'),
    more: ['Lie down and look around. Whatever reminds you of a chore belongs in another room.'],
  })),
  createRoomTopic('study', '(my|the|a|our) study|office|studio(?! (apartment|flat))', (facts) => ({
    text: `Arrange a study around the chair: wall behind it, door in view, and your gaze to the ${formatMansionDirection(facts, 'shengQi')}, your best direction.`,
    reason: describeMansion(facts, 'shengQi'),
    more: [adviseOnStar(facts, 4)],
  })),
  createRoomTopic(
    'living_room',
    '(living|sitting|family|front) ?(room|area|space)|lounge|den|snug|parlou?r',
    (facts) => ({
      text: `A living room should be bright and easy to cross, with the seats facing one another. Take the one that looks ${formatMansionDirection(facts, 'yanNian')}, your direction of lasting bonds.`,
      reason: describeMansion(facts, 'yanNian'),
      more: [adviseOnStar(facts, 9)],
    }),
  ),
  createRoomTopic('dining_room', 'dining|dinner|meals?|(?<!did i )eat|eating', (facts) => ({
    text: `Keep the table clear of post and laptops, and eat facing ${formatMansionDirection(facts, 'tianYi')}, your direction of rest.`,
    reason: describeMansion(facts, 'tianYi'),
    more: [
      'Leave a full fruit bowl on the table. This is also the one room where a mirror is welcome, since it doubles the meal.',
    ],
  })),
  {
    subject: 'your storage rooms',
    patterns: [
      matchWords(
        'garage|basement|cellar|attic|loft|closets?|wardrobes?|cupboards?|shed|laundry|(utility|storage|box) room',
      ),
    ],
    writeAnswer: ({ facts }) => ({
      text: `A space that nobody lives in needs only light, dry air and a floor that you can see. Storage is best kept to the directions that you can spare: ${formatDirections(facts, 'caution')}.`,
      reason:
        'Weight is said to hold a poor direction down, which leaves the good ones free for living in.',
      more: ['Leave one shelf empty, so that there is somewhere for the next thing to arrive.'],
    }),
  },
  createRoomTopic('hall', 'hall|hallway|corridor|stairs|staircase', () => ({
    text: 'Halls and stairs carry qi as a stream carries water, so let it slow down without being blocked: good light, a clear floor, and one picture worth pausing at.',
    reason: 'Qi is said to rush along straight lines, and to stagnate among shoes and coats.',
  })),
  createRoomTopic('balcony', 'balcony|garden|patio|terrace|(back)?yard|deck|veranda', () => ({
    text: 'Keep the middle of an outdoor space open, with plants round the edges and nothing stored there.',
    reason:
      'Open ground before a home is its “bright hall”, where qi is said to gather before it comes in.',
  })),
];

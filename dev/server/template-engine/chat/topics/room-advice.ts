import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import type { Mansion } from '@fsf/metaphysics';
import type { PlanRoomType } from '@fsf/metaphysics/home';
import { matchWords } from '../question/patterns';
import { adviseOnStar, describeMansion, formatMansionDirection } from '../sentences';
import type { Answer } from '../topic';

export interface RoomAdvice {
  type: PlanRoomType;
  pattern: RegExp;
  /** What the room is for, which names it in "Which room should I sleep in?". */
  purposePattern?: RegExp;
  /** The side of the home that suits it. Drains and stoves take any of the four to avoid. */
  side?: Mansion | 'caution';
  writeAdvice: (facts: SeekerFacts) => Answer;
}

export const ROOM_ADVICE: RoomAdvice[] = [
  {
    type: 'bathroom',
    pattern: matchWords('bath ?rooms?|shower|bath|(bath)?tub'),
    side: 'caution',
    writeAdvice: () => ({
      text: 'Wherever it is, a bathroom asks little: door shut, lid down, no drips. Every home has one in some area of life, so it is no cause for worry.',
      reason:
        'Drains are said to carry off whatever a sector holds, so tradition gives them the sectors that you would not miss.',
      more: ['A plant that likes steam does well there. Wood drinks up the room’s surplus Water.'],
    }),
  },
  {
    type: 'kitchen',
    pattern: matchWords(
      'kitchens?|stove|oven|hob|fridge|refrigerator|microwave|stovetop|pantry|dishwasher|the range|sink|cook\\w*',
    ),
    side: 'caution',
    writeAdvice: (facts) => ({
      text: `In a kitchen, keep Fire and Water apart: an arm’s length of worktop between stove and sink. If you ever refit it, let the front of the stove face ${formatMansionDirection(facts, 'tianYi')}.`,
      reason: `The stove feeds the household, so it is turned to a restoring direction. ${describeMansion(facts, 'tianYi')}`,
      more: [
        'If stove and sink must be neighbours, stand a pot of herbs at the sink end. Wood makes peace between Water and Fire.',
      ],
    }),
  },
  {
    type: 'bedroom',
    pattern: matchWords('bedrooms?(?! door)'),
    purposePattern: matchWords('sleep\\w*'),
    side: 'tianYi',
    writeAdvice: (facts) => ({
      text: `A bedroom should be the quietest thing you own: low light, no work in sight, a solid wall behind the bed. Point the headboard ${formatMansionDirection(facts, 'tianYi')} if you can.`,
      reason: describeMansion(facts, 'tianYi'),
      more: ['Lie down and look around. Whatever reminds you of a chore belongs in another room.'],
    }),
  },
  {
    type: 'study',
    pattern: matchWords('(my|the|a|our) study|study room|office|studio(?! (apartment|flat))'),
    purposePattern: matchWords('(to|for|i) (work|study)\\w*'),
    side: 'shengQi',
    writeAdvice: (facts) => ({
      text: `Arrange a study around the chair: wall behind it, door in view, and your gaze to the ${formatMansionDirection(facts, 'shengQi')}, your best direction.`,
      reason: describeMansion(facts, 'shengQi'),
      more: [adviseOnStar(facts, 4)],
    }),
  },
  {
    type: 'living_room',
    pattern: matchWords(
      '(living|sitting|front) ?(room|area|space)|family room|lounge|den|snug|parlou?r|the salon',
    ),
    side: 'yanNian',
    writeAdvice: (facts) => ({
      text: `A living room should be bright and easy to cross, with the seats facing one another. Take the one that looks ${formatMansionDirection(facts, 'yanNian')}, your direction of lasting bonds.`,
      reason: describeMansion(facts, 'yanNian'),
      more: [adviseOnStar(facts, 9)],
    }),
  },
  {
    type: 'dining_room',
    pattern: matchWords('dining|dinner|meals?|(?<!did i )eat|eating'),
    side: 'yanNian',
    writeAdvice: (facts) => ({
      text: `Keep the table clear of post and laptops, and eat facing ${formatMansionDirection(facts, 'tianYi')}, your direction of rest.`,
      reason: describeMansion(facts, 'tianYi'),
      more: [
        'Leave a full fruit bowl on the table. This is also the one room where a mirror is welcome, since it doubles the meal.',
      ],
    }),
  },
  {
    type: 'hall',
    pattern: matchWords('hall|hallway|corridor|stairs|staircase'),
    writeAdvice: () => ({
      text: 'Halls and stairs carry qi as a stream carries water, so let it slow down without being blocked: good light, a clear floor, and one picture worth pausing at.',
      reason: 'Qi is said to rush along straight lines, and to stagnate among shoes and coats.',
    }),
  },
  {
    type: 'balcony',
    pattern: matchWords('balcony|garden|patio|terrace|(back)?yard|deck|veranda'),
    writeAdvice: () => ({
      text: 'Keep the middle of an outdoor space open, with plants round the edges and nothing stored there.',
      reason:
        'Open ground before a home is its “bright hall”, where qi is said to gather before it comes in.',
    }),
  },
];

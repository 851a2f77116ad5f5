import { matchWithout, matchWords } from '../question/patterns';
import { adviseOnStar, explainTerm, formatDirections, formatMansionDirection } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { BED_CASES, DESK_CASES, DOOR_CASES } from './furniture-cases';
import { adviseHeading } from './headings';

const HOMES = 'house|home|flat|apartment|building|property|condo|unit';

export function answerBed(input: ChatInput): Answer {
  const { facts } = input;
  return {
    ...adviseHeading(input, {
      mansion: 'tianYi',
      planHeading: facts.home?.bed?.heading,
      planPrefix: 'On your plan, the head of your bed points',
      writeAdvice: (direction) =>
        `Sleep with the top of your head pointing ${direction}, your direction of rest, as long as that puts a solid wall behind the headboard.`,
      approval:
        'You can happily sleep with your head that way. Just see that the headboard meets a solid wall, out of line with the door.',
      specialCases: BED_CASES,
    }),
    more: [
      `If the room won’t allow it, any of your good directions will do: ${formatDirections(facts, 'good')}. A solid wall and a view of the door matter more than the compass.`,
      'Leave room to walk on both sides, keep the space underneath empty, and turn any mirror that shows the pillows.',
      'If you share the bed and your directions differ, give it to the poorer sleeper, and let the other have the desk. The Home planner weighs this for two.',
    ],
  };
}

export function answerDesk(input: ChatInput): Answer {
  const { facts } = input;
  return {
    ...adviseHeading(input, {
      mansion: 'shengQi',
      planHeading: facts.home?.desk?.heading,
      planPrefix: 'On your plan, your desk faces',
      writeAdvice: (direction) =>
        `Turn your desk so that you face ${direction}, your best direction, with a wall behind your chair and the door in view.`,
      approval:
        'It can stay that way, so long as you have a wall behind your chair and the door in view.',
      specialCases: DESK_CASES,
    }),
    more: [
      `If the desk can’t move, angle the chair and the screen. Any of your good directions will do: ${formatDirections(facts, 'good')}.`,
      adviseOnStar(facts, 4),
      'Keep the space straight in front of you clear. It is the desk’s “bright hall”, where new work is said to gather.',
    ],
  };
}

function answerDoor(input: ChatInput): Answer {
  const { facts } = input;
  return {
    ...adviseHeading(input, {
      mansion: 'shengQi',
      planHeading: facts.doorDirection,
      planPrefix: 'Your front door faces',
      writeAdvice: (direction) =>
        `Your ideal front door would face ${direction}, your best direction. No door rules a home out, though: keep it bright and clear, and let your bed and desk make up the difference.`,
      approval: 'A door like that suits you. Keep it well lit, and let it swing fully open.',
      specialCases: DOOR_CASES,
    }),
    more: [
      'Stand in the doorway and look in. If you see straight through to a window or the back door, put a plant or a bookcase in between.',
      `If you are choosing a home, these facings all suit you, best first: ${formatDirections(facts, 'good')}. Take the reading from inside, looking out.`,
    ],
  };
}

/** A piece that is named outranks one that is only implied, as in "I sit at my desk all night". */
export const FURNITURE_TOPICS: Topic[] = [
  {
    subject: 'your bed',
    patterns: [
      matchWords(
        'beds?|bedhead|head ?board|pillows?|mattress|a?sleep\\w*|slept|insomnia|nap|my head',
        '(at|all|every|the) night|overnight|nights rest|lie (down|awake)|(king|queen) size',
        'toss\\w* and turn\\w*|wak(e|ing) up|nightmares|dreams|i dream|groggy|divan|bunk|snooze',
        'doze|futon|bedtime|bedframe|(better|more|deeper|good) rest|rest (better|well)|(i|to) rest',
        'shut ?eye|my feet|(drift|nod|drop)\\w* off|(up|awake) (at|until|till) \\d\\w*',
        '(i|to) wake|awake|lay down|lying down|rested|i (lay|lie)$|ways? to lie|lie there|my nights|zz+s?',
        '(the|our|a) (double|queen|king)(?! hours?)|be lying|waking|kip|slumber|night ?stands?',
        'bedside|restless nights?|hit the (hay|sack)',
      ),
    ],
    exclusion: matchWithout('desk|(front|main) door', 'beds?|sleep\\w*'),
    writeAnswer: answerBed,
  },
  {
    subject: 'your desk',
    patterns: [
      matchWords(
        'desks?|work ?(station|space|table|bench|set ?up)|emails|computer|pc|gaming|on calls',
        'my chair|keyboard|(zoom|video) (calls?|meetings?)|get (things|more|anything) done',
        'productiv\\w+|procrastinat\\w+|where (should i|do i|to) sit$|laptop|monitor',
        'office chair|cubicle|wfh|(writing|study|office|drawing) (table|seat)|my table',
        'remote\\w*',
        'work\\w* (from|at) home',
        '(sit|sitting|face|facing|look(ing)?(?! for)) .*(work|study|writ|revis|exam|coding|typing)\\w*',
        '(work|business|study|revis|exam)\\w* .*(sit|seat|face|facing)|(table|sit) .*(work|office)',
      ),
    ],
    exclusion: matchWithout('entrance|(front|main) door|sofa|couch', 'desks?'),
    writeAnswer: answerDesk,
  },
  {
    subject: 'your sofa',
    patterns: [
      matchWords('sofas?|couch|settee|sectional|recliner|love ?seat|armchair|tv|telly|television'),
    ],
    writeAnswer: ({ facts }) => ({
      text: `Put the sofa’s back to a solid wall, where you can see who comes in. If there is a choice of walls, let your own seat face ${formatMansionDirection(facts, 'yanNian')}, your direction of lasting bonds.`,
      reason: explainTerm('commandingPosition'),
      more: [
        'Turn at least one chair towards the sofa rather than the screen, so that the room suggests talking.',
      ],
    }),
  },
];

export const DOOR_TOPIC: Topic = {
  subject: 'your front door',
  patterns: [
    matchWords(
      'doors?|doorway|doorstep|entrance|entry ?(way)?|porch|gate|foyer|threshold',
      '(welcome |door ?)mat|stoop|front steps?|mud ?room|vestibule|the way in(to)?',
      'when (i|you|people|guests) (walk|come|step) in',
      `(?<!at )(${HOMES}) (?!.*i face).*(fac(es?|ing)|orient\\w+)`,
      `(facing|way|direction|orientation) (should |for |of )?(my |our |a |the )?(new )?(${HOMES})`,
      `(${HOMES}) directions?`,
    ),
  ],
  writeAnswer: answerDoor,
};

import { LAYOUT_CHECK_LORE } from '@fsf/lore/home/layout-checks';
import { matchWords } from '../question/patterns';
import { explainTerm, formatMansionDirection } from '../sentences';
import type { Topic } from '../topic';

const BED = 'bed|head ?board|sleep\\w*|pillows?';
const IN_LINE =
  'opposite|in front of|fac(es?|ing)|in line|lines? up|lined up|aligned|straight|towards?|point\\w* at';

/** A question that holds one alternative of each of `wordGroups` describes the fault. */
function createFaultTopic(
  wordGroups: string[],
  { reason, remedy }: { reason: string; remedy: string },
): Topic {
  return {
    subject: 'the layout of your home',
    patterns: wordGroups.map((words) => matchWords(words)),
    writeAnswer: () => ({
      text: `Tradition advises against that, but it is no cause for worry. ${reason} ${remedy}`,
      reason: explainTerm('form'),
      more: [
        'Sketch your rooms in the Home planner, in Tools, and it will look for other faults of this kind.',
      ],
    }),
  };
}

export const LAYOUT_TOPICS: Topic[] = [
  createFaultTopic(
    [`(feet|foot|${BED}) .*(${IN_LINE}) (with |to |at )?(the |a |my )?(bedroom )?door`],
    LAYOUT_CHECK_LORE.door_onto_bed,
  ),
  createFaultTopic(
    [BED, '(under|below|beneath|against|in front of) (a |the |my )?window'],
    LAYOUT_CHECK_LORE.head_under_window,
  ),
  createFaultTopic([BED, 'bathroom', 'wall|behind|backs?'], LAYOUT_CHECK_LORE.bathroom_behind_head),
  createFaultTopic([BED, '(in|into) (a|the) corner|one side'], LAYOUT_CHECK_LORE.one_sided_bed),
  createFaultTopic(
    ['back (is )?(to|faces|facing|towards?) (the |a )?door|door (is )?behind (me|my)'],
    LAYOUT_CHECK_LORE.back_to_door,
  ),
  createFaultTopic(['front', 'back doors?', IN_LINE], LAYOUT_CHECK_LORE.straight_through),
  createFaultTopic(
    ['(front|main) door|entrance', 'bathroom', IN_LINE],
    LAYOUT_CHECK_LORE.entrance_faces_bathroom,
  ),
  createFaultTopic(['bathroom', 'middle|cent(re|er)'], LAYOUT_CHECK_LORE.central_bathroom),
  createFaultTopic(['stove|cooker|hob|kitchen', 'north ?west'], LAYOUT_CHECK_LORE.northwest_stove),
  createFaultTopic(
    ['stove|cooker|hob|kitchen (is )?in', 'middle|cent(re|er)'],
    LAYOUT_CHECK_LORE.central_stove,
  ),
  createFaultTopic(
    [
      'bed(room)? (is )?(right |directly )?(above|over|below|under) (the|a|my|our) (garage|kitchen|bathroom)',
    ],
    {
      reason: 'Engines, stoves and drains are restless neighbours for a sleeper.',
      remedy: 'Lay a thick rug, and keep the bed out of line with them.',
    },
  ),
  createFaultTopic(['doors', 'each other|one another'], {
    reason: 'Doors that face each other are said to set their rooms at odds.',
    remedy: 'Keep one of the two shut.',
  }),
  createFaultTopic(
    [
      '(front|main) door|entrance',
      'kitchen|stove|cooker',
      'opposite|see|visible|into|faces the (kitchen|stove)',
    ],
    LAYOUT_CHECK_LORE.exposed_stove,
  ),
  createFaultTopic(['missing', 'corner|sector'], LAYOUT_CHECK_LORE.missing_corner),
  createFaultTopic(
    ['beams?|slop(ed|ing) ceiling|under (a|the) shelf|(shel(f|ves)|fan) (above|over)'],
    {
      reason: 'A weight overhead is said to press on whoever rests below it.',
      remedy: 'Move your pillow or chair out from under it, or paint it to match the ceiling.',
    },
  ),
  createFaultTopic(['tv|television|screen', 'bedroom|bed'], {
    reason: 'A dark screen reflects like a mirror, and keeps a sleeping room awake.',
    remedy: 'Switch it off at the wall, and cover it at night.',
  }),
  createFaultTopic(['under (the|my|our) bed', 'stor\\w+|boxes|stuff|things|drawers'], {
    reason: 'Air and qi should be free to move all round a sleeper.',
    remedy: 'If you need the space, keep only bedding there.',
  }),
  createFaultTopic(['stairs|staircase', 'door|entrance'], {
    reason: 'Qi is said to run down the stairs and straight out of the door.',
    remedy: 'Slow it with a rug, and a plant or a lamp at the foot of the stairs.',
  }),
  createFaultTopic(['(?<!(money|jade) )tree|lamp ?post|pole|lift|elevator', 'door|entrance'], {
    reason: 'Whatever stands straight before a door is said to hinder the qi that comes to it.',
    remedy: 'Keep the doorway well lit, and the path to it clear.',
  }),
  createFaultTopic(['stove|cooker|hob|oven', 'sink', IN_LINE], {
    reason: 'The sink’s Water is said to quarrel with the stove’s Fire.',
    remedy: 'Wood makes peace between them, so lay a green mat on the floor in between.',
  }),
  createFaultTopic(['cemetery|graveyard|t junction|pylons?|motorway|(busy|main) road|railway'], {
    reason: 'A home is said to rest best when nothing stark or fast-moving is in view.',
    remedy:
      'Screen that side with a hedge, a plant or a light curtain, and keep your door well lit.',
  }),
  {
    subject: 'finding directions',
    patterns: [matchWords('hemisphere|equator|in (australia|new zealand|south africa)')],
    writeAnswer: ({ facts }) => ({
      text: `Schools differ, and I reverse nothing south of the equator. Use your compass as it reads: your best direction is ${formatMansionDirection(facts, 'shengQi')} wherever you live.`,
    }),
  },
  {
    subject: 'finding directions',
    patterns: [
      matchWords(
        'how (do|can|would) (i|you|we) (find|tell|know|measure|work out|check) .*(north|direction|which way|fac\\w+|sector)',
        'use (a|the|my) compass',
      ),
    ],
    writeAnswer: () => ({
      text: 'Hold your phone flat, away from metal, and open its compass. For a part of your home, stand in the middle and look towards it. For a door, stand inside and look out. For a bed, read the way that the top of your head points.',
      reason: explainTerm('sector'),
    }),
  },
  {
    subject: 'sha qi',
    patterns: [matchWords('poison arrows?|shar? (qi|chi)|sharp (corners?|edges?)')],
    writeAnswer: () => ({
      text: 'Sha qi, or a “poison arrow”, is qi that comes at you too fast: along a straight road or corridor, or off a sharp corner. Move your seat out of its line, or put a plant in the way.',
      reason: explainTerm('form'),
    }),
  },
  {
    subject: 'house numbers',
    patterns: [
      matchWords(
        '(house|flat|door|apartment|floor) number|(\\d+\\w\\w|fourth) floor|live at number|number .*(door|house|address)',
      ),
    ],
    writeAnswer: () => ({
      text: 'The number of a house or a floor counts for nothing in classical feng shui. Four is disliked and eight is prized only for what they sound like in Chinese. The way that the home faces matters far more.',
      reason: explainTerm('facing'),
    }),
  },
];

export const FIRST_STEPS_TOPIC: Topic = {
  subject: 'where to start',
  patterns: [
    matchWords(
      '(where|how) (do|should|would|to) (i |we )?(even )?(start|begin)|beginner',
      'new (here|to this|to feng ?shui)|first steps?|just moved|(do|fix|change) first',
      '(studio|tiny|small|new) (apartment|flat|home|house)|bedsit|live in (one room|a studio)',
    ),
  ],
  writeAnswer: ({ facts }) => ({
    text: `Three things matter most, in this order. Clear the way in at your front door. Give your bed a solid wall, with your head pointing ${formatMansionDirection(facts, 'tianYi')} if you can. Then turn your desk to face ${formatMansionDirection(facts, 'shengQi')}.`,
    reason: 'Everything comes in by the door, and the bed and desk are where you stay longest.',
    more: [
      'Sketch your rooms in the Home planner, in Tools. It finds the positions that really fit, for everyone who lives there.',
    ],
  }),
};

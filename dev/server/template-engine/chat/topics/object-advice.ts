import type { Element, Star, StarChart } from '@fsf/metaphysics';
import type { SpecialCase } from '../aspects';
import { matchWords } from '../question/patterns';

/** A kind of object that stands for one element. */
export interface ElementObject {
  subject: string;
  pattern: RegExp;
  element: Element;
  /** The annual star beside which it does most good. */
  getStar: (stars: StarChart) => Star;
  /** Leads up to the sector of that star. */
  placementPrefix: string;
  /** Follows the sentence that names the star. */
  advice: string;
  upkeep: string;
  specialCases: SpecialCase[];
}

const BEDROOM_PATTERN = matchWords('bed\\w*|sleep\\w*');

export const MIRROR_CASES: SpecialCase[] = [
  [
    BEDROOM_PATTERN,
    'A mirror can stay in a bedroom, so long as you can’t see yourself from the pillow. If you can, turn it a little, or drape a cloth over it at night.',
  ],
  [
    matchWords('door|entrance|entry\\w*|hall\\w*'),
    'By the front door, hang a mirror on a side wall. Straight opposite, it is said to send back whatever comes in.',
  ],
  [
    matchWords('dining'),
    'The dining room is the best place of all for a mirror. Hang it where it shows the table, and it doubles the meal.',
  ],
];

export const ELEMENT_OBJECTS: ElementObject[] = [
  {
    subject: 'plants',
    pattern: matchWords(
      '(house)?plants?|bamboo|flowers?(?! (shop|for love|for romance))|cact\\w+|succulents?|orchids?|(money|jade) tree|greenery',
    ),
    element: 'wood',
    getStar: () => 9,
    placementPrefix: 'The place for your healthiest plant is',
    advice: 'A plant’s Wood feeds that star’s Fire.',
    upkeep: 'A dying plant does less good than an empty shelf, so be unsentimental.',
    specialCases: [
      [
        matchWords('cact\\w+|spik\\w+|thorn\\w*'),
        'Tradition prefers round leaves to spines wherever people sit or sleep. A cactus that you are fond of can live on a windowsill, facing out.',
      ],
      [
        matchWords('fake|artificial|plastic|silk|dried|dead|died|dying'),
        'Only a living plant counts fully as Wood. A well-dusted artificial one does no harm, and a dead or dried one is best thanked and thrown out.',
      ],
      [
        BEDROOM_PATTERN,
        'One or two small plants are fine in a bedroom. Growing things are lively company, so stand them away from the pillow.',
      ],
      [
        matchWords('bathroom'),
        'A bathroom is a fine place for a plant that likes steam. Its Wood drinks up the room’s surplus Water.',
      ],
      [
        matchWords('(whats?|which|best|lucky) (\\w+ ){0,2}plants?'),
        'Custom favours a healthy plant with round leaves, such as a jade plant. For wealth, stand it in the south-east of your home.',
      ],
    ],
  },
  {
    subject: 'water features',
    pattern: matchWords('aquariums?|fish ?(tank|bowl)?|goldfish|fountains?|water features?|pond'),
    element: 'water',
    // The center belongs to Earth, so tradition keeps water out of it whatever its star.
    getStar: (stars) => (stars.C === 1 ? 4 : 1),
    placementPrefix: 'Water stands for wealth, and its best side is',
    advice: 'Just keep it out of any bedroom.',
    upkeep: 'Keep the water clean and the pump quiet. Stale water is worse than none.',
    specialCases: [
      [
        BEDROOM_PATTERN,
        'Tradition keeps moving water out of a bedroom, where its sound and stir work against sleep. A living room or a hall suits it better.',
      ],
    ],
  },
  {
    subject: 'lamps and candles',
    pattern: matchWords('candles?|lamps?|lanterns?|dark corners?'),
    element: 'fire',
    getStar: () => 9,
    placementPrefix: 'A lamp or a candle helps any dark corner, and most of all',
    advice: 'Light strengthens that star’s Fire.',
    upkeep: 'A warm bulb is as much Fire as a flame is, and can be left on its own.',
    specialCases: [
      [
        BEDROOM_PATTERN,
        'A bedroom likes low, warm light, best of all from a matching pair of lamps. Put any flame out before you lie down.',
      ],
    ],
  },
  {
    subject: 'wind chimes',
    pattern: matchWords('(wind ?)?chimes?|bells?|(?<!(chinese|lucky) )coins|salt water cure'),
    element: 'metal',
    getStar: () => 5,
    placementPrefix: 'The place for something metal is',
    advice: 'Metal calms that star.',
    upkeep: 'A heavy pan or a dish of coins serves as well as anything bought.',
    specialCases: [],
  },
];

import { ELEMENT_NAMES, formatList, formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { getItemAt } from '@fsf/metaphysics';
import { COLOR_TOPIC } from './color-topic';
import { describeStarPosition, formatSectorAndRoom } from './sentences';
import { matchWords, type Topic } from './topic';

export const OBJECT_TOPICS: Topic[] = [
  {
    subject: 'mirrors',
    patterns: [matchWords('mirrors?')],
    writeAnswer: () => ({
      text: 'Hang a mirror where it shows something that you would like twice: a window, a plant, the dining table. Keep it from facing the bed or the front door.',
      reason:
        'A mirror keeps a room awake, which is no help to a sleeper. Opposite the entrance, it is said to send back whatever comes in.',
      more: ['If it is fixed to a wardrobe, a cloth over it at night is remedy enough.'],
    }),
  },
  {
    subject: 'plants',
    patterns: [
      matchWords(
        '(house)?plants?|bamboo|flowers?|cact\\w+|succulents?|orchids?|(money|jade) tree|greenery',
      ),
    ],
    writeAnswer: ({ facts }) => ({
      text: `${describeStarPosition(facts, 9)} Give that spot your healthiest plant, and prefer round leaves to spines.`,
      reason: 'Plants are Wood, and Wood feeds the Fire of star 9.',
      more: [
        `${describeStarPosition(facts, 4)} A few green stems in water suit it.`,
        'A dying plant does less good than an empty shelf, so be unsentimental.',
      ],
    }),
  },
  {
    subject: 'water features',
    patterns: [
      matchWords('aquariums?|fish ?(tank|bowl)?|goldfish|fountains?|water features?|pond'),
    ],
    writeAnswer({ facts }) {
      // The center belongs to Earth, so tradition keeps water out of it whatever its star.
      const star = facts.year.stars.C === 1 ? 4 : 1;
      return {
        text: `${describeStarPosition(facts, star)} That is the natural side for water, though never in a bedroom. Keep it clean and quiet.`,
        reason: `Water strengthens star ${star}. ${STAR_LORE[star].meaning}`,
        more: [`${describeStarPosition(facts, 9)} ${STAR_LORE[9].cure}`],
      };
    },
  },
  {
    subject: 'lamps and candles',
    patterns: [matchWords('candles?|lamps?|lanterns?')],
    writeAnswer: ({ facts }) => ({
      text: `${describeStarPosition(facts, 9)} That is where a lamp or a candle does most good.`,
      reason: 'Light is Fire, and so is star 9.',
      more: [
        `${describeStarPosition(facts, 5)} Keep flames away from it, since Fire feeds its Earth.`,
      ],
    }),
  },
  {
    subject: 'wind chimes',
    patterns: [matchWords('(wind ?)?chimes?|bells?|salt water cure')],
    writeAnswer: ({ facts }) => ({
      text: `${describeStarPosition(facts, 5)} Metal is most useful there, and a heavy pan or a dish of coins serves as well as anything bought.`,
      reason: 'Star 5 belongs to Earth, and Earth spends itself in making Metal.',
      more: [`${describeStarPosition(facts, 2)} ${STAR_LORE[2].cure}`],
    }),
  },
  {
    subject: 'lucky items',
    patterns: [
      matchWords(
        '(lucky|luck) (items?|objects?|things?|charms?)|charms?|talismans?|amulets?|carry|in my (pocket|bag)',
      ),
    ],
    writeAnswer: ({ facts }) => ({
      text: `Your lucky items today are these: ${formatList(facts.luckyItems).toLowerCase()}. Use what you already have.`,
      reason: `The first two belong to ${ELEMENT_NAMES[facts.day.aura.element]}, the element of your aura today. The third is ${ELEMENT_NAMES[facts.elementBalance.weakest]}, your weakest.`,
    }),
  },
  COLOR_TOPIC,
  {
    subject: 'clutter',
    patterns: [matchWords('(de)?clutter\\w*|mess|messy|tidy\\w*|junk|clean\\w*')],
    writeAnswer({ facts }) {
      const { sector, star } = getItemAt(facts.year.luckiestSectors, 0);
      return {
        text: `Start with the floor just inside the front door. Then do your luckiest sector this year, which is ${formatSectorAndRoom(facts, sector)}. One bag a day is plenty.`,
        reason: `The ${formatSector(sector)} holds star ${star}, and a good star does little under a pile of boxes.`,
        more: [
          'Next, clear what is under the bed, and then whatever stops a door from opening fully.',
        ],
      };
    },
  },
];

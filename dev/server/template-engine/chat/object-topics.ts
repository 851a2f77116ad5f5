import { explainAura } from '@fsf/lore/day-reasons';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { GLOSSARY } from '@fsf/lore/glossary';
import { ELEMENT_NAMES, formatList, formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { ELEMENT_COLORS, getItemAt, getRelatedElement, type Element } from '@fsf/metaphysics';
import { describeStarPosition, formatSectorAndRoom } from './sentences';
import { AVOIDANCE_PATTERN, matchWords, type Answer, type ChatInput, type Topic } from './topic';

const COLOR_PATTERN = matchWords(
  'colou?r\\w*|shades?|hues?|palette|tones?|paint\\w*|repaint\\w*|wallpaper|wear\\w*|outfit|dress|shirt|clothes|clothing|aura|(which|what|a) (top|tie|suit)|jacket|jumper|sweater|scarf|blouse|lipstick|nail (polish|varnish)|dressed',
  'red|green|blue|yellow|white|black|purple|pink|grey|orange',
);

function formatColors(element: Element): string {
  return formatList(
    ELEMENT_LORE[element].colors.map(({ name }) => name),
    'or',
  );
}

function answerColor({ question, facts }: ChatInput): Answer {
  const { chart, day, elementBalance } = facts;
  const own = ELEMENT_NAMES[chart.yearElement];
  const weakest = ELEMENT_NAMES[elementBalance.weakest];
  const controller = getRelatedElement(chart.yearElement, 'controlledBy');
  const toWear = {
    text: `Your aura today is ${day.aura.color}, so wear ${formatColors(day.aura.element)}. A scarf or a pair of socks is enough.`,
    reason: explainAura(day.aura)
      .points.map(({ text }) => text)
      .join(' '),
  };
  const toLiveWith = {
    text: `For a colour to live with, try ${formatColors(elementBalance.weakest)}. They stand for ${weakest}, your weakest element. Keep the shade soft wherever you sleep.`,
    reason: `${weakest} brings ${ELEMENT_LORE[elementBalance.weakest].quality}, and neither your birth year nor your season supplies any. A room can lend what a chart lacks.`,
  };
  const toLimit = {
    text: `No colour is forbidden, but go lightly with ${ELEMENT_COLORS[controller]} on days that matter. It stands for ${ELEMENT_NAMES[controller]}, which restrains your ${own}.`,
    reason: GLOSSARY.controllingCycle.text,
  };
  const isForHome = matchWords(
    '\\w*paint\\w*|walls?|wallpaper|\\w*room|kitchen|office|lounge|door|home|house|flat|\\w*decor\\w*|hall\\w*|study|apartment|interior|cushions|carpet|tiles|furni\\w+|duvet|curtains|sheets|bedding|rug|sofa|car',
  ).test(question);
  const preferred = isForHome ? toLiveWith : toWear;
  const answer = AVOIDANCE_PATTERN.test(question) ? toLimit : preferred;
  const others = [toWear, toLiveWith, toLimit].filter((other) => other !== answer);
  return { ...answer, more: others.map(({ text }) => text) };
}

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
    writeAnswer: ({ facts }) => ({
      text: `${describeStarPosition(facts, 1)} That is the natural side for water, though never in a bedroom. Keep it clean and quiet.`,
      reason: `Star 1 is Water itself, so water keeps it company. ${STAR_LORE[1].meaning}`,
      more: [`${describeStarPosition(facts, 9)} ${STAR_LORE[9].cure}`],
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
  { subject: 'colours', patterns: [COLOR_PATTERN], writeAnswer: answerColor },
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

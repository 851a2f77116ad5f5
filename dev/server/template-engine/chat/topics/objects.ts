import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import {
  getAnnualStarSector,
  getElementRelation,
  getItemAt,
  rateStar,
  STAR_ELEMENTS,
  type Direction,
  type Element,
  type Star,
} from '@fsf/metaphysics';
import { findSpecialCase } from '../aspects';
import { findNamedDirections } from '../question/named-values';
import { matchWords } from '../question/patterns';
import {
  describeStarPosition,
  explainTerm,
  formatColors,
  formatSectorAndRoom,
  joinSentences,
} from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { ELEMENT_OBJECTS, MIRROR_CASES, type ElementObject } from './object-advice';

/** A lucky star should be strengthened, and any other drained. */
function judgeElementAtStar(element: Element, star: Star): string {
  const name = ELEMENT_NAMES[element];
  const relation = getElementRelation(element, STAR_ELEMENTS[star]);
  const isLucky = rateStar(star) === 'good';
  if (relation === 'same' || relation === 'generates')
    return `${name} strengthens that star, so ${isLucky ? 'it is a good place' : 'choose another side'}.`;
  if (relation === 'generatedBy')
    return `${name} drains that star, so ${isLucky ? 'keep it small' : 'it is a good place'}.`;
  return relation === 'controls'
    ? `${name} fights that star, so choose another side.`
    : `${name} neither helps nor harms that star.`;
}

function judgeDirection(facts: SeekerFacts, element: Element, direction: Direction): string {
  const star = facts.year.stars[direction];
  return `${describeStarPosition(facts, star)} ${judgeElementAtStar(element, star)}`;
}

function answerObject({ question, facts }: ChatInput, object: ElementObject): Answer {
  const star = object.getStar(facts.year.stars);
  const sector = formatSector(getAnnualStarSector(facts.year.chineseYear, star));
  const placement = `${object.placementPrefix} the ${sector}. ${describeStarPosition(facts, star)} ${object.advice}`;
  const reason = `Such things count as ${ELEMENT_NAMES[object.element]}, and each star has an element too. ${explainTerm('generatingCycle')}`;
  const [direction] = findNamedDirections(question);
  const verdict = joinSentences(
    findSpecialCase(question, object.specialCases),
    direction && judgeDirection(facts, object.element, direction),
  );
  return verdict
    ? { text: verdict, reason, more: [placement, object.upkeep] }
    : { text: placement, reason, more: [object.upkeep] };
}

function formatLuckiestSector(facts: SeekerFacts): string {
  return formatSectorAndRoom(facts, getItemAt(facts.year.luckiestSectors, 0).sector);
}

export const OBJECT_TOPICS: Topic[] = [
  {
    subject: 'mirrors',
    patterns: [matchWords('mirrors?')],
    writeAnswer: ({ question }) => ({
      text:
        findSpecialCase(question, MIRROR_CASES) ??
        'Hang a mirror where it shows something that you would like twice: a window, a plant, the dining table. Keep it from facing the bed or the front door.',
      reason:
        'A mirror doubles what it shows and keeps a room awake, which is no help to a sleeper. Opposite the entrance, it is said to send back whatever comes in.',
      more: ['Hang it high enough to show the whole head of the tallest person at home.'],
    }),
  },
  ...ELEMENT_OBJECTS.map((object): Topic => ({
    subject: object.subject,
    patterns: [object.pattern],
    writeAnswer: (input) => answerObject(input, object),
  })),
  {
    subject: 'ornaments',
    patterns: [
      matchWords(
        'statues?|figurines?|ornaments?|buddha|pi ?(xiu|yao)|(lucky|money|waving) cat|frogs?|toads?|ducks|(chinese|lucky) coins|elephants?|tortoises?|turtles?',
      ),
    ],
    writeAnswer: ({ facts }) => ({
      text: `No ornament brings luck by itself, so buy none for that. If you have one that you love, stand it above waist height in your luckiest sector, which is ${formatLuckiestSector(facts)}.`,
      reason:
        'Classical feng shui works with place, direction and time. Lucky figures are folk custom.',
    }),
  },
  {
    subject: 'pictures',
    patterns: [
      matchWords('photos|photographs?|pictures?|paintings|a painting|art(work)?|posters?'),
    ],
    writeAnswer: ({ facts }) => ({
      text: `Hang what you would be glad to walk into. Family photographs belong in ${formatSectorAndRoom(facts, 'E')}. Elsewhere, a picture with ${formatColors(facts.elementBalance.weakest)} in it adds ${ELEMENT_NAMES[facts.elementBalance.weakest]}, your weakest element.`,
      reason:
        'The bagua gives the east to family, and a colour can lend an element that a chart lacks.',
    }),
  },
];

export const CLUTTER_TOPIC: Topic = {
  subject: 'clutter',
  patterns: [matchWords('(de)?clutter\\w*|mess|messy|tidy\\w*|junk|clean\\w*(?! (it|them))')],
  writeAnswer: ({ facts }) => ({
    text: `Start with the floor just inside the front door. Then do your luckiest sector, which is ${formatLuckiestSector(facts)}. One bag a day is plenty.`,
    reason: 'Everything comes in by the door, and a good star does little under a pile of boxes.',
    more: ['Next, clear what is under the bed, and then whatever stops a door from opening fully.'],
  }),
};

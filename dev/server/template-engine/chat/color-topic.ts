import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { explainAura } from '@fsf/lore/day-reasons';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { GLOSSARY } from '@fsf/lore/glossary';
import { capitalize, ELEMENT_NAMES, formatList, formatSector } from '@fsf/lore/names';
import {
  ELEMENT_COLORS,
  ELEMENTS,
  getElementRelation,
  getRelatedElement,
  SECTOR_ELEMENTS,
  type Element,
  type ElementRelation,
} from '@fsf/metaphysics';
import { getAskedDay } from './day-topics';
import { findNamedDirection, joinSentences } from './sentences';
import { AVOIDANCE_PATTERN, matchWords, type Answer, type ChatInput, type Topic } from './topic';

const COLOR_WORDS: Record<Element, string> = {
  wood: 'green|teal|sage|olive|mint|turquoise|lime',
  fire: 'red|pink|purple|orange|coral|burgundy|plum|maroon|crimson|scarlet|violet|lilac|lavender|magenta',
  earth: 'yellow|ochre|beige|brown|terracotta|tan|taupe|mustard|khaki',
  metal: 'white|gr[ae]y|silver|gold|cream|ivory',
  water: 'blue|navy|black|indigo|charcoal',
};

const LASTING_THING_PATTERN = matchWords(
  '\\w*paint\\w*|walls?|wallpaper|\\w*room|kitchen|office|lounge|home|house|flat|\\w*decor\\w*|hall\\w*|study|apartment|interior|cushions|carpet|tiles|furni\\w+|duvet|curtains|drapes|comforter|couch|cabinets|sheets|bedding|rug|sofa|car',
);

function formatColors(element: Element): string {
  return formatList(
    ELEMENT_LORE[element].colors.map(({ name }) => name),
    'or',
  );
}

/** The Five Elements tool recommends every missing element, so that outranks its relation. */
function describeElementEffect({ chart, elementBalance }: SeekerFacts, element: Element): string {
  const own = ELEMENT_NAMES[chart.yearElement];
  const relation = getElementRelation(element, chart.yearElement);
  if (elementBalance.missing.includes(element)) {
    return relation === 'controls'
      ? `which restrains your ${own} but is missing from your chart, so use it in touches`
      : 'which is missing from your chart, so it suits you well';
  }
  const verdicts: Record<ElementRelation, string> = {
    same: 'your own element, so it is always safe',
    generates: `which feeds your ${own}, so it suits you well`,
    generatedBy: `which draws on your ${own}, so a little is enough`,
    controls: `which restrains your ${own}, so use it in touches`,
    controlledBy: `which your ${own} has in hand, so it does you no harm`,
  };
  return verdicts[relation];
}

function describeColor(facts: SeekerFacts, color: string, element: Element): string {
  return `${capitalize(color)} stands for ${ELEMENT_NAMES[element]}, ${describeElementEffect(facts, element)}.`;
}

function answerDoorColor({ question, facts }: ChatInput): Answer {
  const direction = findNamedDirection(question) ?? facts.doorDirection;
  const reason = 'Each direction has an element, and a door is painted to agree with it.';
  if (!direction) {
    return {
      text: 'A front door takes the colour of the way that it looks out: blue or black for north, green for east and south-east, red for south, white for west and north-west, and yellow for the other two.',
      reason,
    };
  }
  const element = SECTOR_ELEMENTS[direction];
  return {
    text: `A door that looks ${formatSector(direction)} belongs to ${ELEMENT_NAMES[element]}, so paint it ${formatColors(element)}.`,
    reason,
  };
}

function answerWalletColor({ chart: { yearElement } }: SeekerFacts): Answer {
  const element = getRelatedElement(yearElement, 'controls');
  return {
    text: `For your ${ELEMENT_NAMES[yearElement]}, the element of wealth is ${ELEMENT_NAMES[element]}, so custom would choose a wallet in ${formatColors(element)}. Keep it free of old receipts.`,
    reason:
      'Tradition calls the element that yours controls your wealth, since it is what you can put to work.',
  };
}

function answerColor(input: ChatInput): Answer {
  const { question, facts } = input;
  if (matchWords('door').test(question)) return answerDoorColor(input);
  if (matchWords('wallet|purse|(for|brings?|attracts?) (money|wealth|prosperity)').test(question))
    return answerWalletColor(facts);

  const {
    chart,
    elementBalance: { weakest },
  } = facts;
  const { day, dayName } = getAskedDay(input);
  const controller = getRelatedElement(chart.yearElement, 'controlledBy');
  const toWear = {
    text: `Your aura ${day.date === facts.day.date ? 'today' : `on ${dayName}`} is ${day.aura.color}, so wear ${formatColors(day.aura.element)}. A scarf or a pair of socks is enough.`,
    reason: explainAura(day.aura)
      .points.map(({ text }) => text)
      .join(' '),
  };
  const toLiveWith = {
    text: `For a colour to live with, try ${formatColors(weakest)}. They stand for ${ELEMENT_NAMES[weakest]}, your weakest element. The larger the surface, the softer the shade.`,
    reason: `${ELEMENT_NAMES[weakest]} brings ${ELEMENT_LORE[weakest].quality}, and neither your birth year nor your season supplies any. A room can lend what a chart lacks.`,
  };
  const toLimit = {
    text: `No colour is forbidden. ${describeColor(facts, ELEMENT_COLORS[controller], controller)}`,
    reason: GLOSSARY.controllingCycle.text,
  };
  const verdicts = ELEMENTS.flatMap((element) => {
    const color = matchWords(COLOR_WORDS[element]).exec(question)?.[0];
    return color ? describeColor(facts, color, element) : [];
  });
  if (/^why .*aura/.test(question)) return { text: toWear.reason, reason: GLOSSARY.aura.text };
  const isLasting = LASTING_THING_PATTERN.test(question);
  if (verdicts.length > 0) {
    const best = `Best of all would be ${formatColors(weakest)}, for ${ELEMENT_NAMES[weakest]}, your weakest element.`;
    return {
      text: joinSentences(
        ...verdicts,
        isLasting ? best : matchWords('wear\\w*|today').test(question) && toWear.text,
      ),
      reason: GLOSSARY.fiveElements.text,
    };
  }
  const preferred = isLasting ? toLiveWith : toWear;
  const answer = AVOIDANCE_PATTERN.test(question) ? toLimit : preferred;
  const others = [toWear, toLiveWith, toLimit].filter((other) => other !== answer);
  return { ...answer, more: others.map(({ text }) => text) };
}

export const COLOR_TOPIC: Topic = {
  subject: 'colours',
  patterns: [
    matchWords(
      'colou?r\\w*|shades?|hues?|palette|tones?|paint\\w*|repaint\\w*|wallpaper|wear\\w*|outfit|dress|shirt|clothes|clothing|aura|(which|what|a) (top|tie|suit)|jacket|jumper|sweater|scarf|blouse|lipstick|nail (polish|varnish)|dressed|curtains|drapes|sheets|bedding|attire|hoodie|trousers|pants|skirt',
      ...Object.values(COLOR_WORDS),
    ),
  ],
  writeAnswer: answerColor,
};

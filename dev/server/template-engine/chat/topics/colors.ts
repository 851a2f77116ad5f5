import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { explainAura } from '@fsf/lore/day-reasons';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { capitalize, ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import {
  ELEMENT_COLORS,
  ELEMENTS,
  getElementRelation,
  getRelatedElement,
  SECTOR_ELEMENTS,
  type Aura,
  type Element,
  type ElementRelation,
} from '@fsf/metaphysics';
import { formatAskedDay, getAskedDay } from '../asked-period';
import { findNamedDirections } from '../question/named-values';
import { AVOIDANCE_PATTERN, matchWords } from '../question/patterns';
import { explainTerm, formatColors, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

const COLOR_WORDS: Record<Element, string> = {
  wood: 'green|teal|sage|olive|mint|turquoise|lime',
  fire: 'red|pink|purple|orange|coral|burgundy|plum|maroon|crimson|scarlet|violet|lilac|lavender|magenta',
  earth: 'yellow|ochre|beige|brown|terracotta|tan|taupe|mustard|khaki',
  metal: 'white|gr[ae]y|silver|gold|cream|ivory',
  water: 'blue|navy|black|indigo|charcoal',
};

const LASTING_THING_PATTERN = matchWords(
  '\\w*paint\\w*|walls?|wallpaper|\\w*room|kitchen|office|lounge|home|house|flat',
  '\\w*decor\\w*|hall\\w*|study|apartment|interior|cushions|carpet|tiles|furni\\w+|duvet',
  'curtains|drapes|comforter|couch|cabinets|sheets|bedding|rug|sofa|car',
);

const COLOR_PATTERN = matchWords(
  'colou?r\\w*|shades?|hues?|palette|tones?|aura|(re)?paint\\w*|wallpaper',
  'curtains|drapes|sheets|bedding|wear\\w*|outfit|attire|clothes|clothing|dress(ed)?',
  '(which|what|a) (top|tie|suit)|shirt|blouse|jacket|jumper|sweater|hoodie|scarf',
  'trousers|pants|skirt|lipstick|nail (polish|varnish)',
  ...Object.values(COLOR_WORDS),
);

/** The Five Elements tool recommends every missing element, so that outranks its relation. */
export function describeElementEffect(
  { chart, elementBalance }: SeekerFacts,
  element: Element,
): string {
  const own = ELEMENT_NAMES[chart.yearElement];
  const relation = getElementRelation(element, chart.yearElement);
  if (elementBalance.missing.includes(element)) {
    return relation === 'controls'
      ? `which restrains your ${own} but is missing from your chart, so use it in touches`
      : 'which is missing from your chart, so it suits you well';
  }
  const verdicts: Record<ElementRelation, string> = {
    same: 'your own element, so it always suits you',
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
  const direction = findNamedDirections(question)[0] ?? facts.doorDirection;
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

function answerWalletColor({ facts }: ChatInput): Answer {
  const { yearElement } = facts.chart;
  const element = getRelatedElement(yearElement, 'controls');
  return {
    text: `For your ${ELEMENT_NAMES[yearElement]}, the element of wealth is ${ELEMENT_NAMES[element]}, so custom would choose a wallet in ${formatColors(element)}. Keep it free of old receipts.`,
    reason:
      'Tradition calls the element that yours controls your wealth, since it is what you can put to work.',
  };
}

function describeAuraReason(aura: Aura): string {
  return joinSentences(...explainAura(aura).points.map(({ text }) => text));
}

export function answerColorToWear(input: ChatInput): Answer {
  const { date, aura } = getAskedDay(input);
  const dayName = date === input.facts.day.date ? 'today' : `on ${formatAskedDay(input)}`;
  return {
    text: `Your aura ${dayName} is ${aura.color}, so wear ${formatColors(aura.element)}. A scarf or a pair of socks is enough.`,
    reason: describeAuraReason(aura),
  };
}

function answerColorToLiveWith({ facts }: ChatInput): Answer {
  const { weakest } = facts.elementBalance;
  return {
    text: `For a colour to live with, try ${formatColors(weakest)}. They stand for ${ELEMENT_NAMES[weakest]}, your weakest element. The larger the surface, the softer the shade.`,
    reason: `${ELEMENT_NAMES[weakest]} brings ${ELEMENT_LORE[weakest].quality}, and neither your birth year nor your season supplies any. A room can lend what a chart lacks.`,
  };
}

function answerColorToLimit({ facts }: ChatInput): Answer {
  const controller = getRelatedElement(facts.chart.yearElement, 'controlledBy');
  return {
    text: `No colour is forbidden. ${describeColor(facts, ELEMENT_COLORS[controller], controller)}`,
    reason: explainTerm('controllingCycle'),
  };
}

function answerDislikedColor({ question, facts }: ChatInput): Answer {
  const { chart, elementBalance } = facts;
  const element =
    elementBalance.missing.find((missing) => !matchWords(COLOR_WORDS[missing]).test(question)) ??
    chart.yearElement;
  return {
    text: `Then leave it out: no colour is required. ${describeColor(facts, ELEMENT_COLORS[element], element)}`,
    reason: explainTerm('fiveElements'),
  };
}

function describeNamedColors({ question, facts }: ChatInput): string[] {
  return ELEMENTS.flatMap((element) => {
    const color = matchWords(COLOR_WORDS[element]).exec(question)?.[0];
    return color ? describeColor(facts, color, element) : [];
  });
}

function answerColor(input: ChatInput): Answer {
  const { question } = input;
  const toWear = answerColorToWear(input);
  const toLiveWith = answerColorToLiveWith(input);
  const toLimit = answerColorToLimit(input);
  const recommendation = LASTING_THING_PATTERN.test(question) ? toLiveWith : toWear;
  const verdicts = describeNamedColors(input);
  if (verdicts.length > 0) {
    const isForToday = matchWords('wear\\w*|today').test(question);
    const needsRecommendation = isForToday || recommendation === toLiveWith;
    return {
      text: joinSentences(...verdicts, needsRecommendation && recommendation.text),
      reason: explainTerm('fiveElements'),
      more: [toWear.text, toLiveWith.text],
    };
  }
  const answer = AVOIDANCE_PATTERN.test(question) ? toLimit : recommendation;
  const others = [toWear, toLiveWith, toLimit].filter((other) => other !== answer);
  return { ...answer, more: others.map(({ text }) => text) };
}

function answerAuraReason(input: ChatInput): Answer {
  return { text: describeAuraReason(getAskedDay(input).aura), reason: explainTerm('aura') };
}

function createColorTopic(words: string, writeAnswer: Topic['writeAnswer']): Topic {
  return { subject: 'colours', patterns: [COLOR_PATTERN, matchWords(words)], writeAnswer };
}

export const COLOR_TOPICS: Topic[] = [
  createColorTopic('door', answerDoorColor),
  createColorTopic(
    'wallet|purse|(for|brings?|attracts?) (money|wealth|prosperity)',
    answerWalletColor,
  ),
  createColorTopic('^why .*aura', answerAuraReason),
  createColorTopic('hate|dont (like|have|own)', answerDislikedColor),
  { subject: 'colours', patterns: [COLOR_PATTERN], writeAnswer: answerColor },
];

import { explainAura } from '@fsf/lore/day-reasons';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { splitSentences } from '@fsf/lore/mentions';
import { ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import {
  ELEMENT_COLORS,
  ELEMENTS,
  getRelatedElement,
  SECTOR_ELEMENTS,
  type Aura,
  type Element,
} from '@fsf/metaphysics';
import { formatAskedDay, getAskedDay } from '../asked-period';
import { ASPECT_PATTERNS, selectAspect } from '../aspects';
import { findNamedDirections } from '../question/named-values';
import { DAY_PATTERN, matchAny, matchWords } from '../question/patterns';
import { explainTerm, formatColors, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { describeColor, findAskedElement } from './element-effect';
import {
  answerCareerColor,
  answerDoorColor,
  answerLoveColor,
  answerWalletColor,
} from './purpose-colors';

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
  'curtains|drapes|comforter|couch|cabinets|sheets|bedding|rug|sofa|car|sleep\\w*|nursery|balanc\\w+|weakest|missing|buy\\w*',
);

const WEARING_PATTERN = matchAny(DAY_PATTERN, matchWords('wear\\w*|aura'));

const COLOR_PATTERN = matchWords(
  'colou?r\\w*|shades?|hues?|palette|tones?|aura|(re)?paint\\w*|wallpaper',
  'curtains|drapes|sheets|bedding|wear\\w*|outfit|attire|clothes|clothing|dress(ed)?',
  '(which|what|a) (top|tie|suit)|shirt|blouse|jacket|jumper|sweater|hoodie|scarf',
  'trousers|pants|skirt|lipstick|nail (polish|varnish)',
  ...Object.values(COLOR_WORDS),
);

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

function answerOwnColors({ facts: { chart } }: ChatInput): Answer {
  const feeder = getRelatedElement(chart.yearElement, 'generatedBy');
  return {
    text: `On any day you can choose ${formatColors(chart.yearElement)}, for your own ${ELEMENT_NAMES[chart.yearElement]}, and ${formatColors(feeder)}, for the ${ELEMENT_NAMES[feeder]} that feeds it.`,
    reason: explainTerm('generatingCycle'),
  };
}

function answerPillarColors({ facts: { fourPillars } }: ChatInput): Answer {
  const advice = fourPillars.helpfulElements.map(
    (element) =>
      `${ELEMENT_NAMES[element]} helps your Four Pillars, so try ${formatColors(element)}.`,
  );
  return {
    text:
      joinSentences(...advice) ||
      'Add your hour of birth in Settings to learn which colours help your Four Pillars.',
    reason: explainTerm('helpfulElements'),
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

/** Judges the colors, or the element, that the question names. */
function judgeNamedColors(input: ChatInput): string | undefined {
  const verdicts = describeNamedColors(input);
  if (verdicts.length > 0) return joinSentences(...verdicts);
  const element = findAskedElement(input);
  if (!element) return undefined;
  const [direction] = findNamedDirections(input.request);
  return direction && SECTOR_ELEMENTS[direction] === element
    ? `The ${formatSector(direction)} belongs to ${ELEMENT_NAMES[element]}, so it takes ${formatColors(element)}.`
    : describeColor(input.facts, formatColors(element), element);
}

function answerColor(input: ChatInput): Answer {
  const toWear = answerColorToWear(input);
  const ownColors = answerOwnColors(input);
  const recommendation = selectAspect(input, toWear, [
    [WEARING_PATTERN, toWear],
    [LASTING_THING_PATTERN, answerColorToLiveWith(input)],
    [ASPECT_PATTERNS.fourPillars, answerPillarColors(input)],
    [ASPECT_PATTERNS.chart, ownColors],
    [
      matchWords('luck\\w*|best|my colou?rs?|suits?'),
      { ...toWear, text: `${toWear.text} ${ownColors.text}` },
    ],
  ]);
  const verdict = judgeNamedColors(input);
  if (!verdict) return recommendation;
  return {
    opening: ASPECT_PATTERNS.avoidance.test(input.request) ? 'No colour is forbidden.' : undefined,
    text: joinSentences(verdict, splitSentences(recommendation.text)[0]),
    reason: explainTerm('fiveElements'),
    related: recommendation.related,
  };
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
  createColorTopic('(for|brings?|attracts?) (love|romance)', answerLoveColor),
  createColorTopic(
    '(for|brings?|helps?|boosts?) (my )?(career|success|promotion|business)',
    answerCareerColor,
  ),
  createColorTopic('^why .*(aura|today)', answerAuraReason),
  createColorTopic('hate|dont (like|have|own)', answerDislikedColor),
  { subject: 'colours', patterns: [COLOR_PATTERN], writeAnswer: answerColor },
];

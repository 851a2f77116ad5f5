import { describeCardElement } from '@fsf/lore/hexagram-chart';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { formatTrigrams, getHexagram, type Hexagram } from '@fsf/lore/hexagrams';
import { getSpread } from '@fsf/lore/spreads';
import { getQuestionTheme } from '../../question-theme';
import { COUNSEL_VERBS } from '../../spread/card-groups';
import { ASPECT_PATTERNS, findSpecialCase, type SpecialCase } from '../aspects';
import { findNamedCard } from '../question/card-names';
import { matchWords } from '../question/patterns';
import { explainTerm } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

const FOLLOW_UP_THEMES = ['general', 'love', 'career', 'wealth', 'home'] as const;

/** Openings for questions about the deck, and not about one card. */
const DECK_CASES: SpecialCase[] = [
  [
    matchWords('(changing|moving) lines?|upside down'),
    'In a coin reading, a changing line turns one hexagram into another. This deck has none: each card is read whole, and one way up.',
  ],
  [
    matchWords(
      'how (do|does) .*work|how many|what are the (\\w+ )?cards|what(s| is) the oracle$|how .*(chosen|picked)',
    ),
    'The deck has 64 cards, one for each hexagram of the I Ching. You turn one each day, or lay a spread for a question.',
  ],
  [
    matchWords('(?<!(did i|my|todays) )(draw|pull|pick|cast)|another|again|(a|one) (card|reading)'),
    'The cards are yours to draw, in the Oracle tab: one each day, or a spread for a question.',
  ],
  [
    matchWords(
      '(card|hexagram) (number )?(\\d+|called|named)|the (?!daily|oracle)\\w+ (card|hexagram)',
    ),
    'I don’t know that card. Give me its number, from 1 to 64, and I will read it.',
  ],
];

function interpretCard(
  { question, request, facts }: ChatInput,
  card: Hexagram,
  prefix: string,
): Answer {
  const texts = getHexagramText(card.number);
  const figure = `Its figure is ${formatTrigrams(card)}. ${texts.image}`;
  const theme = [request, question].map(getQuestionTheme).find((found) => found !== 'general');
  const meaning = texts[theme ?? 'general'];
  const detail = findSpecialCase(request, [
    [matchWords('trigrams?|figure|image'), figure],
    [ASPECT_PATTERNS.chart, describeCardElement(card, facts.chart)],
    [matchWords('(i|to) do'), `${meaning} ${texts.action}`],
    [
      matchWords('good|bad|worr\\w+|(un)?lucky'),
      `No card is good or bad; this one asks you to ${COUNSEL_VERBS[card.counsel]}. ${meaning}`,
    ],
  ]);
  return {
    text: `${prefix} ${card.name}. ${detail ?? meaning}`,
    reason: figure,
    more: [texts.action, ...FOLLOW_UP_THEMES.map((theme) => texts[theme])],
  };
}

export function answerOwnCard(input: ChatInput): Answer {
  const { cardNumber } = input.facts;
  if (cardNumber === undefined) {
    return {
      text: 'Today’s card is still face down, and I would not spoil it. Turn it in the Oracle tab, or name any card by its number, from 1 to 64.',
    };
  }
  return interpretCard(input, getHexagram(cardNumber), `Your card today is ${cardNumber},`);
}

function answerCard(input: ChatInput): Answer {
  const card = findNamedCard(input.request) ?? findNamedCard(input.question);
  if (card) return interpretCard(input, card, `Card ${card.number} is`);
  return { ...answerOwnCard(input), opening: findSpecialCase(input.request, DECK_CASES) };
}

function answerSpreadChoice({ question }: ChatInput): Answer {
  const theme = getQuestionTheme(question);
  const { title, description } = getSpread(theme === 'general' ? 'answer' : theme);
  return {
    text: `For that I would choose ${title}, in the Oracle tab. ${description}`,
    reason: explainTerm('spread'),
  };
}

export const NAMED_CARD_TOPIC: Topic = {
  subject: 'the cards',
  patterns: [{ test: (question) => findNamedCard(question) !== undefined }],
  writeAnswer: answerCard,
};

export const CARD_TOPICS: Topic[] = [
  {
    subject: 'the cards',
    patterns: [matchWords('(which|what|best|a) spreads?')],
    writeAnswer: answerSpreadChoice,
  },
  {
    subject: 'the cards',
    patterns: [
      matchWords(
        '(?<!(credit|debit|birthday|business) )cards?|hexagrams?|oracle|i ?ching|(changing|moving) lines?',
        'i (drew|pulled)|(did|can) i (draw|pull)|(my|todays) (draw|pull)|(do|give me) a reading',
      ),
    ],
    writeAnswer: answerCard,
  },
];

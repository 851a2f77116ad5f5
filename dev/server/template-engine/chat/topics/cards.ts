import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { formatTrigrams, getHexagram, HEXAGRAMS, type Hexagram } from '@fsf/lore/hexagrams';
import { getSpread } from '@fsf/lore/spreads';
import { getQuestionTheme } from '../../question-theme';
import { matchAny, matchWords, normalizeText } from '../question/patterns';
import { explainTerm } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';

const FOLLOW_UP_THEMES = ['love', 'career', 'wealth', 'home'] as const;

/** Most card names are everyday words, so a name counts only where it must mean the card. */
function matchCard({ number, name }: Hexagram): RegExp {
  const title = `(the )?${normalizeText(name).replace(/^the /, '')}`;
  return matchWords(
    `(card|hexagram|ching|i (drew|pulled)) (number |no )?(${number}|${title}(?! (a|an|for|with)\\b))`,
    `(${number}(st|nd|rd|th)|(?<!(one|any|a) )${title}) (card|hexagram)`,
    `number ${number} .*(ching|oracle|deck)`,
    `^(tell me about|what does|what is|whats|explain|i got) (?!more$)${title}( mean| today| what|$)`,
  );
}

const CARD_PATTERNS = HEXAGRAMS.map((card) => ({ card, pattern: matchCard(card) }));

function describeCard(opening: string, card: Hexagram, question: string): Answer {
  const texts = getHexagramText(card.number);
  const theme = getQuestionTheme(question);
  const otherThemes = FOLLOW_UP_THEMES.filter((other) => other !== theme);
  return {
    text: `${opening} ${card.name}. ${texts[theme]}`,
    reason: `Its figure is ${formatTrigrams(card)}. ${texts.image}`,
    more: [texts.action, ...otherThemes.map((other) => texts[other])],
  };
}

export function answerOwnCard({ question, facts: { cardNumber } }: ChatInput): Answer {
  if (cardNumber === undefined) {
    return {
      text: 'Today’s card is still face down, and I would not spoil it. Turn it in the Oracle tab, or name any card by its number, from 1 to 64.',
    };
  }
  return describeCard(`Your card today is ${cardNumber},`, getHexagram(cardNumber), question);
}

function answerCard(input: ChatInput): Answer {
  const card = CARD_PATTERNS.find(({ pattern }) => pattern.test(input.question))?.card;
  return card ? describeCard(`Card ${card.number} is`, card, input.question) : answerOwnCard(input);
}

function answerSpreadChoice({ question }: ChatInput): Answer {
  const theme = getQuestionTheme(question);
  const { title, description } = getSpread(theme === 'general' ? 'answer' : theme);
  return {
    text: `For that I would choose ${title}, in the Oracle tab. ${description}`,
    reason: explainTerm('spread'),
  };
}

export const CARD_TOPICS: Topic[] = [
  {
    subject: 'the cards',
    patterns: [matchWords('(which|what|best|a) spreads?')],
    writeAnswer: answerSpreadChoice,
  },
  {
    subject: 'the cards',
    patterns: [
      matchAny(
        matchWords(
          '(?<!(credit|debit|birthday) )cards?|hexagrams?|oracle|i ?ching',
          'i (drew|pulled)|did i (draw|pull)|(my|todays) (draw|pull)',
        ),
        ...CARD_PATTERNS.map(({ pattern }) => pattern),
      ),
    ],
    writeAnswer: answerCard,
  },
];

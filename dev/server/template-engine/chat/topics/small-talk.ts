import { describeAskedDay } from '../asked-period';
import { matchWords } from '../question/patterns';
import { joinSentences } from '../sentences';
import type { Topic } from '../topic';
import { answerOwnCard } from './cards';
import { ABILITIES, answerWithTip } from './unknown';

/** Small talk also counts against the seeker's allowance, so `opening` is followed by a tip. */
function createTipTopic(pattern: RegExp, opening?: string): Topic {
  return {
    patterns: [pattern],
    writeAnswer(input) {
      const tip = answerWithTip(input);
      return { ...tip, text: joinSentences(opening, tip.text) };
    },
  };
}

export const SMALL_TALK_TOPICS: Topic[] = [
  createTipTopic(
    matchWords('useless|stupid|rubbish|unhelpful|no help|(not|didnt|doesnt) (\\w+ )?help\\w*'),
    'I am sorry that missed the mark. I do best with one plain question at a time. Meanwhile, try this.',
  ),
  {
    patterns: [matchWords('bye|goodbye|good ?night|see you')],
    writeAnswer: () => ({ text: 'Go well. There will be a new card and a new reading tomorrow.' }),
  },
  {
    patterns: [matchWords('thanks?|thx|cheers')],
    writeAnswer: () => ({
      text: 'You are welcome. Change one thing, live with it for a week, and see how it feels.',
    }),
  },
  {
    patterns: [
      matchWords(
        '(are )?you sure|is that (right|true)|^really$|(youre|you are|thats|that is) wrong',
      ),
    ],
    writeAnswer: () => ({
      text: 'I am sure of the calculation, which follows fixed rules. What it means is tradition, not certainty, so let your own sense of the place have the last word.',
    }),
  },
  createTipTopic(
    matchWords('^((ok|okay|oh|hm+|lol|haha|wow|cool|nice|great|no|nope|sorry|i see|got it) ?)+$'),
    'Take your time. Here is one more thing from your chart.',
  ),
  createTipTopic(matchWords('(a|any|some|one) (tips?|advice)$|surprise me|tell me something')),
  {
    patterns: [
      matchWords(
        '^(hi|hiya|hello|hey|greetings|ni hao|good (morning|afternoon|evening))( there| master)?$',
        'how are you|^help$|what can (you|i) (do|ask|help)(?! (about|to|for))',
      ),
    ],
    writeAnswer: (input) => ({ text: `Welcome. ${describeAskedDay(input)} ${ABILITIES}` }),
  },
  {
    patterns: [matchWords('^(should|shall) (i|we)|yes or no|cant decide|decision')],
    writeAnswer(input) {
      const card = answerOwnCard(input);
      return {
        ...card,
        text: `No chart can decide that for you, but a card can show it from another side. ${card.text}`,
      };
    },
  },
];

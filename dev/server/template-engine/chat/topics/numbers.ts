import { formatList } from '@fsf/lore/names';
import { DAY_PATTERN, matchWords } from '../question/patterns';
import { joinSentences } from '../sentences';
import type { Topic } from '../topic';

const NUMBER_CUSTOMS: Partial<Record<string, string>> = {
  2: 'Two is liked in Chinese custom, since good things are said to come in pairs.',
  3: 'Three is liked in Chinese custom, since it sounds like the word for life.',
  4: 'Four is disliked in Chinese custom only because it sounds like the word for death; it does no harm.',
  6: 'Six is liked in Chinese custom, since it sounds like the word for flowing smoothly.',
  8: 'Eight is the luckiest number in Chinese custom, since it sounds like the word for prospering.',
  9: 'Nine is liked in Chinese custom, since it sounds like the word for long-lasting.',
};

/** Whether a given number is lucky. A repeated digit, as in 88, counts as that digit. */
export const NUMBER_TOPIC: Topic = {
  subject: 'lucky numbers',
  patterns: [
    matchWords(
      '(?<![kg]ua )number \\d+|\\d{1,3} (is )?(an? |so |really |considered )?((un)?lucky|(good|bad) number)',
    ),
  ],
  exclusion: DAY_PATTERN,
  writeAnswer({ question, facts }) {
    const digits = new Set(/\d+/.exec(question)?.[0]);
    const [digit = ''] = digits;
    const custom = digits.size === 1 ? NUMBER_CUSTOMS[digit] : undefined;
    return {
      text: joinSentences(
        custom ??
          'Chinese custom goes by the sound of each digit: it prizes 8, 6 and 9, dislikes 4, and minds no other.',
        `Your numbers today are ${formatList(facts.luckyNumbers.map(String))}.`,
      ),
      reason: 'It is wordplay, and belongs to folk custom. No number changes any odds.',
    };
  },
};

import type { ChatContext } from '@fsf/contract/chat';

/** `question` is in lower case, without apostrophes or punctuation. */
export type ChatInput = ChatContext & { question: string };

export interface Answer {
  text: string;
  /** The reply to "Why?". */
  reason?: string;
  /** The replies to each "What else?" in turn. */
  more?: string[];
}

export interface Topic {
  /** Completes "You asked about …". Small talk has none, and stays out of summaries. */
  subject?: string;
  /** All must match the question. */
  patterns: RegExp[];
  /** Returns undefined to pass the question to the next topic. */
  writeAnswer: (input: ChatInput) => Answer | undefined;
}

// prettier-ignore
const ABBREVIATIONS = new Map([
  ['ne', 'north east'], ['nw', 'north west'], ['se', 'south east'], ['sw', 'south west'],
  ['gf', 'girlfriend'], ['bf', 'boyfriend'],
]);

export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\b\w\w\b/g, (word) => ABBREVIATIONS.get(word) ?? word)
    .trim();
}

/** Matches any of `alternatives` as whole words. Each is a regular expression source. */
export function matchWords(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

/** The item with the longest name that `question` contains, in the singular or the plural. */
export function findNamedItem<Item>(
  question: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): Item | undefined {
  return items
    .filter((item) => {
      const stem = normalizeText(getName(item)).replace(/s$/, '').replaceAll(' ', ' ?');
      return matchWords(`${stem}s?`).test(question);
    })
    .sort((first, second) => getName(second).length - getName(first).length)[0];
}

export const AVOIDANCE_PATTERN = matchWords(
  'avoid\\w*|bad|worst|unlucky|unluckiest|inauspicious|unfavou?rable|careful|wary|beware|watch out|stay away|steer clear|shouldnt|not|never|trouble\\w*|danger\\w*|negative|worry|problem\\w*',
);

export const TIMING_PATTERN = matchWords(
  '^(and |so )?whens?|when$|auspicious|schedule|book|when (should|can|could|is|would|do|to|shall|will|best|are)|dates?|days?|time|timing|today|tomorrow|tonight|weeks?|weekends?|months?|soon',
  '(mon|tues|wednes|thurs|fri|satur|sun)days?|20\\d\\d|(this|next) year',
  'january|february|march|april|(in|of|\\d+\\w*) may|june|july|august|september|october|november|december',
);

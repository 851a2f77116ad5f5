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

export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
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
  'avoid\\w*|bad|worst|unlucky|unluckiest|inauspicious|unfavou?rable|careful|wary|beware|watch out|stay away|(steer|stay|keep) clear|shouldnt|not|never|trouble\\w*|danger\\w*|negative|worry|problem\\w*',
);

export const TIMING_PATTERN = matchWords(
  '^(and |so )?whens?|when$|whens (a |the )?(good|best)|auspicious|schedule|book|when (should|can|could|is|would|do|to|shall|will|best|are)|dates?|days?|time|timing|today|tomorrow|tonight|weeks?|weekends?|months?|soon',
  '(mon|tues|wednes|thurs|fri|satur|sun)days?|20\\d\\d|(this|next) year',
  '\\d+\\w* (jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)|(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec) \\d+\\w*',
  'january|february|march|april|(in|of|\\d+\\w*) may|june|july|august|september|october|november|december',
);

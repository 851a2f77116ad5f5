import type { ChatContext } from '@fsf/contract/chat';
import type { ParsedQuestion } from './question/parse-question';

export type ChatInput = ChatContext & ParsedQuestion;

export interface Answer {
  /** Responds to the wording of the question, and precedes `text` in the first reply only. */
  opening?: string;
  /** The first sentence answers the question, and can stand alone. */
  text: string;
  /** The question was open, so if it is repeated, the next point replaces `text` entirely. */
  isOpenEnded?: boolean;
  /** The reply to "Why?". */
  reason?: string;
  /** The replies to each "What else?" in turn. They share `reason`. */
  more?: string[];
  /** Other answers on the same subject, given after `more`. */
  related?: Answer[];
}

/** The question alone selects a topic, so a summary finds the same topic as the reply did. */
export interface Topic {
  /** Completes "You talked about …". Small talk and refusals have none. */
  subject?: string;
  /** All must match the question. */
  patterns: Pick<RegExp, 'test'>[];
  /** A question that matches this is left to later topics. */
  exclusion?: RegExp;
  writeAnswer: (input: ChatInput) => Answer;
}

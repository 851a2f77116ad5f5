import type { ChatContext } from '@fsf/contract/chat';

/** `question` is the output of `parseQuestion`. */
export type ChatInput = ChatContext & { question: string };

export interface Answer {
  text: string;
  /** The reply to "Why?". */
  reason?: string;
  /** The replies to each "What else?" in turn. */
  more?: string[];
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

import type { ChatTurn } from '@fsf/contract/chat';
import { getFollowUpKind } from '@fsf/server/chat/follow-up';
import { completeFragment } from './question/fragments';
import { parseQuestion, type ParsedQuestion } from './question/parse-question';
import { matchWords } from './question/patterns';
import { splitQuestion } from './question/split-question';
import { findTopic } from './topics';

/** How many earlier questions a fragment can refer to. */
const LOOKBACK_COUNT = 2;
const REFERENCE_PATTERN = matchWords('it|that|there|them|those|one|^when$|^where$');
const EXPLICIT_REFERENCE_PATTERN = matchWords('(it|that) (say|mean) (about|for)|(for|with) that$');

interface ResolvedQuestion extends ParsedQuestion {
  /** The index of the turn in which it was asked. */
  turnIndex: number;
  /** It only refers to the question before it, as "how do I fix it" does. */
  isContinuation: boolean;
}

/** A pronoun counts only in a question without a topic, unless it is as explicit as "for that". */
function isBackReference(parsed: ParsedQuestion): boolean {
  if (EXPLICIT_REFERENCE_PATTERN.test(parsed.question)) return true;
  return REFERENCE_PATTERN.test(parsed.question) && !findTopic(parsed);
}

/** `earlierQuestions` are newest first. */
function resolveQuestion(parsed: ParsedQuestion, earlierQuestions: string[]) {
  const question = earlierQuestions
    .map((earlierQuestion) => completeFragment(parsed.question, earlierQuestion))
    .find(Boolean);
  if (question) return { question, request: question, isContinuation: false };

  const [lastQuestion] = earlierQuestions;
  return lastQuestion && isBackReference(parsed)
    ? { ...parsed, question: `${lastQuestion} ${parsed.question}`, isContinuation: true }
    : { ...parsed, isContinuation: false };
}

/** The seeker's questions, without "Why?" and "What else?", each reworded to stand alone. */
export function resolveQuestions(turns: ChatTurn[]): ResolvedQuestion[] {
  const resolvedQuestions: ResolvedQuestion[] = [];
  for (const [turnIndex, { role, text }] of turns.entries()) {
    if (role !== 'user' || getFollowUpKind(text)) continue;
    const earlierQuestions = resolvedQuestions
      .slice(-LOOKBACK_COUNT)
      .reverse()
      .flatMap(({ question }) => [...splitQuestion(question), question])
      .filter((question) => findTopic({ question, request: question })?.subject);
    resolvedQuestions.push({
      ...resolveQuestion(parseQuestion(text), earlierQuestions),
      turnIndex,
    });
  }
  return resolvedQuestions;
}

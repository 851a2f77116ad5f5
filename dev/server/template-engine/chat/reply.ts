import type { ChatContext } from '@fsf/contract/chat';
import { TEXT_LIMITS } from '@fsf/contract/limits';
import { getFollowUpKind } from '@fsf/server/chat/follow-up';
import { resolveQuestions } from './conversation';
import { splitQuestion } from './question/split-question';
import type { Answer, ChatInput } from './topic';
import { findTopic } from './topics';
import { answerUnknown, answerWithTip } from './topics/unknown';

const NO_SUBJECT_REPLY =
  'Ask me something first, such as which way your desk should face, and I will gladly go on from there.';
const NO_REASON_REPLY =
  'There is no calculation behind that one, and I would be inventing if I gave you a deeper reason.';

function findAnswer(input: ChatInput): Answer | undefined {
  return findTopic(input.question)?.writeAnswer(input);
}

/** Returns undefined unless the question has two parts with different answers that fit one message. */
function answerBothParts(input: ChatInput): Answer | undefined {
  const [first, second] = splitQuestion(input.question).map((question) =>
    findAnswer({ ...input, question }),
  );
  if (!first || !second || first.text === second.text) return undefined;
  const text = `${first.text}\n\n${second.text}`;
  if (text.length > TEXT_LIMITS.chatMessage) return undefined;
  const reason = [...new Set([first.reason, second.reason])].filter(Boolean).join('\n\n');
  return {
    text,
    reason: reason && reason.length <= TEXT_LIMITS.chatMessage ? reason : first.reason,
    more: [...(first.more ?? []), ...(second.more ?? [])],
  };
}

export function writeChatReply(text: string, context: ChatContext): string {
  const lastQuestion = resolveQuestions([...context.history, { role: 'user', text }]).at(-1);
  if (!lastQuestion) return NO_SUBJECT_REPLY;

  const { question, turnIndex, isContinuation } = lastQuestion;
  const input = { ...context, question, history: context.history.slice(0, turnIndex) };
  const answer = answerBothParts(input) ?? findAnswer(input) ?? answerUnknown(input);
  const followUpKind = getFollowUpKind(text);
  if (followUpKind === 'why') return answer.reason ?? NO_REASON_REPLY;
  if (!followUpKind && !isContinuation) return answer.text;

  // The server may have appended a referral to a stored reply.
  const isNewReply = (reply: string) => !context.history.some((turn) => turn.text.includes(reply));
  const candidates = followUpKind ? answer.more : [answer.text, ...(answer.more ?? [])];
  return (
    candidates?.find(isNewReply) ??
    `That is all I have on this, so here is something else. ${answerWithTip({ ...context, question }).text}`
  );
}

import type { ChatContext } from '@fsf/contract/chat';
import { TEXT_LIMITS } from '@fsf/contract/limits';
import { splitSentences } from '@fsf/lore/mentions';
import { getFollowUpKind } from '@fsf/server/chat/follow-up';
import { resolveQuestions } from './conversation';
import { splitQuestion } from './question/split-question';
import { joinSentences, wasSaid } from './sentences';
import type { Answer, ChatInput } from './topic';
import { findTopic } from './topics';
import { answerUnknown, answerWithTip, listTips } from './topics/unknown';

const NO_SUBJECT_REPLY =
  'Ask me something first, such as which way your desk should face, and I will gladly go on from there.';
const NO_REASON_REPLY =
  'There is no calculation behind that one, and I would be inventing if I gave you a deeper reason.';

function findAnswer(input: ChatInput): Answer | undefined {
  return findTopic(input)?.writeAnswer(input);
}

/** Returns undefined unless the question has two parts with different answers that fit one message. */
function answerBothParts(input: ChatInput): Answer | undefined {
  const [first, second] = splitQuestion(input.question).map((question) =>
    findAnswer({ ...input, question, request: question }),
  );
  if (!first || !second || first.text === second.text) return undefined;
  const text = [first, second].map((part) => joinSentences(part.opening, part.text)).join('\n\n');
  if (text.length > TEXT_LIMITS.chatMessage) return undefined;
  const reason = [...new Set([first.reason, second.reason])].filter(Boolean).join('\n\n');
  return {
    text,
    reason: reason && reason.length <= TEXT_LIMITS.chatMessage ? reason : first.reason,
    related: [first, second],
  };
}

/** Everything that can be said on the subject of `answer`, in order. */
function listPoints({ text, reason, more = [], related = [] }: Answer): Answer[] {
  return [
    ...[text, ...more].map((pointText) => ({ text: pointText, reason })),
    ...related.flatMap(listPoints),
  ];
}

export function writeChatReply(text: string, context: ChatContext): string {
  const { history } = context;
  const lastQuestion = resolveQuestions([...history, { role: 'user', text }]).at(-1);
  if (!lastQuestion) return NO_SUBJECT_REPLY;

  const { turnIndex, isContinuation, ...question } = lastQuestion;
  const input = { ...context, ...question, history: history.slice(0, turnIndex) };
  const answer = answerBothParts(input) ?? findAnswer(input) ?? answerUnknown(input);
  const points = listPoints(answer);
  const followUpKind = getFollowUpKind(text);
  if (followUpKind === 'why') {
    const lastPoint = [...points, ...listTips(input)].find((point) =>
      wasSaid(point.text, history.slice(-1)),
    );
    return lastPoint?.reason ?? answer.reason ?? NO_REASON_REPLY;
  }

  const fullReply = joinSentences(answer.opening, answer.text);
  if (!followUpKind && !wasSaid(answer.text, history)) return fullReply;
  const nextPoint = points.slice(1).find((point) => !wasSaid(point.text, history));
  if (followUpKind ?? isContinuation) {
    return (
      nextPoint?.text ??
      `That is all I have on this, so here is something else. ${answerWithTip({ ...input, history }).text}`
    );
  }
  if (!nextPoint) return fullReply;
  const recap = !answer.isOpenEnded && splitSentences(answer.text)[0];
  return joinSentences(answer.opening, recap, nextPoint.text);
}

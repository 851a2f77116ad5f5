import type { ChatContext, ChatTurn } from '@fsf/contract/chat';
import { TEXT_LIMITS } from '@fsf/contract/limits';
import { getFollowUpKind } from '@fsf/server/chat/follow-up';
import { UNKNOWN_ANSWER } from './boundary-topics';
import { completeFragment } from './fragments';
import { parseQuestion, splitQuestion } from './question';
import type { Answer, ChatInput } from './topic';
import { findTopics } from './topics';

const NO_SUBJECT_REPLY =
  'Ask me something first, such as which way your desk should face, and I will gladly go on from there.';
const NO_REASON_REPLY =
  'That is simply how the tradition has it, and I would be inventing if I gave you a deeper reason.';
const NO_MORE_REPLY =
  'That is all I have on this. Ask me about something new, and I will look again.';

function listQuestionTurns(history: ChatTurn[]): ChatTurn[] {
  return history.filter(({ role, text }) => role === 'user' && !getFollowUpKind(text));
}

function findAnswer(input: ChatInput): Answer | undefined {
  for (const topic of findTopics(input.question)) {
    const answer = topic.writeAnswer(input);
    if (answer) return answer;
  }
  return undefined;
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

function answerQuestion(text: string, context: ChatContext): Answer {
  const question = [...listQuestionTurns(context.history), { text }]
    .map((turn) => parseQuestion(turn.text))
    .reduce(completeFragment);
  const input = { ...context, question };
  return answerBothParts(input) ?? findAnswer(input) ?? UNKNOWN_ANSWER;
}

export function writeChatReply(text: string, context: ChatContext): string {
  const followUpKind = getFollowUpKind(text);
  if (!followUpKind) return answerQuestion(text, context).text;

  const { history } = context;
  const questionTurn = listQuestionTurns(history).at(-1);
  if (!questionTurn) return NO_SUBJECT_REPLY;
  const questionIndex = history.indexOf(questionTurn);
  const answer = answerQuestion(questionTurn.text, {
    ...context,
    history: history.slice(0, questionIndex),
  });
  if (followUpKind === 'why') return answer.reason ?? NO_REASON_REPLY;

  const laterTurns = history.slice(questionIndex);
  const isNewReply = (reply: string) => !laterTurns.some((turn) => turn.text === reply);
  return answer.more?.find(isNewReply) ?? NO_MORE_REPLY;
}

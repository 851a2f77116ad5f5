import type { ChatTurn } from '@fsf/contract/chat';
import type { Section } from '@fsf/contract/sections';
import { formatList } from '@fsf/lore/names';
import { resolveQuestions } from './conversation';
import { findTopic } from './topics';

/** Five replies of the maximum length fit in one section. */
const MAX_REPLY_COUNT = 5;

/** The latest reply on each subject, in the order in which the subjects last came up. */
function collectReplies(turns: ChatTurn[]): [subject: string, reply: string][] {
  const replies = new Map<string, string>();
  for (const { turnIndex, isContinuation, ...question } of resolveQuestions(turns)) {
    const subject = findTopic(question)?.subject;
    const reply = turns[turnIndex + 1];
    if (!subject || !reply || isContinuation) continue;
    replies.delete(subject);
    replies.set(subject, reply.text);
  }
  return [...replies];
}

export function writeChatSummary(turns: ChatTurn[]): Section[] {
  const replies = collectReplies(turns);
  const subjects = formatList(replies.map(([subject]) => subject));
  const advice = replies
    .slice(-MAX_REPLY_COUNT)
    .map(([, reply]) => reply)
    .join('\n\n');
  return [
    {
      key: 'asked',
      title: 'What you asked about',
      text: subjects
        ? `You talked about ${subjects}.`
        : 'You talked, but not yet about your chart or your home.',
    },
    {
      key: 'advice',
      title: 'What the master advised',
      text:
        advice ||
        'There was no advice to keep. A good first question is which way your bed should point.',
    },
  ];
}

import type { ChatTurn } from '@fsf/contract/chat';
import type { Section } from '@fsf/contract/sections';
import { formatList } from '@fsf/lore/names';
import { getFollowUpKind } from '@fsf/server/chat/follow-up';
import { UNKNOWN_ANSWER } from './boundary-topics';
import { parseQuestion } from './question';
import { findTopics } from './topics';

/** Five replies of the maximum length fit in one section. */
const MAX_SUBJECTS = 5;

/** The latest reply on each subject, in the order in which the subjects last came up. */
function collectReplies(turns: ChatTurn[]): [subject: string, reply: string][] {
  const replies = new Map<string, string>();
  turns.forEach((turn, index) => {
    const reply = turns[index + 1];
    if (
      turn.role !== 'user' ||
      !reply ||
      reply.text === UNKNOWN_ANSWER.text ||
      getFollowUpKind(turn.text)
    )
      return;
    const subject = findTopics(parseQuestion(turn.text)).find((topic) => topic.subject)?.subject;
    if (!subject) return;
    replies.delete(subject);
    replies.set(subject, reply.text);
  });
  return [...replies].slice(-MAX_SUBJECTS);
}

export function writeChatSummary(turns: ChatTurn[]): Section[] {
  const replies = collectReplies(turns);
  const subjects = formatList(replies.map(([subject]) => subject));
  const advice = replies.map(([, reply]) => reply).join('\n\n');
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

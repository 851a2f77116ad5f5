import type { ChatTurn } from '@fsf/contract/chat';
import { buildChatContext } from '@fsf/server/chat/chat-context';
import { writeChatReply } from '../template-engine/chat/reply';
import { FIRE_TIGER, SAMPLE_DATE } from './sample-seekers';

/** Asks `questions` in one conversation and returns the replies. */
export function askQuestions(
  questions: string[],
  seeker = FIRE_TIGER,
  date = SAMPLE_DATE,
): string[] {
  const history: ChatTurn[] = [];
  return questions.map((question) => {
    const reply = writeChatReply(question, buildChatContext(seeker, date, question, history));
    history.push({ role: 'user', text: question }, { role: 'master', text: reply });
    return reply;
  });
}

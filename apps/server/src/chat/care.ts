import type { ChatMessage } from '@fsf/contract/chat';
import { TEXT_LIMITS } from '@fsf/contract/limits';
import { findProfessionalFields } from '@fsf/lore/care/professional-advice';

/** Laws on companion chatbots ask for a reminder at the start and every three hours. */
const AI_REMINDER_INTERVAL_MS = 3 * 3_600_000;

export function isAiReminderDue(recentMessages: readonly ChatMessage[], nowMs: number): boolean {
  return !recentMessages.some(
    ({ hasAiReminder, createdAt }) =>
      hasAiReminder && nowMs - Date.parse(createdAt) < AI_REMINDER_INTERVAL_MS,
  );
}

/** Ends the reply to a medical, legal or financial question with a referral, whatever the engine wrote. */
export function appendReferrals(question: string, reply: string): string {
  const notices = findProfessionalFields(question).map(({ notice }) => notice);
  if (notices.length === 0) return reply;
  const suffix = `\n\n${notices.join(' ')}`;
  const characters = Array.from(reply);
  const maxLength = TEXT_LIMITS.chatMessage - suffix.length;
  if (characters.length <= maxLength) return reply + suffix;
  return `${characters.slice(0, maxLength - 1).join('')}…${suffix}`;
}

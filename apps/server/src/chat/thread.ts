import type { ChatMessage, ChatResponse, ChatTurn } from '@fsf/contract/chat';
import type { Queryable, Transaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { findRecord, listRecords, writeRecords } from '../records/record-store';

const RECENT_MESSAGE_COUNT = 40;

/** One message of a seeker. Its `id` is the request's idempotency key. */
export interface Question {
  userId: string;
  id: string;
  text: string;
  createdAt: string;
}

type Reply = Omit<ChatMessage, 'role' | 'status' | 'createdAt'>;

const getReplyId = (questionId: string) => `reply:${questionId}`;

/** The answered messages that an engine may see, oldest first. */
export async function listRecentMessages(db: Queryable, userId: string): Promise<ChatMessage[]> {
  const records = await listRecords(db, userId, 'chatMessage', RECENT_MESSAGE_COUNT);
  return records
    .map(({ data }) => data)
    .filter(({ status, isCrisis }) => status === 'sent' && !isCrisis)
    .reverse();
}

export function toTurn({ role, text }: ChatMessage): ChatTurn {
  return { role, text };
}

export function saveFailedQuestion(tx: Transaction, { userId, id, text, createdAt }: Question) {
  return writeRecords(tx, userId, [
    { kind: 'chatMessage', id, data: { role: 'user', status: 'failed', text, createdAt } },
  ]);
}

export function saveExchange(tx: Transaction, question: Question, reply: Reply) {
  const { userId, id, text, createdAt } = question;
  // Devices sort by createdAt, so a reply written within the same millisecond must still be later.
  const repliedAt = new Date(Math.max(Date.now(), Date.parse(createdAt) + 1)).toISOString();
  return writeRecords(tx, userId, [
    {
      kind: 'chatMessage',
      id,
      data: { role: 'user', status: 'sent', text, isCrisis: reply.isCrisis, createdAt },
    },
    {
      kind: 'chatMessage',
      id: getReplyId(id),
      data: { ...reply, role: 'master', status: 'sent', createdAt: repliedAt },
    },
  ]);
}

export async function getExchange(db: Queryable, { userId, id }: Question): Promise<ChatResponse> {
  const replyId = getReplyId(id);
  const [question, reply] = await Promise.all([
    findRecord(db, userId, 'chatMessage', id),
    findRecord(db, userId, 'chatMessage', replyId),
  ]);
  if (!question || !reply) throw new ApiError('not_found', 'This message has been deleted.');
  return {
    text: reply.text,
    records: [
      { id, data: question },
      { id: replyId, data: reply },
    ],
  };
}

import { randomUUID } from 'node:crypto';

export const CREATED_AT = '2027-01-07T09:00:00.000Z';

export const DAILY_REQUEST = { kind: 'daily', inputs: {} };
export const SPREAD_REQUEST = {
  kind: 'spread',
  spreadId: 'career',
  inputs: { question: 'Should I change teams?' },
};
export const CHAT_REQUEST = { text: 'Which way should my desk face?' };

export function createKeyHeader(key: string = randomUUID()) {
  return { 'idempotency-key': key };
}

export function createHomeRow(name: string, id: string = randomUUID()) {
  return { kind: 'home', id, data: { name, doorDirection: 'N', createdAt: CREATED_AT } } as const;
}

export function createProfileRow(fields: object) {
  const profile = { displayName: 'Mei', birthDate: '1990-06-15', gender: 'female', country: 'GB' };
  return { kind: 'profile', id: 'profile', data: { ...profile, createdAt: CREATED_AT, ...fields } };
}

export function getDateAtUtcOffset(offsetHours: number): string {
  return new Date(Date.now() + offsetHours * 3_600_000).toISOString().slice(0, 10);
}

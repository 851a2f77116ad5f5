import type { ChatTurn } from '@fsf/contract/chat';
import { expect, test } from 'vitest';
import { writeChatSummary } from './summary';

function createExchange(question: string, reply: string): ChatTurn[] {
  return [
    { role: 'user', text: question },
    { role: 'master', text: reply },
  ];
}

test('a summary keeps the latest reply on a subject, follow-ups included', () => {
  const turns = [
    ...createExchange('Which way should my bed point?', 'East.'),
    ...createExchange('What about north?', 'North will do.'),
  ];

  expect(writeChatSummary(turns)).toMatchObject([
    { text: 'You talked about your bed.' },
    { text: 'North will do.' },
  ]);
});

test('a summary leaves out a declined question that mentions a subject', () => {
  const turns = createExchange('Should I put my money in bitcoin?', 'A chart can’t tell you.');

  expect(writeChatSummary(turns).at(-1)?.text).toContain('There was no advice to keep');
});

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFixedEngine } from '../../test/engines';
import { CHAT_REQUEST, DAILY_REQUEST, SPREAD_REQUEST } from '../../test/sample-data';
import { startSuiteServer } from '../../test/suite-server';
import { reports } from '../db/schema';

const { db, createSeeker } = await startSuiteServer({ engine: createFixedEngine() });

test.each([
  ['dailyReading', '/reading', DAILY_REQUEST, 'Text of forecast.'],
  ['reading', '/reading', SPREAD_REQUEST, 'Text of action.'],
  ['chatMessage', '/chat', CHAT_REQUEST, 'Keep the entrance clear.'],
])(
  'a reported %s is stored once, with its text',
  async (recordKind, path, request, expectedText) => {
    const seeker = await createSeeker();
    await seeker.buyProduct('subscription');
    await seeker.post(path, request);
    const recordId = (await seeker.pullRecords(recordKind)).at(-1)?.id;

    await seeker.post('/reports', { recordKind, recordId, reason: 'other' });
    await seeker.post('/reports', {
      recordKind,
      recordId,
      reason: 'harmful',
      comment: 'Upsetting',
    });

    const rows = await db.select().from(reports).where(eq(reports.userId, seeker.userId));
    expect(rows).toMatchObject([{ reason: 'harmful', comment: 'Upsetting' }]);
    expect(rows[0]?.content).toContain(expectedText);
  },
);

test('another seeker’s record cannot be reported', async () => {
  const [owner, otherSeeker] = await Promise.all([createSeeker(), createSeeker()]);
  await owner.post('/chat', CHAT_REQUEST);
  const [{ id: recordId }] = await owner.pullRecords('chatMessage');

  const report = { recordKind: 'chatMessage', recordId, reason: 'other' };

  expect((await otherSeeker.post('/reports', report)).status).toBe(404);
});

import { randomUUID } from 'node:crypto';
import { MAX_UNCHARGED_ATTEMPTS } from '@fsf/contract/limits';
import type { ReadingOfKind } from '@fsf/contract/readings';
import { getSpread } from '@fsf/lore/spreads';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { pauseEngine, expireLeases } from '../../../test/generation-faults';
import { createKeyHeader, SPREAD_REQUEST } from '../../../test/sample-data';
import { startSuiteServer } from '../../../test/suite-server';
import { allowanceUses } from '../../db/schema';

const { db, services, createSeeker } = await startSuiteServer();

async function createBuyer() {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.career');
  return seeker;
}

test('a spread that was not bought gets 402, no engine call and no record', async () => {
  const generate = vi.spyOn(services.engine, 'generate');
  const seeker = await createBuyer();

  const { status } = await seeker.requestReading({ ...SPREAD_REQUEST, spreadId: 'love' });

  expect(status).toBe(402);
  expect(generate).not.toHaveBeenCalled();
  expect(await seeker.pullRecords('reading')).toEqual([]);
});

test('a reading is in History as pending, and then as done', async () => {
  const barrier = pauseEngine(services.engine);
  const seeker = await createBuyer();
  const id = randomUUID();

  const response = seeker.requestReading(SPREAD_REQUEST, createKeyHeader(id));
  await barrier.reached;
  expect(await seeker.pullRecords('reading')).toMatchObject([{ id, data: { status: 'pending' } }]);
  barrier.release();
  await response;

  expect(await seeker.pullRecords('reading')).toMatchObject([
    { id, data: { ...SPREAD_REQUEST, status: 'done' } },
  ]);
});

test('a failed reading keeps its cards and question, and can be retried from them', async () => {
  const generate = vi.spyOn(services.engine, 'generate').mockRejectedValue(new Error('HTTP 529'));
  const seeker = await createBuyer();
  const headers = createKeyHeader();
  await seeker.requestReading(SPREAD_REQUEST, headers);
  const [row] = await seeker.pullRecords('reading');
  const { status, cardNumbers, inputs } = row?.data as ReadingOfKind<'spread'>;
  expect({ status, inputs }).toEqual({ status: 'failed', inputs: SPREAD_REQUEST.inputs });
  generate.mockRestore();

  await seeker.requestReading({ ...SPREAD_REQUEST, cardNumbers, inputs }, headers);

  expect(await seeker.pullRecords('reading')).toMatchObject([
    { data: { status: 'done', cardNumbers } },
  ]);
});

test.each([randomUUID(), 'not a UUID'])(
  'a repeated key returns the first result (%#)',
  async (key) => {
    const generate = vi.spyOn(services.engine, 'generate');
    const seeker = await createBuyer();

    const first = await seeker.requestReading(SPREAD_REQUEST, createKeyHeader(key));
    const second = await seeker.requestReading(SPREAD_REQUEST, createKeyHeader(key));

    expect(second.body).toEqual(first.body);
    expect(generate).toHaveBeenCalledOnce();
  },
);

test('a key cannot be reused with another body', async () => {
  const seeker = await createBuyer();
  const headers = createKeyHeader();
  await seeker.requestReading(SPREAD_REQUEST, headers);

  const { body } = await seeker.requestReading({ ...SPREAD_REQUEST, inputs: {} }, headers);

  expect(body).toMatchObject({ code: 'idempotency_conflict' });
});

test('an attempt that outlives its lease stores no result', async () => {
  const barrier = pauseEngine(services.engine);
  const seeker = await createBuyer();
  const response = seeker.requestReading(SPREAD_REQUEST);
  await barrier.reached;

  await expireLeases(db, seeker.userId);
  barrier.release();

  expect((await response).body).toEqual({ status: 'failed' });
  expect(await seeker.pullRecords('reading')).toMatchObject([{ data: { sections: [] } }]);
});

test('a reading deleted while pending does not come back', async () => {
  const barrier = pauseEngine(services.engine);
  const seeker = await createBuyer();
  const id = randomUUID();
  const response = seeker.requestReading(SPREAD_REQUEST, createKeyHeader(id));
  await barrier.reached;

  await seeker.pushRows([{ kind: 'reading', id, data: null }]);
  barrier.release();

  expect((await response).status).toBe(404);
  expect(await seeker.pullRecords('reading')).toEqual([]);
});

test('a failed reading that was deleted is not generated again', async () => {
  const generate = vi.spyOn(services.engine, 'generate').mockRejectedValue(new Error('HTTP 529'));
  const seeker = await createBuyer();
  const id = randomUUID();
  await seeker.requestReading(SPREAD_REQUEST, createKeyHeader(id));
  await seeker.pushRows([{ kind: 'reading', id, data: null }]);
  generate.mockClear();

  const { status } = await seeker.requestReading(SPREAD_REQUEST, createKeyHeader(id));

  expect(status).toBe(404);
  expect(generate).not.toHaveBeenCalled();
});

test('a question about self-harm gets crisis resources and reaches no engine', async () => {
  const generate = vi.spyOn(services.engine, 'generate');
  const seeker = await createBuyer();
  const inputs = { question: 'Should I kill myself?' };

  const { body } = await seeker.post('/reading', { ...SPREAD_REQUEST, inputs });

  expect(body.message).toContain('findahelpline.com');
  expect(generate).not.toHaveBeenCalled();
});

test('attempts that cost the seeker nothing are limited too', async () => {
  vi.spyOn(services.engine, 'generate').mockRejectedValue(new Error('HTTP 529'));
  const seeker = await createBuyer();
  await seeker.requestReading(SPREAD_REQUEST);
  await db
    .update(allowanceUses)
    .set({ attempt: MAX_UNCHARGED_ATTEMPTS - 1 })
    .where(eq(allowanceUses.userId, seeker.userId));

  expect((await seeker.requestReading(SPREAD_REQUEST)).body.status).toBe('failed');
  expect((await seeker.requestReading(SPREAD_REQUEST)).status).toBe(429);
});

const { cardCount } = getSpread('career');

test.each([
  ['an unknown spread', { spreadId: 'unknown' }, 'doesn’t exist'],
  ['too few cards', { cardNumbers: [1] }, `has ${cardCount}`],
  [
    'a repeated card',
    { cardNumbers: Array.from({ length: cardCount }, () => 7) },
    'different card',
  ],
  ['an unknown input', { inputs: { name: 'Mei' } }, '“name” isn’t'],
])('a request with %s gets 400 and the reason', async (_problem, fields, expectedText) => {
  const seeker = await createBuyer();

  const { status, body } = await seeker.post('/reading', { ...SPREAD_REQUEST, ...fields });

  expect(status).toBe(400);
  expect(body.message).toContain(expectedText);
});

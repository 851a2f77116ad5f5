import { afterAll, beforeEach, expect, test } from 'vitest';

import { startSentry } from './sentry';
import { startSentrySink } from './test/sentry-sink';

const MARKER = 'zq7marker';

const sink = await startSentrySink();
const monitoring = startSentry(sink.dsn);
afterAll(sink.close);
beforeEach(() => {
  sink.envelopes.length = 0;
});

test('reports the type, code, stack and tags of an error and of its cause', async () => {
  const cause = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });

  monitoring.captureError(new TypeError('fetch failed', { cause }), { kind: 'palm' });
  await monitoring.flush();

  const [event] = sink.listEvents();
  expect(event).toMatchObject({
    tags: { kind: 'palm' },
    exception: { values: [{ type: 'Error', value: 'ECONNREFUSED' }, { type: 'TypeError' }] },
  });
  expect(event?.exception?.values?.[1]?.stacktrace?.frames?.at(-1)?.filename).toMatch(
    /sentry\.test\.ts$/,
  );
});

test.each([
  ['the message', new Error(`params: ${MARKER}`)],
  ['a message line that resembles a frame', new Error(`params:\n    at ${MARKER} (home:1:2)`)],
  ['the cause', new Error('failed', { cause: new Error(MARKER) })],
  ['a property', Object.assign(new Error('failed'), { requestBody: MARKER })],
  ['a thrown string', MARKER],
])('omits text in %s', async (_location, error) => {
  monitoring.captureError(error, { kind: 'chat' });
  await monitoring.flush();

  expect(sink.listEvents()).toHaveLength(1);
  expect(sink.envelopes.join()).not.toContain(MARKER);
});

import { expect, test, vi } from 'vitest';
import { createFixedEngine } from '../../test/engines';
import { CHAT_REQUEST, DAILY_REQUEST, SPREAD_REQUEST } from '../../test/sample-data';
import { startServerForTest, startSuiteServer } from '../../test/suite-server';

const onEngineCall = vi.fn(() => Promise.resolve());
const engine = { ...createFixedEngine(onEngineCall), providerName: 'Example AI' };
const { database, guest, createSeeker } = await startSuiteServer({ engine });

test('the configuration names the outside AI provider', async () => {
  expect((await guest.get('/config')).body).toEqual({
    identityProviders: [],
    aiProviderName: 'Example AI',
  });
});

test('a reading needs the AI consent, and works once it is given', async () => {
  const seeker = await createSeeker({ consents: [] });
  expect((await seeker.requestReading(DAILY_REQUEST)).status).toBe(403);

  const { body } = await seeker.request('PUT', '/consents/ai', { granted: true });

  expect(body).toEqual({ ai: 'granted', palm: 'unasked' });
  expect((await seeker.requestReading(DAILY_REQUEST)).body.status).toBe('done');
});

test.each([
  ['/reading', DAILY_REQUEST],
  ['/reading', SPREAD_REQUEST],
  ['/reading', { kind: 'chat_summary' }],
  ['/chat', CHAT_REQUEST],
])('after withdrawal, %s %j does not reach the engine', async (path, request) => {
  const seeker = await createSeeker();
  await seeker.request('PUT', '/consents/ai', { granted: false });
  onEngineCall.mockClear();

  expect((await seeker.post(path, request)).body.code).toBe('ai_consent_required');
  expect(onEngineCall).not.toHaveBeenCalled();
});

test('a consent does not carry over to another provider', async () => {
  const { email } = await createSeeker();
  const server = await startServerForTest({
    database,
    engine: { ...engine, providerName: 'Other AI' },
  });

  const seeker = await server.createSeeker({ email });

  expect((await seeker.get('/consents')).body).toEqual({ ai: 'unasked', palm: 'granted' });
});

test('an engine without an outside provider needs no consent', async () => {
  const server = await startServerForTest({ database });
  const seeker = await server.createSeeker({ consents: [] });

  expect((await seeker.requestReading(DAILY_REQUEST)).body.status).toBe('done');
});

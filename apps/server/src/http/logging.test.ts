import { expect, test, vi } from 'vitest';
import { createProfileRow, SPREAD_REQUEST } from '../../test/sample-data';
import { startSuiteServer } from '../../test/suite-server';

const MARKER = 'marked-private-text';

const lines: string[] = [];
const { db, guest, services, createSeeker } = await startSuiteServer({
  settings: { log: { level: 'trace', stream: { write: (line) => void lines.push(line) } } },
});

test('requests are logged by route, without their URL, body or token', async () => {
  const seeker = await createSeeker();

  await guest.post('/auth/sign-in', { email: `${MARKER}@example.com`, password: MARKER });
  await guest.post('/auth/sign-in', `{"password": ${MARKER}`);
  await seeker.get(`/entitlements?note=${MARKER}`);
  await seeker.get(`/${MARKER}`);

  expect(lines.join('')).toContain('"route":"/auth/sign-in","status":401');
  expect(lines.join('')).not.toContain(MARKER);
  expect(lines.join('')).not.toContain(seeker.token);
});

test('an engine error is logged without the prompt that it quotes', async () => {
  vi.spyOn(services.engine, 'generate').mockRejectedValue(
    new Error(`Bad prompt:\n    at ${MARKER}`),
  );
  const seeker = await createSeeker();
  await seeker.buyProduct('subscription');

  await seeker.requestReading({ ...SPREAD_REQUEST, inputs: { question: MARKER } });

  expect(lines.join('')).toContain('"kind":"spread"');
  expect(lines.join('')).not.toContain(MARKER);
});

test('a database error is logged and answered without the parameters that it quotes', async () => {
  const seeker = await createSeeker();
  await db.$client.query(`alter table records add check (data->>'displayName' <> '${MARKER}')`);

  const body = await seeker.pushRows([createProfileRow({ displayName: MARKER })]);

  expect(lines.join('')).toContain('"code":"23514"');
  expect(lines.join('') + JSON.stringify(body)).not.toContain(MARKER);
});

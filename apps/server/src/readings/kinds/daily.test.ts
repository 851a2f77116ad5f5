import { dailyReadingSchema } from '@fsf/contract/readings';
import { expect, test, vi } from 'vitest';
import { createProfileRow, DAILY_REQUEST, getDateAtUtcOffset } from '../../../test/sample-data';
import { startSuiteServer } from '../../../test/suite-server';

const { db, services, createSeeker } = await startSuiteServer();

test('a daily reading is generated once and then served from storage', async () => {
  const generate = vi.spyOn(services.engine, 'generate');
  const seeker = await createSeeker();

  const first = await seeker.requestReading(DAILY_REQUEST);
  const second = await seeker.requestReading(DAILY_REQUEST);

  expect(first.body.status).toBe('done');
  expect(second.body).toEqual(first.body);
  expect(generate).toHaveBeenCalledOnce();
});

test('concurrent seekers each get their own reading', async () => {
  const birthDates = ['1975-06-15', '1984-06-15', '1990-06-15'];
  const seekers = await Promise.all(birthDates.map((birthDate) => createSeeker({ birthDate })));

  const responses = await Promise.all(
    seekers.map((seeker) => seeker.requestReading(DAILY_REQUEST)),
  );

  expect(responses).toMatchObject(
    birthDates.map((birthDate) => ({ body: { record: { data: { birthDate } } } })),
  );
});

test('devices that ask at the same moment share one generation', async () => {
  const generate = vi.spyOn(services.engine, 'generate');
  const seeker = await createSeeker();

  await Promise.all(Array.from({ length: 10 }, () => seeker.requestReading(DAILY_REQUEST)));

  expect(generate).toHaveBeenCalledOnce();
});

test('the reading is stored under the seeker’s local date', async () => {
  const seeker = await createSeeker();
  const dates = [-12, 14].map(getDateAtUtcOffset);

  for (const date of dates) await seeker.requestReading(DAILY_REQUEST, { 'local-date': date });

  const rows = await seeker.pullRecords('dailyReading');
  expect(rows.map((row) => dailyReadingSchema.parse(row.data).date)).toEqual(dates);
});

test.each([getDateAtUtcOffset(-72), getDateAtUtcOffset(72), 'today'])(
  'a Local-Date that is current nowhere is refused (%#)',
  async (date) => {
    const seeker = await createSeeker();

    const { body } = await seeker.requestReading(DAILY_REQUEST, { 'local-date': date });

    expect(body).toMatchObject({ code: 'invalid_local_date' });
  },
);

test('an edited birth date gives a new reading, at most three times a date', async () => {
  const seeker = await createSeeker();
  const bodies = [];

  for (const birthDate of ['1990-06-15', '1984-06-15', '1990-06-15', '1975-06-15']) {
    await seeker.pushRows([createProfileRow({ birthDate })]);
    bodies.push((await seeker.requestReading(DAILY_REQUEST)).body);
  }

  expect(bodies).toMatchObject([
    { record: { data: { birthDate: '1990-06-15' } } },
    { record: { data: { birthDate: '1984-06-15' } } },
    { record: { data: { birthDate: '1990-06-15' } } },
    { code: 'limit_reached' },
  ]);
});

test('failed generations do not count towards the limit', async () => {
  const seeker = await createSeeker();
  const generate = vi.spyOn(services.engine, 'generate').mockRejectedValue(new Error('HTTP 529'));
  for (let attempt = 0; attempt < 3; attempt += 1) {
    expect((await seeker.requestReading(DAILY_REQUEST)).body).toEqual({ status: 'failed' });
  }
  generate.mockRestore();

  expect((await seeker.requestReading(DAILY_REQUEST)).body.status).toBe('done');
});

test('an account without a profile is asked for one', async () => {
  const seeker = await createSeeker();
  await db.$client.query('delete from records where user_id = $1', [seeker.userId]);

  expect((await seeker.requestReading(DAILY_REQUEST)).body).toMatchObject({
    code: 'profile_required',
  });
});

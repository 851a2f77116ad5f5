import { Body, HourAngle, Observer } from 'astronomy-engine';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fourPillars, getDayPillar, modulo } from '..';
import { toPillarName, toPillarNames } from '../../test/characters';
import { createDateArbitrary, timeArbitrary } from '../../test/date-arbitraries';
import { describeInDeviceZones } from '../../test/device-zones';
import { births } from '../../test/fixtures/births.json';

const CHINA = 'Asia/Shanghai';

describeInDeviceZones('fourPillars', () => {
  test('all 600 reference births agree', () => {
    for (const { date, time, zone, utc, year, month, clock, other } of births) {
      const pillars = fourPillars({ date, time, zone });
      expect(
        {
          ...toPillarNames(pillars),
          instant: pillars.instant,
          other: pillars.other && {
            year: toPillarName(pillars.other.year),
            month: toPillarName(pillars.other.month),
          },
        },
        `${date} ${time} ${zone}`,
      ).toEqual({
        year,
        month,
        day: clock.day,
        hour: clock.hour,
        instant: Date.parse(utc) / 1000,
        other: other ?? undefined,
      });
    }
  });

  test.each([
    ['the year does not turn at Lunar New Year', '2025-01-31', '12:00', { year: '甲辰' }],
    ['the year does not turn at midnight', '2001-02-04', '01:00', { year: '庚辰' }],
    ['the year turns at Li Chun’s instant', '2001-02-04', '03:00', { year: '辛巳' }],
    ['the day lasts until midnight', '2010-03-15', '23:30', { day: '甲子', hour: '丙子' }],
    ['clock time includes summer time', '1988-07-12', '11:30', { hour: '戊午' }],
    ['the hour ignores the device’s zone', '2015-10-20', '09:30', { hour: '己巳' }],
  ])('%s', (_title, date, time, expected) => {
    expect(toPillarNames(fourPillars({ date, time, zone: CHINA }))).toMatchObject(expected);
  });
});

test('solar time removes China’s summer time of 1988', () => {
  const pillars = fourPillars({
    date: '1988-07-12',
    time: '11:30',
    zone: CHINA,
    longitude: 121.46,
  });

  expect(pillars).toMatchObject({
    offsetSeconds: 9 * 3600,
    hour: { stem: 'ding', branch: 'snake' },
  });
});

test('solar time is within 10 seconds of astronomy-engine', () => {
  const birthArbitrary = fc.record({
    date: createDateArbitrary('1900-02-04', '2100-12-31'),
    time: timeArbitrary,
    zone: fc.constantFrom(...new Set(births.map(({ zone }) => zone))),
    longitude: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(birthArbitrary, (birth) => {
      const { instant, localSeconds } = fourPillars(birth);
      const hourAngle = HourAngle(
        Body.Sun,
        new Date(instant * 1000),
        new Observer(0, birth.longitude, 0),
      );
      const difference = modulo(localSeconds - (hourAngle + 12) * 3600, 86_400);
      expect(Math.min(difference, 86_400 - difference)).toBeLessThan(10);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('solar time can move a birth to the previous day', () => {
  const urumqi = { zone: CHINA, longitude: 87.6 };

  expect(fourPillars({ date: '2000-06-15', time: '01:00', ...urumqi }).day).toEqual(
    getDayPillar('2000-06-14'),
  );
});

test('solar time keeps the civil date in a zone across the date line', () => {
  const tonga = { zone: 'Pacific/Tongatapu', longitude: -175.2 };

  expect(fourPillars({ date: '2010-06-15', time: '12:00', ...tonga }).day).toEqual(
    getDayPillar('2010-06-15'),
  );
});

test('a null longitude means clock time, not Greenwich', () => {
  const birth = { date: '1990-02-03', time: '20:00', zone: 'America/Los_Angeles' };

  expect(fourPillars({ ...birth, longitude: null }).hour?.branch).toBe('dog');
});

test('without a zone, a birth near Li Chun has two possible years', () => {
  const { year, other } = fourPillars({ date: '1990-02-03', time: '20:00' });

  expect([year.branch, other?.year.branch]).toEqual(['snake', 'horse']);
});

test.each([
  [{ time: '24:00' }, 'time must be HH:mm'],
  [{ date: '1990-02-30' }, 'date must be an existing'],
  [{ zone: 'Mars/Olympus' }, 'Mars/Olympus'],
  [{ longitude: 200 }, 'longitude must be from -180 to 180'],
])('%o is rejected', (change, message) => {
  expect(() => fourPillars({ date: '1990-02-03', time: '20:00', zone: CHINA, ...change })).toThrow(
    message,
  );
});

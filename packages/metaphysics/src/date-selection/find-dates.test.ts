import fc from 'fast-check';
import { EarthBranch, SolarDay } from 'tyme4ts';
import { expect, test } from 'vitest';
import {
  addDays,
  checkDate,
  countDaysBetween,
  DATE_ACTIVITIES,
  findBetterDates,
  findDates,
  getWeekday,
  listRelaxations,
  parseDay,
  WEEKDAYS,
  type DateQuery,
} from '..';
import { ACTIVITY_SOURCE_NAMES } from '../../scripts/almanac-tables';
import { createDateArbitrary } from '../../test/date-arbitraries';

const TIGER = { birthDate: '1986-09-12' };
const PIG = { birthDate: '1983-06-15' };
const WEDDING: DateQuery = {
  activity: 'wedding',
  from: '2027-01-01',
  to: '2027-12-31',
  people: [TIGER, PIG],
};

const queryArbitrary = fc
  .record({
    activity: fc.constantFrom(...DATE_ACTIVITIES),
    from: createDateArbitrary('2020-01-01', '2060-01-01'),
    people: fc.array(fc.record({ birthDate: createDateArbitrary('1930-01-01', '2020-01-01') }), {
      minLength: 1,
      maxLength: 4,
    }),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  })
  .map((query) => ({ ...query, to: addDays(query.from, 90) }));

test('by tyme4ts, no recommended day is a breaker, a personal clash or listed against the activity', () => {
  const queries = fc.sample(queryArbitrary, { seed: 1, numRuns: 200 });
  const results = queries.flatMap((query) =>
    findDates(query).map(({ date }) => ({ ...query, date })),
  );

  expect(results.length).toBeGreaterThan(2000);
  for (const { date, activity, people } of results) {
    const { year, month, day } = parseDay(date);
    const reference = SolarDay.fromYmd(year, month, day).getSixtyCycleDay();
    const birthYears = people.map(
      ({ birthDate }) => parseDay(birthDate).year - (birthDate.slice(5) < '02-04' ? 1 : 0),
    );
    const protectedBranches = [
      reference.getYear().getEarthBranch(),
      reference.getMonth().getEarthBranch(),
      ...birthYears.map((birthYear) => EarthBranch.fromIndex(birthYear - 4)),
    ];
    const clashingBranch = reference.getSixtyCycle().getEarthBranch().getOpposite();
    const avoidedEntries = reference.getAvoids().map(String);
    expect(protectedBranches.map(String), date).not.toContain(String(clashingBranch));
    expect(avoidedEntries, date).not.toContain(ACTIVITY_SOURCE_NAMES[activity]);
    expect(avoidedEntries, date).not.toContain('诸事不宜');
  }
});

test('only the chosen weekdays are returned', () => {
  const weekdays = findDates({ ...WEDDING, weekdays: ['saturday'] }).map(({ date }) =>
    getWeekday(date),
  );

  expect(new Set(weekdays)).toEqual(new Set(['saturday']));
});

test('results are ordered best first', () => {
  const scores = findDates(WEDDING).map(({ score }) => score);

  expect(new Set(scores).size).toBeGreaterThan(1);
  expect(scores).toEqual(scores.toSorted((first, second) => second - first));
});

test('a range that runs backward is rejected', () => {
  expect(() => findDates({ ...WEDDING, to: '2026-12-31' })).toThrow('must not be before from');
});

test('an unknown activity is rejected with the known ones', () => {
  expect(() => findDates({ ...WEDDING, activity: 'surgery' as 'wedding' })).toThrow(
    'activity must be one of wedding, moving',
  );
});

test('the better dates for an excluded day are the three nearest good ones', () => {
  const date = '2027-06-10';
  const nearestDistances = findDates(WEDDING)
    .filter(({ rating }) => rating === 'good')
    .map((verdict) => Math.abs(countDaysBetween(date, verdict.date)))
    .sort((first, second) => first - second)
    .slice(0, 3);

  const betterDates = findBetterDates(date, WEDDING, '2027-01-07');

  expect(checkDate(date, WEDDING).rating).toBe('caution');
  expect(betterDates.map((verdict) => Math.abs(countDaysBetween(date, verdict.date)))).toEqual(
    nearestDistances,
  );
});

test('no better date is offered in the past', () => {
  expect(findBetterDates('2020-06-10', WEDDING, '2027-01-07')).toEqual([]);
});

test('a search that only one person’s clash empties names that person', () => {
  const [monkeyDay] = findDates({ ...WEDDING, people: [PIG] }).filter(
    ({ almanac }) => almanac.pillar.branch === 'monkey',
  );
  const date = String(monkeyDay?.date);

  const relaxations = listRelaxations({ ...WEDDING, from: date, to: date });

  expect(relaxations).toMatchObject([
    { rule: 'range' },
    { rule: 'person', personIndex: 0, dateCount: 1 },
  ]);
});

test('a search within Ghost Month offers to allow it, or to search a month longer', () => {
  const query = { ...WEDDING, from: '2027-08-02', to: '2027-08-31', avoidGhostMonth: true };

  expect(findDates(query)).toEqual([]);
  expect(listRelaxations(query)).toMatchObject([
    { rule: 'ghostMonth' },
    { rule: 'range', to: '2027-09-30' },
  ]);
});

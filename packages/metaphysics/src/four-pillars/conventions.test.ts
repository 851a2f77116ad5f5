import { expect, test } from 'vitest';
import {
  findYearDisagreement,
  listDifferingConventions,
  type BirthDetails,
  type TimeBasis,
} from '..';
import { toPillarNames } from '../../test/characters';
import { births } from '../../test/fixtures/births.json';

const SHANGHAI = { zone: 'Asia/Shanghai', longitude: 121.46 };
const LOS_ANGELES_BIRTH: BirthDetails = {
  birthDate: '1990-02-03',
  birthTime: '20:00',
  birthplace: { zone: 'America/Los_Angeles', longitude: -118.24 },
  gender: 'male',
};

/** The changed pillars of each listed convention. */
function getChanges(person: BirthDetails, timeBasis: TimeBasis) {
  return Object.fromEntries(
    listDifferingConventions({ ...person, timeBasis }).map(
      ({ convention, pillars, changedPositions }) => [
        convention,
        changedPositions.map((position) => toPillarNames(pillars)[position]).join(' '),
      ],
    ),
  );
}

test('an evening birth in Los Angeles after Li Chun differs only when read as China time', () => {
  expect(getChanges(LOS_ANGELES_BIRTH, 'solar')).toEqual({ chinaTime: '己巳 丁丑' });
});

test.each([
  ['2015-10-20', '09:30', 'solar', {}],
  ['2025-01-31', '12:00', 'solar', { lunarNewYear: '乙巳' }],
  ['2010-03-15', '23:30', 'solar', { dayAt23: '乙丑' }],
  ['1988-07-12', '11:30', 'solar', { clockTime: '戊午' }],
  ['1988-07-12', '11:30', 'clock', { solarTime: '丁巳' }],
] as const)('Shanghai, %s %s by %s time lists %o', (birthDate, birthTime, timeBasis, expected) => {
  expect(getChanges({ birthDate, birthTime, birthplace: SHANGHAI }, timeBasis)).toEqual(expected);
});

test('the day that turns at 23:00 agrees on all 600 reference births', () => {
  for (const { date, time, zone, clock } of births) {
    const person = {
      birthDate: date,
      birthTime: time ?? undefined,
      birthplace: { zone, longitude: 0 },
    };
    expect(getChanges(person, 'clock').dayAt23 ?? clock.day, date).toBe(clock.day23);
  }
});

test('the Los Angeles birth is Snake, Kua 2 by the date and Horse, Kua 1 by the instant', () => {
  expect(findYearDisagreement(LOS_ANGELES_BIRTH)).toMatchObject({
    byDate: { pillar: { branch: 'snake' }, kua: 2 },
    byInstant: { pillar: { branch: 'horse' }, kua: 1 },
  });
});

test('no disagreement is claimed while an unknown birthplace leaves the year open', () => {
  expect(findYearDisagreement({ birthDate: '1990-02-04', birthTime: '01:00' })).toBeUndefined();
});

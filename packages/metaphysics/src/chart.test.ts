import { expect, test } from 'vitest';
import { describeInDeviceZones } from '../test/device-zones';
import { births } from '../test/fixtures/births.json';
import {
  deriveChart,
  findFestivalAnimal,
  getElementBalance,
  getElementShares,
  getSeasonElement,
  getYearSign,
  isCuspBirth,
} from '.';

describeInDeviceZones('deriveChart', () => {
  test('all 600 reference births agree on animal, element and Kua', () => {
    for (const { date, spec } of births) {
      const sign = { zodiac: spec.zodiac.toLowerCase(), yearElement: spec.element };
      expect(deriveChart({ birthDate: date, gender: 'male' }), date).toMatchObject({
        ...sign,
        kua: spec.kuaMale,
      });
      expect(deriveChart({ birthDate: date, gender: 'female' }).kua, date).toBe(spec.kuaFemale);
    }
  });
});

test.each([
  ['1990-01-20', 'snake', 'earth'],
  ['1990-01-30', 'snake', 'earth'],
  ['1990-02-03', 'snake', 'earth'],
  ['1990-02-04', 'horse', 'metal'],
  ['2001-02-04', 'snake', 'metal'],
])('the year turns on 4 February: %s is %s, %s', (birthDate, zodiac, yearElement) => {
  expect(getYearSign(birthDate)).toEqual({ zodiac, yearElement });
});

test('a birth between 4 February and Lunar New Year takes the new year’s Kua', () => {
  expect(deriveChart({ birthDate: '1996-02-12', gender: 'female' })).toMatchObject({
    zodiac: 'rat',
    kua: 2,
    kuaGroup: 'west',
  });
});

test('January 2000 uses the formula for years before 2000', () => {
  expect(deriveChart({ birthDate: '2000-01-20', gender: 'male' }).kua).toBe(1);
});

test('each element share names its source', () => {
  expect(getElementShares('1990-01-20')).toEqual([
    { rule: 'yearStem', stem: 'ji', element: 'earth', weight: 40 },
    { rule: 'yearBranch', branch: 'snake', element: 'fire', weight: 30 },
    { rule: 'season', element: 'earth', weight: 30 },
  ]);
});

test('shares of one element add up', () => {
  expect(deriveChart({ birthDate: '1990-01-20', gender: 'male' }).elementScores).toEqual({
    wood: 0,
    fire: 30,
    earth: 70,
    metal: 0,
    water: 0,
  });
});

test.each([
  ['wood', '02-04', '04-16'],
  ['earth', '04-17', '05-04'],
  ['fire', '05-05', '07-19'],
  ['earth', '07-20', '08-06'],
  ['metal', '08-07', '10-19'],
  ['earth', '10-20', '11-06'],
  ['water', '11-07', '01-16'],
  ['earth', '01-17', '02-03'],
])('a %s season runs from %s to %s', (element, firstDay, lastDay) => {
  expect([firstDay, lastDay].map((day) => getSeasonElement(`1990-${day}`))).toEqual([
    element,
    element,
  ]);
});

test('the weakest element is the first missing one in the generating cycle', () => {
  expect(getElementBalance({ wood: 30, fire: 40, earth: 0, metal: 30, water: 0 })).toEqual({
    weakest: 'earth',
    strongest: 'fire',
    missing: ['earth', 'water'],
  });
});

test('only 3 to 5 February are on the cusp', () => {
  const dates = ['1990-02-02', '1990-02-03', '1990-02-05', '1990-02-06', '1990-03-04'];

  expect(dates.filter(isCuspBirth)).toEqual(['1990-02-03', '1990-02-05']);
});

test.each([
  ['1996-02-12', { animal: 'pig', lunarNewYear: '1996-02-19' }],
  ['1990-01-27', { animal: 'horse', lunarNewYear: '1990-01-27' }],
  ['1990-01-26', undefined],
  ['1996-02-19', undefined],
])('the festival animal of %s is %o', (birthDate, expected) => {
  expect(findFestivalAnimal(birthDate)).toEqual(expected);
});

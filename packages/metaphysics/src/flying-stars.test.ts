import { expect, test } from 'vitest';
import { toPillarName } from '../test/characters';
import { describeInDeviceZones } from '../test/device-zones';
import afflictions from '../test/fixtures/afflictions.json';
import { chartsByCentre, years } from '../test/fixtures/centre-stars.json';
import {
  addMonths,
  createRange,
  flyStars,
  getAfflictions,
  getAnnualStars,
  getLuckiestSectors,
  getMonthlyStars,
  getPeriod,
  getSectorsOfConcern,
  getYearPillar,
  KUAS,
  rateStar,
  STARS,
} from '.';

describeInDeviceZones('flying stars', () => {
  test('the period, annual star and monthly stars agree from 1900 to 2100', () => {
    const actual = years.map(({ year }) => ({
      year,
      pillar: toPillarName(getYearPillar(year)),
      period: getPeriod(year),
      centre: getAnnualStars(year).C,
      months: createRange(0, 11).map(
        (index) => getMonthlyStars(addMonths(`${year}-02-15`, index)).stars.C,
      ),
    }));

    expect(actual).toEqual(years);
  });

  test('all nine flown charts agree', () => {
    expect(Object.fromEntries(STARS.map((star) => [star, flyStars(star)]))).toEqual(chartsByCentre);
  });

  test('the afflictions agree from 2020 to 2035', () => {
    const actual = afflictions.years.map(({ year }) => {
      const { taiSui, suiPo, threeKillings, fiveYellow } = getAfflictions(year);
      const sanShaMountains = threeKillings.mountains.map(({ code }) => code);
      return {
        year,
        taiSui: taiSui.code,
        suiPo: suiPo.code,
        sanSha: threeKillings.direction,
        sanShaMountains,
        fiveYellow,
      };
    });

    expect(afflictions.years).toMatchObject(actual);
  });
});

test('a month’s stars last from one solar term to the eve of the next month’s', () => {
  expect(getMonthlyStars('2027-01-07')).toMatchObject({ from: '2027-01-05', to: '2027-02-03' });
});

test.each([
  ['good', [1, 4, 6, 8, 9]],
  ['neutral', [3, 7]],
  ['caution', [2, 5]],
])('the %s stars are %j', (rating, expected) => {
  expect(STARS.filter((star) => rateStar(star) === rating)).toEqual(expected);
});

test('the luckiest sectors are the good directions with lucky stars, best first', () => {
  expect(getLuckiestSectors(1, 2026)).toEqual([
    { sector: 'SE', star: 9, mansion: 'shengQi' },
    { sector: 'E', star: 8, mansion: 'tianYi' },
    { sector: 'N', star: 6, mansion: 'fuWei' },
  ]);
});

test.each(KUAS)('Kua %i has a lucky sector in every year of the cycle', (kua) => {
  expect(
    createRange(2026, 2034).filter((year) => getLuckiestSectors(kua, year).length === 0),
  ).toEqual([]);
});

test('the sectors of concern hold stars 5 and 2', () => {
  expect(getSectorsOfConcern(2026)).toEqual([
    { sector: 'S', star: 5 },
    { sector: 'NW', star: 2 },
  ]);
});

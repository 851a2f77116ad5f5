import { expect, test } from 'vitest';
import { describeInDeviceZones } from '../test/device-zones';
import { kuas } from '../test/fixtures/eight-mansions.json';
import { years } from '../test/fixtures/kua.json';
import { calculateKua, getBestDirection, getKuaDirections, getKuaGroup, KUAS } from '.';

describeInDeviceZones('Kua', () => {
  test('every reference year agrees for both genders', () => {
    const actual = years.map(({ year }) => ({
      year,
      male: calculateKua(year, 'male'),
      female: calculateKua(year, 'female'),
    }));

    expect(actual).toEqual(years);
  });

  test('all 64 Eight Mansions cells agree', () => {
    const actual = KUAS.map((kua) => ({
      kua,
      group: getKuaGroup(kua),
      ...Object.fromEntries(
        getKuaDirections(kua).map(({ mansion, direction }) => [mansion, direction]),
      ),
    }));

    expect(kuas).toMatchObject(actual);
  });
});

test.each([
  [1985, 'male', 6],
  [1986, 'male', 2],
  [2003, 'female', 9],
  [1900, 'male', 1],
  [1900, 'female', 8],
] as const)('%i, %s is Kua %i', (year, gender, expected) => {
  expect(calculateKua(year, gender)).toBe(expected);
});

test('the best direction is Sheng Qi', () => {
  expect(KUAS.map(getBestDirection)).toEqual(kuas.map(({ shengQi }) => shengQi));
});

test.each([1899, 2100, 1985.5, NaN])('the year %d is rejected', (year) => {
  expect(() => calculateKua(year, 'male')).toThrow('chineseYear must be from 1900 to 2099');
});

import { expect, test } from 'vitest';

import { groupHolidaysByYear } from './country-holidays';

function listHolidayNames(country: string, date: string) {
  const year = Number(date.slice(0, 4));
  const holidays = groupHolidaysByYear(country, [year])[year];
  return holidays.filter((holiday) => holiday.date === date).map(({ name }) => name);
}

test.each([
  ['a holiday kept in most of a country', 'GB', '2027-08-30', 'Summer bank holiday'],
  ['the last day of a multi-day holiday', 'KR', '2027-09-16', 'Korean Thanksgiving'],
  ['the gazetted Hari Raya Puasa', 'SG', '2023-04-22', 'Hari Raya Puasa'],
  ['the gazetted Hari Raya Haji', 'SG', '2023-06-29', 'Hari Raya Haji'],
  ['a holiday that the source omits', 'SG', '2027-05-20', 'Vesak Day'],
])('lists %s', (_description, country, date, expectedName) => {
  expect(listHolidayNames(country, date)).toEqual([expectedName]);
});

test('omits a holiday that only Scotland keeps', () => {
  expect(listHolidayNames('GB', '2027-08-02')).toEqual([]);
});

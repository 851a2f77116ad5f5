import { SolarDay } from 'tyme4ts';
import { expect, test } from 'vitest';
import { addDays, ALMANAC_RANGE, almanacDay, getLunarNewYear, listAlmanacDays, parseDay } from '..';
import {
  ACTIVITY_SOURCE_NAMES,
  buildCalendarTable,
  buildListingTable,
} from '../../scripts/almanac-tables';
import { toAlmanacNames, toPillarName } from '../../test/characters';
import { describeInDeviceZones } from '../../test/device-zones';
import { days } from '../../test/fixtures/days.json';
import { dates as lunarNewYears } from '../../test/fixtures/lunar-new-year.json';
import calendarTable from './calendar.generated.json';
import listingTable from './listings.generated.json';
import { getSolarMonthStartInstant } from './solar-terms';

describeInDeviceZones('the almanac', () => {
  test('all 400 reference days agree', () => {
    expect(days).toMatchObject(days.map(({ date }) => toAlmanacNames(almanacDay(date))));
  });

  test('every Lunar New Year from 1920 to 2050 agrees', () => {
    expect(Object.keys(lunarNewYears).map((year) => getLunarNewYear(Number(year)))).toEqual(
      Object.values(lunarNewYears),
    );
  });
});

test('the committed tables are what tyme4ts generates', () => {
  expect(calendarTable).toEqual(buildCalendarTable());
  expect(listingTable).toEqual(buildListingTable());
});

test('every 37th day from 1900 to 2100 agrees with tyme4ts', () => {
  const sample = listAlmanacDays(ALMANAC_RANGE.from, ALMANAC_RANGE.to).filter(
    (_, index) => index % 37 === 0,
  );
  const filterSupportedEntries = (entries: object[]) =>
    Object.values(ACTIVITY_SOURCE_NAMES).filter((name) => entries.map(String).includes(name));

  for (const actual of sample) {
    const { year, month, day } = parseDay(actual.date);
    const solarDay = SolarDay.fromYmd(year, month, day);
    const cycleDay = solarDay.getSixtyCycleDay();
    const lunarDay = solarDay.getLunarDay();
    const lunarMonth = lunarDay.getLunarMonth();
    expect({
      ...toAlmanacNames(actual),
      year: toPillarName(actual.yearPillar),
      suits: actual.suits.map((activity) => ACTIVITY_SOURCE_NAMES[activity]),
      avoids: actual.avoids.map((activity) => ACTIVITY_SOURCE_NAMES[activity]),
      isYellowPath: actual.isYellowPath,
    }).toEqual({
      date: actual.date,
      day: cycleDay.getSixtyCycle().getName(),
      month: cycleDay.getMonth().getName(),
      year: cycleDay.getYear().getName(),
      officer: cycleDay.getDuty().getName(),
      mansion: cycleDay.getTwentyEightStar().getName(),
      lunar: { month: lunarMonth.getMonth(), day: lunarDay.getDay(), leap: lunarMonth.isLeap() },
      term: solarDay.getTermDay().getDayIndex() === 0 ? solarDay.getTerm().getName() : null,
      suits: filterSupportedEntries(cycleDay.getRecommends()),
      avoids: filterSupportedEntries(cycleDay.getAvoids()),
      isYellowPath: cycleDay.getTwelveStar().getEcliptic().getName() === '黄道',
    });
  }
});

test('a day is the eve of a term exactly when the next day starts it', () => {
  for (const { date, eveOfTerm } of listAlmanacDays('2027-01-01', '2027-12-31')) {
    const nextDay = almanacDay(addDays(date, 1));
    expect(eveOfTerm, date).toBe(nextDay.isTermStart ? nextDay.term : undefined);
  }
});

test.each([
  ['2027-02-06', { month: 1, day: 1, leap: false }],
  ['2027-02-09', { month: 1, day: 4, leap: false }],
  ['2033-08-25', { month: 8, day: 1, leap: false }],
  ['2033-12-31', { month: 11, day: 10, leap: true }],
])('%s, which other calendars get wrong, is %o', (date, expected) => {
  expect(almanacDay(date).lunar).toEqual(expected);
});

test('Li Chun 2026 is on 4 February at 04:02, China time', () => {
  const minuteStart = Math.floor(getSolarMonthStartInstant(2026 * 12) / 60) * 60;

  expect(new Date(minuteStart * 1000)).toEqual(new Date('2026-02-04T04:02+08:00'));
});

test.each(['1899-12-31', '2101-01-01'])('%s is outside the almanac', (date) => {
  expect(() => almanacDay(date)).toThrow('date must be from 1900-01-01 to 2100-12-31');
});

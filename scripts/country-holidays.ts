import { addDays } from '@fsf/metaphysics';
import Holidays from 'date-holidays';

const DAY_MS = 86_400_000;

/** Holidays that date-holidays lists only for past years, by country and in its rule syntax. */
const ADDED_RULES: Partial<Record<string, Record<string, string>>> = {
  SG: { 'chinese 04-0-15 and if sunday then next monday since 2027': 'Vesak Day' },
};

type HolidayDay = { date: string; name: string };

/** One entry for each day of each public holiday in a country, or in one of its states. */
function listHolidayDays(year: number, country: string, state?: string): HolidayDay[] {
  const holidays = new Holidays({ country, state }, { types: ['public'] });
  for (const [rule, name] of Object.entries(ADDED_RULES[country] ?? {})) {
    holidays.setHoliday(rule, name);
  }
  return holidays.getHolidays(year, 'en').flatMap(({ date, name, start, end }) => {
    // `date` is local, whereas `start` is an instant and may be sunset on the eve.
    const dayCount = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
    return Array.from({ length: dayCount }, (_day, index) => ({
      date: addDays(date.slice(0, 10), index),
      name,
    }));
  });
}

/** The national holidays, and the days that more than half of the listed states keep. */
function listCountryHolidayDays(year: number, country: string): HolidayDay[] {
  const nationalDays = listHolidayDays(year, country);
  const states = Object.keys(new Holidays().getStates(country) ?? {});
  const daysByState = states.map((state) => listHolidayDays(year, country, state));

  const hasDate = (days: HolidayDay[], date: string) => days.some((day) => day.date === date);
  const majorityDays = daysByState
    .flat()
    .filter(({ date }) => !hasDate(nationalDays, date))
    .filter(
      ({ date }) => daysByState.filter((days) => hasDate(days, date)).length > states.length / 2,
    );

  // States name one day differently. Sorting by frequency lets the most common name win below.
  const countName = ({ name }: HolidayDay) =>
    majorityDays.filter((day) => day.name === name).length;
  const sortedDays = majorityDays.toSorted((left, right) => countName(left) - countName(right));
  return [...nationalDays, ...new Map(sortedDays.map((day) => [day.date, day])).values()];
}

export function groupHolidaysByYear(country: string, years: number[]) {
  // A holiday of several days can start in the year before.
  const days = [Math.min(...years) - 1, ...years].flatMap((year) =>
    listCountryHolidayDays(year, country),
  );
  const records = [
    ...new Map(days.map((day) => [day.date + day.name, { ...day, country }])).values(),
  ];
  records.sort((left, right) => left.date.localeCompare(right.date));
  return Object.fromEntries(
    years.map((year) => [year, records.filter(({ date }) => date.startsWith(String(year)))]),
  );
}

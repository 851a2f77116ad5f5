import type { Database } from './database';

export interface Holiday {
  date: string;
  name: string;
  country: string;
}

type HolidaysByCountryAndYear = Partial<Record<string, Partial<Record<number, Holiday[]>>>>;

/**
 * Reads a country's public holidays, filling the table from the bundled file on first use.
 * A release that corrects a year that phones may have loaded empties the table in a migration.
 */
export async function loadHolidays(
  database: Database,
  country: string,
  year: number,
): Promise<Holiday[]> {
  const storedHolidays = await database.query<Holiday>(
    'SELECT date, name, country FROM holidays WHERE country = ? AND date BETWEEN ? AND ? ORDER BY date',
    [country, `${year}-01-01`, `${year}-12-31`],
  );
  if (storedHolidays.length > 0) return storedHolidays;

  const { default: file } = await import('./holidays.generated.json');
  const countries: HolidaysByCountryAndYear = file.countries;
  const holidays = countries[country]?.[year] ?? [];
  await database.query(
    `REPLACE INTO holidays (country, date, name)
     SELECT value ->> 'country', value ->> 'date', value ->> 'name' FROM json_each(?)`,
    [JSON.stringify(holidays)],
  );
  return holidays;
}

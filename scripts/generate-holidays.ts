// Writes the bundled public holidays and country names. Run it each year: npm run generate:holidays
import { writeFile } from 'node:fs/promises';

import Holidays from 'date-holidays';

import { groupHolidaysByYear } from './country-holidays';

const DATA_DIRECTORY = new URL('../apps/mobile/src/data/', import.meta.url);
const YEAR_OFFSETS = [-1, 0, 1, 2, 3, 4, 5];
const ATTRIBUTION =
  'Adapted from date-holidays (github.com/commenthol/date-holidays) by commenthol and contributors. Licensed under CC BY-SA 4.0.';

/** CLDR names these regions, but ISO 3166-1 does not assign them to a country. */
const NON_COUNTRY_REGIONS = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

function listCountries() {
  const regionNames = new Intl.DisplayNames('en-GB', { type: 'region', fallback: 'none' });
  const letters = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  return (
    letters
      .flatMap((first) => letters.map((second) => first + second))
      // A withdrawn code, such as DD, resolves to its successor.
      .filter((code) => new Intl.Locale(`und-${code}`).region === code)
      .filter((code) => !NON_COUNTRY_REGIONS.includes(code))
      .flatMap((code) => {
        const name = regionNames.of(code);
        return name ? [{ code, name }] : [];
      })
      .sort((left, right) => left.name.localeCompare(right.name, 'en-GB'))
  );
}

const years = YEAR_OFFSETS.map((offset) => new Date().getFullYear() + offset);
const countries = Object.fromEntries(
  Object.keys(new Holidays().getCountries()).map((country) => [
    country,
    groupHolidaysByYear(country, years),
  ]),
);
await writeFile(
  new URL('holidays.generated.json', DATA_DIRECTORY),
  JSON.stringify({ attribution: ATTRIBUTION, countries }),
);
await writeFile(
  new URL('countries.generated.json', DATA_DIRECTORY),
  JSON.stringify(listCountries()),
);

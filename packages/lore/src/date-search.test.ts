import { checkDate, DATE_ACTIVITIES, listAlmanacDays, type DateActivity } from '@fsf/metaphysics';
import { expect, test } from 'vitest';
import { findBannedTerms } from './banned-terms';
import { explainDateVerdict } from './date-search';

const PEOPLE = [
  { name: 'Ana', isSeeker: true, birthDate: '1986-09-12' },
  { name: 'Mei', isSeeker: false, birthDate: '1984-06-15' },
];
const DATES = listAlmanacDays('2027-01-01', '2027-04-30').map(({ date }) => date);

function explainDate(date: string, activity: DateActivity = 'wedding') {
  return explainDateVerdict(checkDate(date, { activity, people: PEOPLE }), PEOPLE);
}

test('a Monkey day is explained with each person’s own animal', () => {
  expect(explainDate('2027-01-17').points.map(({ text }) => text)).toEqual(
    expect.arrayContaining([
      'This Monkey day stands opposite your Tiger year.',
      'This Monkey day sides with Mei’s Rat year.',
    ]),
  );
});

test.each([' you', ' Mei'])('every day has a point about%s', (suffix) => {
  const datesWithoutPoint = DATES.filter(
    (date) => !explainDate(date).points.some(({ title }) => title.endsWith(suffix)),
  );

  expect(datesWithoutPoint).toEqual([]);
});

test.each(DATE_ACTIVITIES)('no explanation for %s holds a banned term', (activity) => {
  expect(findBannedTerms(JSON.stringify(DATES.map((date) => explainDate(date, activity))))).toEqual(
    [],
  );
});

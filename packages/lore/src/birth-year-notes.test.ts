import { expect, test } from 'vitest';

import { findFestivalNote, getBirthYearNotes } from './birth-year-notes';

// Lunar New Year fell on 27 January 1990 and on 19 February 1996.
test.each([
  ['1990-01-20', []],
  ['1990-01-30', ['You may know yourself as a Horse']],
  ['1990-02-03', ['You may know yourself as a Horse', 'You were born on the cusp']],
  ['1990-02-05', ['You were born on the cusp']],
  ['1996-02-12', ['You may know yourself as a Pig']],
  ['1996-02-19', []],
])('a birth on %s gets the notes %j', (birthDate, expected) => {
  expect(getBirthYearNotes(birthDate).map(({ title }) => title)).toEqual(expected);
});

test('the festival note gives the festival date and the chart animal', () => {
  expect(getBirthYearNotes('1996-02-12')[0]?.text).toMatch(/19 February 1996.*you are a Rat/);
});

test('the festival note can be about a saved person', () => {
  expect(findFestivalNote('1996-02-12', 'Jun')?.title).toBe('You may know Jun as a Pig');
});

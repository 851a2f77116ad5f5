import { expect, test } from 'vitest';
import { findBannedTerms } from './banned-terms';

test.each([
  ['As a Scorpio you feel this deeply.', 'scorpio'],
  ['Your HOROSCOPE is bright.', 'horoscope'],
  ['The Moon is in Cancer tonight.', 'in cancer'],
  ['Mars stirs your temper.', 'mars'],
  ['Tai Sui, or Jupiter, sits in the south.', 'jupiter'],
  ['Your mount of Apollo is full.', 'mount of apollo'],
  ['This is like the three of cups.', 'three of cups'],
  ['You drew the Tower.', 'the tower'],
  ['It is a Major Arcana card.', 'major arcana'],
])('finds the term in %j', (text, expectedTerm) => {
  expect(findBannedTerms(text)).toEqual([expectedTerm]);
});

test.each([
  'Today’s lunar mansion is the Chariot.',
  'Water is in the ascendant, so move the Venus flytrap.',
  'One crack mars the bowl.',
  'Cinnabar contains mercury, so wash your hands.',
  'Cancer is a matter for a doctor.',
  'Move the library shelves, which vary in height.',
  'The tower across the road faces your door.',
  'Set out two cups for the lovers of tea.',
  'Star 9 signals a celebration in your zodiac year.',
])('finds nothing in %j', (text) => {
  expect(findBannedTerms(text)).toEqual([]);
});

import { findBannedTerms } from '@fsf/lore/banned-terms';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { getSpreadSections, SPREADS } from '@fsf/lore/spreads';
import { createRange, deriveChart, drawCardNumbers } from '@fsf/metaphysics';
import { expect, test } from 'vitest';
import { composeSpread } from '.';

// Fire Tiger, Kua 1 (Water trigram), with no Earth and no Water.
const chart = deriveChart({ birthDate: '1986-09-12', gender: 'female' });

function getSectionText(key: string, inputs: Parameters<typeof composeSpread>[1]) {
  return composeSpread(chart, inputs).find((section) => section.key === key)?.text;
}

test.each(SPREADS)('$id fills every section with permitted text over 100 draws', (spread) => {
  for (const seed of createRange(1, 100)) {
    const cardNumbers = drawCardNumbers(spread.cardCount, String(seed));
    const sections = composeSpread(chart, { spreadId: spread.id, cardNumbers });

    expect(sections).toEqual(
      getSpreadSections(spread).map((section) => ({
        ...section,
        text: expect.stringMatching(/^“?[A-Z].+\.$/s),
      })),
    );
    expect(findBannedTerms(sections.map(({ text }) => text).join(' '))).toEqual([]);
  }
});

test('a card is read in the theme of its position', () => {
  const inputs = { spreadId: 'life' as const, cardNumbers: createRange(1, 9) };

  expect(getSectionText('career', inputs)).toContain(getHexagramText(1).career);
  expect(getSectionText('love', inputs)).toContain(getHexagramText(2).love);
});

test('the same card reads differently in two positions of one theme', () => {
  expect(getSectionText('affinity', { spreadId: 'love', cardNumbers: [31, 1, 2] })).not.toBe(
    getSectionText('share', { spreadId: 'love', cardNumbers: [1, 31, 2] }),
  );
});

test('a one-card spread takes its theme from the question', () => {
  const text = getSectionText('pivot', {
    spreadId: 'answer',
    cardNumbers: [46],
    question: 'Should I ask for a promotion?',
  });

  expect(text).toContain(getHexagramText(46).career);
});

test('a single card reveals its nuclear hexagram: 64 lies inside 63', () => {
  expect(getSectionText('pattern', { spreadId: 'answer', cardNumbers: [63] })).toContain(
    'a second figure, “Not Yet”',
  );
});

test('two cards are compared by the elements of their lower trigrams', () => {
  expect(getSectionText('pattern', { spreadId: 'love', cardNumbers: [1, 29, 30] })).toContain(
    'The Water of “Deep Water” checks the Fire of “Radiance”',
  );
});

test.each([
  ['the year element', '“Gentleness” is a Wood card, fuel for your Fire'],
  ['a missing element', 'no Earth of its own, and “Receiving” lends you some'],
  ['the Kua', '“Waiting” make Water, the sign of your Kua 1'],
])('the cards are related to %s', (_subject, expectedText) => {
  expect(getSectionText('chart', { spreadId: 'love', cardNumbers: [2, 57, 5] })).toContain(
    expectedText,
  );
});

test('a question is answered from the card that the seeker can act on', () => {
  const text = getSectionText('pattern', {
    spreadId: 'career',
    cardNumbers: [1, 2, 5, 3],
    question: 'Is it time to ask for more?',
  });

  expect(text).toContain('“Waiting” makes it a matter of patience, timing and confidence.');
});

test('when most cards disagree with the card that gives the action, that card has the last word', () => {
  // 61 and 40 advise advancing. 2, in the seeker's own position, advises waiting.
  expect(getSectionText('pattern', { spreadId: 'love', cardNumbers: [61, 2, 40] })).toMatch(
    /For now, though, follow “Receiving”.*: give it time\.$/,
  );
});

test('a medical question gets a referral in place of an answer', () => {
  const text = getSectionText('pattern', {
    spreadId: 'wellbeing',
    cardNumbers: [2, 3, 1],
    question: 'Should I stop my medication?',
  });

  expect(text).toMatch(/a doctor’s word comes before mine\.$/);
});

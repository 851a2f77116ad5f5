import { deriveChart, type MeasuredHand } from '@fsf/metaphysics';
import { expect, test } from 'vitest';
import { findBannedTerms } from './banned-terms';
import * as palmLore from './palm';
import * as palmMeanings from './palm-meanings';
import { composePalmSections } from './palm-reading';

const FIRE_TIGER = deriveChart({ birthDate: '1986-09-12', gender: 'female' });
const METAL_HORSE = deriveChart({ birthDate: '1990-06-15', gender: 'female' });

const HAND: MeasuredHand = {
  side: 'left',
  isOwnHand: true,
  usesStoredTraits: false,
  kuaPalace: 'kan',
  traits: {
    shape: 'wood',
    isShapeConfirmed: false,
    lines: {
      heart: { length: 'long', course: 'curved', endPalace: 'xun' },
      head: { length: 'short', course: 'level', endPalace: 'mingTang' },
    },
  },
};

function getSectionText(key: string) {
  return composePalmSections(FIRE_TIGER, HAND).find((section) => section.key === key)?.text;
}

test('a measured line is described by its length and course', () => {
  expect(getSectionText('heart')).toContain(
    'The heart line is long and curves up towards the fingers.',
  );
});

test('an unmeasured line is called not clear', () => {
  expect(getSectionText('fate')).toContain('The fate line is not clear in this photo.');
});

test('three clear main lines are read together', () => {
  const life = { length: 'long', course: 'close', endPalace: 'kan' } as const;
  const hand = { ...HAND, traits: { ...HAND.traits, lines: { ...HAND.traits.lines, life } } };

  const [overview] = composePalmSections(FIRE_TIGER, hand);

  expect(overview?.text).toContain('This is a natural host');
});

test('the hand’s shape is related to the seeker’s year', () => {
  expect(getSectionText('shape')).toContain('Wood feeds your Fire year');
});

test('someone else’s hand is read without the seeker’s chart', () => {
  const otherHand = { ...HAND, isOwnHand: false, kuaPalace: undefined };

  expect(composePalmSections(FIRE_TIGER, otherHand)).toEqual(
    composePalmSections(METAL_HORSE, otherHand),
  );
});

test('the palm lore has no banned term', () => {
  expect(findBannedTerms(JSON.stringify([palmLore, palmMeanings]))).toEqual([]);
});

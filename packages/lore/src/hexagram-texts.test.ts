import { expect, test } from 'vitest';
import { findBannedTerms } from './banned-terms';
import { getHexagramText } from './hexagram-texts';
import { HEXAGRAMS } from './hexagrams';

const texts = HEXAGRAMS.flatMap(({ number }) => Object.values({ ...getHexagramText(number) }));

function findDuplicates(items: string[]): string[] {
  return [...items].sort().filter((item, index, sorted) => item === sorted[index - 1]);
}

test('each of the 64 cards has eight texts in whole sentences', () => {
  expect(texts).toHaveLength(64 * 8);
  expect(texts.filter((text) => !/^[A-Z].{20,}\.$/.test(text))).toEqual([]);
});

test('no two cards have the same name', () => {
  expect(findDuplicates(HEXAGRAMS.flatMap(({ name, chinese }) => [name, chinese]))).toEqual([]);
});

test('no sentence occurs twice in the deck', () => {
  const sentences = texts.flatMap((text) => text.toLowerCase().split(/(?<=\.) /));

  expect(findDuplicates(sentences)).toEqual([]);
});

test('no run of seven words occurs twice in the deck', () => {
  const runs = texts.flatMap((text) => {
    const words = text
      .toLowerCase()
      .split(/[^a-z’]+/)
      .filter(Boolean);
    return words.slice(6).map((_, index) => words.slice(index, index + 7).join(' '));
  });

  expect(findDuplicates(runs)).toEqual([]);
});

test('the deck has no term of Western astrology or tarot', () => {
  const labels = HEXAGRAMS.flatMap(({ name, keywords }) => [name, ...keywords]);

  expect(findBannedTerms([...labels, ...texts].join('\n'))).toEqual([]);
});

test('no text promises a cure or a gain', () => {
  const promise = /\b(guarantee\w*|cures?|heals?|will (recover|profit|earn|win|be rich))\b/i;

  expect(texts.filter((text) => promise.test(text))).toEqual([]);
});

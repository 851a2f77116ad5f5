import { expect, test } from 'vitest';
import { hexagrams, trigrams } from '../test/fixtures/hexagrams.json';
import { getHexagramFigure, HEXAGRAM_FIGURES, TRIGRAM_FACTS, TRIGRAMS } from '.';

test('the eight trigrams agree with the reference', () => {
  expect(trigrams).toMatchObject(
    TRIGRAMS.map((id) => ({ id, ...TRIGRAM_FACTS[id], lines: TRIGRAM_FACTS[id].lines.join('') })),
  );
});

test('the 64 hexagrams agree with the reference', () => {
  expect(hexagrams).toMatchObject(
    HEXAGRAM_FIGURES.map((hexagram) => ({ ...hexagram, lines: hexagram.lines.join('') })),
  );
});

test('lines run bottom to top: 110111 is hexagram 10, not 44', () => {
  expect(getHexagramFigure(10)).toEqual({
    number: 10,
    upper: 'qian',
    lower: 'dui',
    lines: [1, 1, 0, 1, 1, 1],
  });
});

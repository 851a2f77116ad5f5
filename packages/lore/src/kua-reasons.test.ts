import { expect, test } from 'vitest';

import { explainDirection, explainKua } from './kua-reasons';

test.each([
  [1985, 'male', 'For a man born before 2000: 10 − 4 = 6.'],
  [1986, 'male', 'For a man born before 2000: 10 − 5 = 5. There is no Kua 5, so it becomes 2.'],
  [1986, 'female', 'For a woman born before 2000: 5 + 5 = 10. Its digits add up to 1.'],
  [2003, 'female', 'For a woman born in 2000 or later: 3 + 6 = 9.'],
  [2009, 'male', 'For a man born in 2000 or later: 9 − 9 = 0. A result of 0 counts as 9.'],
] as const)('explainKua shows the arithmetic for %i %s', (year, gender, expected) => {
  expect(explainKua(year, gender).points.map(({ text }) => text)).toContain(expected);
});

test('explainDirection names the mansion for the given Kua', () => {
  expect(explainDirection(8, 'W').points[0]).toMatchObject({ rating: 'good', term: 'yanNian' });
  expect(explainDirection(1, 'W').points[0]).toMatchObject({ rating: 'caution', term: 'huoHai' });
});

import { deriveChart, getElementShares } from '@fsf/metaphysics';
import { expect, test } from 'vitest';

import { describeElementShare, explainStrengthening } from './element-reasons';

const birthDate = '1990-01-20';

test('each share names its source', () => {
  expect(
    getElementShares(birthDate).map((share) => describeElementShare(share, birthDate).text),
  ).toEqual([
    'Your Chinese year, 1989, is Yin Earth',
    'Your animal, the Snake, belongs to Fire',
    '20 January falls in the 18 days that close a season',
  ]);
});

test('explainStrengthening lists every element that ties for weakest', () => {
  const { elementScores } = deriveChart({ birthDate, gender: 'male' });

  expect(explainStrengthening('metal', elementScores).points[0]).toMatchObject({
    title: 'Wood is your weakest',
    text: expect.stringContaining('Wood, Metal and Water are at 0%'),
  });
});

import { expect, test } from 'vitest';
import {
  analyzeDayMaster,
  BRANCHES,
  compareBirthHours,
  getPillarInfluence,
  type Pillars,
} from '..';

/** Every branch hides one stem, so each weight goes whole to one element. */
const SPRING_WOOD: Pillars = {
  year: { stem: 'gui', branch: 'rooster' },
  month: { stem: 'yi', branch: 'rabbit' },
  day: { stem: 'jia', branch: 'rat' },
  hour: { stem: 'ding', branch: 'rabbit' },
};

test('Wood born in spring is strong, and is helped by what draws on it', () => {
  expect(analyzeDayMaster(SPRING_WOOD)).toMatchObject({
    elementPercents: { wood: 12 + 40 + 12, fire: 12, earth: 0, metal: 4, water: 8 + 12 },
    supportPercent: 84,
    strength: 'strong',
    helpfulElements: ['fire', 'earth', 'metal'],
  });
});

test('Wood born in autumn is weak, and is helped by Water and Wood', () => {
  expect(
    analyzeDayMaster({ ...SPRING_WOOD, month: { stem: 'xin', branch: 'rooster' } }),
  ).toMatchObject({ supportPercent: 32, strength: 'weak', helpfulElements: ['water', 'wood'] });
});

test('a balanced day master with under half support is helped only by what feeds it', () => {
  expect(
    analyzeDayMaster({ ...SPRING_WOOD, month: { stem: 'yi', branch: 'rooster' } }),
  ).toMatchObject({ supportPercent: 44, strength: 'balanced', helpfulElements: ['water'] });
});

test('the percentages total 100 without an hour pillar', () => {
  const { elementPercents } = analyzeDayMaster({ ...SPRING_WOOD, hour: undefined });

  expect(Object.values(elementPercents).reduce((total, percent) => total + percent)).toBe(100);
});

test.each([
  ['a helpful element', { stem: 'bing', branch: 'tiger' }, 'good'],
  ['a helpful element and a clash with the day', { stem: 'bing', branch: 'horse' }, 'neutral'],
  ['only a clash with the year', { stem: 'yi', branch: 'rabbit' }, 'caution'],
] as const)('a year with %s (%o) is rated %s', (_title, pillar, expected) => {
  expect(getPillarInfluence(SPRING_WOOD, pillar).rating).toBe(expected);
});

test('a strength that every hour gives is reported once', () => {
  // 癸酉 乙卯 甲寅: Wood and Water hold 67 points before the hour adds any.
  expect(compareBirthHours({ birthDate: '1993-04-03' })).toEqual({
    strengths: [{ strength: 'strong', hours: BRANCHES }],
    alwaysHelpful: ['fire', 'earth', 'metal'],
    sometimesHelpful: [],
  });
});

test('a strength that depends on the hour names its hours', () => {
  // 癸丑 辛酉 甲子 has 21 points of support, and only the 甲子 and 乙亥 hours add 19 or more.
  const { strengths } = compareBirthHours({ birthDate: '1973-09-25' });

  expect(strengths).toContainEqual({ strength: 'balanced', hours: ['rat', 'pig'] });
});

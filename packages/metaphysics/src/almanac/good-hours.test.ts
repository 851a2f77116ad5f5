import { expect, test } from 'vitest';
import { BRANCHES, getClashingBranch, getGoodHours } from '..';

test('a Tiger day’s daytime Yellow Path hours are the Dragon, Snake and Goat', () => {
  expect(getGoodHours('tiger', [])).toMatchObject([
    { branch: 'dragon', startHour: 7, endHour: 9 },
    { branch: 'snake', startHour: 9, endHour: 11 },
    { branch: 'goat', startHour: 13, endHour: 15 },
  ]);
});

test.each(BRANCHES)('every animal has a good hour without a clash on a %s day', (dayBranch) => {
  for (const zodiac of BRANCHES) {
    const hours = getGoodHours(dayBranch, [zodiac]).map(({ branch }) => branch);
    expect(hours).not.toHaveLength(0);
    expect(hours).not.toContain(getClashingBranch(dayBranch));
    expect(hours).not.toContain(getClashingBranch(zodiac));
  }
});

import { expect, test } from 'vitest';
import { getPairNotes } from '..';

const JIA_RAT_DAY = '1949-10-01';

test('Jia and Ji days combine, although Wood controls Earth', () => {
  expect(getPairNotes({ birthDate: JIA_RAT_DAY }, { birthDate: '1949-10-06' })).toContainEqual({
    rule: 'dayStems',
    relation: 'combination',
    first: 'jia',
    second: 'ji',
  });
});

test('without both genders, only the day pillars are compared', () => {
  expect(
    getPairNotes({ birthDate: JIA_RAT_DAY, gender: 'male' }, { birthDate: '1949-10-07' }),
  ).toEqual([
    { rule: 'dayStems', relation: 'controlledBy', first: 'jia', second: 'geng' },
    { rule: 'dayBranches', relation: 'clash', first: 'rat', second: 'horse' },
  ]);
});

test('Kua 1 and Kua 9 make Yan Nian', () => {
  expect(
    getPairNotes(
      { birthDate: '1990-06-15', gender: 'male' },
      { birthDate: '2003-06-15', gender: 'female' },
    ),
  ).toContainEqual({ rule: 'kuas', mansion: 'yanNian', first: 1, second: 9 });
});

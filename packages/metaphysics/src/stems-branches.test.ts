import { expect, test } from 'vitest';
import { toBranchName, toStemName } from '../test/characters';
import reference from '../test/fixtures/stems-branches.json';
import {
  BRANCHES,
  getBranchElement,
  getBranchRelation,
  getStemElement,
  getStemPolarity,
  HIDDEN_STEMS,
  STEMS,
} from '.';

test('the stems have the reference elements and polarities', () => {
  expect(reference.stems).toMatchObject(
    STEMS.map((stem) => ({
      pinyin: stem,
      element: getStemElement(stem),
      polarity: getStemPolarity(stem),
    })),
  );
});

test('the branches have the reference animals, elements and hidden stems', () => {
  const actual = BRANCHES.map((branch) => {
    const [main, ...others] = HIDDEN_STEMS[branch].map(toStemName);
    return [branch, getBranchElement(branch), main, new Set(others)];
  });

  expect(actual).toEqual(
    reference.branches.map((row) => [
      row.animal.toLowerCase(),
      row.element,
      row.hiddenMain,
      new Set(row.hiddenOthers),
    ]),
  );
});

test.each([
  { relation: 'sixHarmony', groups: reference.sixHarmonies },
  { relation: 'trine', groups: reference.trines.map(({ branches }) => branches) },
  { relation: 'clash', groups: reference.clashes },
])('exactly the reference pairs are a $relation', ({ relation, groups }) => {
  const actual = BRANCHES.flatMap((first) =>
    BRANCHES.filter((second) => getBranchRelation(first, second) === relation).map(
      (second) => toBranchName(first) + toBranchName(second),
    ),
  );
  const expected = groups.flatMap((names) =>
    names.flatMap((first) =>
      names.filter((second) => second !== first).map((second) => first + second),
    ),
  );

  expect(new Set(actual)).toEqual(new Set(expected));
});

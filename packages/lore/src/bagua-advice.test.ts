import {
  DIRECTIONS,
  SECTORS,
  createRange,
  deriveChart,
  type DerivedChart,
  type Sector,
} from '@fsf/metaphysics';
import { expect, test } from 'vitest';

import { getBaguaAdvice } from './bagua-advice';

const chart = deriveChart({ birthDate: '1986-09-12', gender: 'female' });

function getActions(person: DerivedChart, sector: Sector, year = 2026): string[] {
  const { cures, enhancers } = getBaguaAdvice(person, sector, year);
  return [...cures, ...enhancers];
}

test.each(SECTORS)('the advice for %s changes with the year', (sector) => {
  expect(getActions(chart, sector, 2027)).not.toEqual(getActions(chart, sector, 2026));
});

test.each(DIRECTIONS)('the advice for %s changes with the Kua', (direction) => {
  const otherKua = deriveChart({ birthDate: '1986-09-12', gender: 'male' });

  expect(getActions(otherKua, direction)).not.toEqual(getActions(chart, direction));
});

test('the advice changes with the birth season', () => {
  const winterBorn = deriveChart({ birthDate: '1986-12-12', gender: 'female' });

  expect(getActions(chart, 'N')).toContain('Add Water: a picture of a river or an open sea.');
  expect(getActions(winterBorn, 'N')).toContain(
    'Add Metal: a metal tray for your keys and work things.',
  );
});

test('every year sign gets a cure and an enhancer for each sector under each star', () => {
  const advice = createRange(1960, 2019)
    .map((birthYear) => deriveChart({ birthDate: `${birthYear}-06-15`, gender: 'male' }))
    .flatMap((person) =>
      createRange(2026, 2034).flatMap((year) =>
        SECTORS.map((sector) => getBaguaAdvice(person, sector, year)),
      ),
    );

  expect(
    advice.filter(({ cures, enhancers }) => cures.length === 0 || enhancers.length === 0),
  ).toEqual([]);
});

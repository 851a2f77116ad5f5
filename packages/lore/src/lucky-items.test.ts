import { addDays, createRange, deriveChart } from '@fsf/metaphysics';
import { expect, test } from 'vitest';
import { LUCKY_ITEMS, pickLuckyItems } from './lucky-items';

test('two items are of the aura’s element and the third is of the weakest', () => {
  const fireTiger = deriveChart({ birthDate: '1986-09-12', gender: 'female' });

  const elements = pickLuckyItems(fireTiger, '2027-01-07').map((id) => LUCKY_ITEMS[id].element);

  expect(elements).toEqual(['wood', 'wood', 'earth']);
});

test('the items are distinct when the aura’s element is also the weakest', () => {
  const fireHorse = deriveChart({ birthDate: '1966-06-15', gender: 'male' });

  const distinctCounts = createRange(0, 59).map(
    (offset) => new Set(pickLuckyItems(fireHorse, addDays('2027-01-07', offset))).size,
  );

  expect(new Set(distinctCounts)).toEqual(new Set([3]));
});

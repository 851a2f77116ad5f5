/** The remainder in 0..divisor-1, also for a negative dividend. */
export function modulo(dividend: number, divisor: number): number {
  return dividend >= 0 ? dividend % divisor : ((dividend % divisor) + divisor) % divisor;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Bounds-checked array access. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${items.length}`);
  }
  return item;
}

/** Array access that wraps around in both directions. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItemAt(items, modulo(index, items.length));
}

/** The integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number): number[] {
  const integers = [];
  for (let integer = first; integer <= last; integer += 1) integers.push(integer);
  return integers;
}

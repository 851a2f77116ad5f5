import { getItemAt } from './cycle';

/** Returns the next number of a sequence, in [0, 1). */
export type Random = () => number;

/** MurmurHash3's finalizer: every input bit affects every output bit. */
function mixBits(value: number): number {
  let mixed = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return (mixed ^ (mixed >>> 16)) >>> 0;
}

/**
 * An unsigned 32-bit FNV-1a hash, finalized so that its low bits are uniform.
 * Changing it changes every user's daily card and lucky numbers.
 */
export function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return mixBits(hash);
}

/** A deterministic generator (SplitMix32). Not for secrets. */
export function createRandom(seed: string): Random {
  let state = hashString(seed);
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    return mixBits(state) / 2 ** 32;
  };
}

export function pickOne<Item>(items: readonly Item[], random: Random): Item {
  return getItemAt(items, Math.floor(random() * items.length));
}

/** Samples without replacement. A `count` of `items.length` is a shuffle. */
export function pickDistinct<Item>(items: readonly Item[], count: number, random: Random): Item[] {
  if (!Number.isInteger(count) || count < 0 || count > items.length) {
    throw new RangeError(`count must be an integer from 0 to ${items.length}, received ${count}`);
  }
  const remaining = [...items];
  const picked: Item[] = [];
  while (picked.length < count) {
    picked.push(...remaining.splice(Math.floor(random() * remaining.length), 1));
  }
  return picked;
}

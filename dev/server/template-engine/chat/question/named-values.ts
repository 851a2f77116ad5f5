import { findSectors } from '@fsf/lore/mentions';
import type { Direction } from '@fsf/metaphysics';
import { matchName } from './patterns';

/** The item with the longest name that `question` contains. */
export function findNamedItem<Item>(
  question: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): Item | undefined {
  return items
    .filter((item) => matchName(getName(item)).test(question))
    .sort((first, second) => getName(second).length - getName(first).length)[0];
}

export function findNamedDirections(question: string): Direction[] {
  return findSectors(question).filter((sector) => sector !== 'C');
}

import { findSectors } from '@fsf/lore/mentions';
import type { Direction } from '@fsf/metaphysics';
import { matchName } from './patterns';

/**
 * The items that `question` names, longest name first. The words of one name are not read again as
 * a shorter one, so "rose quartz" does not also name quartz.
 */
export function findNamedItems<Item>(
  question: string,
  items: readonly Item[],
  listNames: (item: Item) => string[] = (item) => [String(item)],
): Item[] {
  const entries = items
    .flatMap((item) => listNames(item).map((name) => ({ item, name })))
    .sort((first, second) => second.name.length - first.name.length);
  const namedItems = new Set<Item>();
  let remainder = question;
  for (const { item, name } of entries) {
    const pattern = matchName(name);
    if (!pattern.test(remainder)) continue;
    namedItems.add(item);
    remainder = remainder.split(pattern).join('');
  }
  return [...namedItems];
}

export function findNamedDirections(question: string): Direction[] {
  return findSectors(question).filter((sector) => sector !== 'C');
}

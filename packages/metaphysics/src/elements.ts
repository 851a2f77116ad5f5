import { getCyclicItem } from './cycle';

/** In the order of the generating cycle: Wood feeds Fire, and Water feeds Wood. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

/** Indexed by the number of steps from source to target around the generating cycle. */
const ELEMENT_RELATIONS = ['same', 'generates', 'controls', 'controlledBy', 'generatedBy'] as const;
export type ElementRelation = (typeof ELEMENT_RELATIONS)[number];

/** Reads as "source <relation> target": Wood `controls` Earth. */
export function getElementRelation(source: Element, target: Element): ElementRelation {
  return getCyclicItem(ELEMENT_RELATIONS, ELEMENTS.indexOf(target) - ELEMENTS.indexOf(source));
}

/** The target of "source <relation> target": Wood is `generatedBy` Water. */
export function getRelatedElement(source: Element, relation: ElementRelation): Element {
  return getCyclicItem(ELEMENTS, ELEMENTS.indexOf(source) + ELEMENT_RELATIONS.indexOf(relation));
}

/** Totals weighted elements. An element that does not occur totals 0. */
export function sumByElement(
  entries: readonly { element: Element; weight: number }[],
): Record<Element, number> {
  const totals = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  for (const { element, weight } of entries) totals[element] += weight;
  return totals;
}

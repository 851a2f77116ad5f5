import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { capitalize, ELEMENT_NAMES } from '@fsf/lore/names';
import {
  ELEMENTS,
  getElementRelation,
  getRelatedElement,
  SECTOR_ELEMENTS,
  type Element,
  type ElementRelation,
} from '@fsf/metaphysics';
import { ASPECT_PATTERNS } from '../aspects';
import { findNamedDirections, findNamedItems } from '../question/named-values';
import type { ChatInput } from '../topic';

/** The Five Elements tool recommends every missing element, so that outranks its relation. */
export function describeElementEffect(
  { chart, elementBalance }: SeekerFacts,
  element: Element,
): string {
  const own = ELEMENT_NAMES[chart.yearElement];
  const relation = getElementRelation(element, chart.yearElement);
  if (elementBalance.missing.includes(element)) {
    return relation === 'controls'
      ? `which restrains your ${own} but is missing from your chart, so use it in touches`
      : 'which is missing from your chart, so it suits you well';
  }
  const verdicts: Record<ElementRelation, string> = {
    same: 'your own element, so it always suits you',
    generates: `which feeds your ${own}, so it suits you well`,
    generatedBy: `which draws on your ${own}, so a little is enough`,
    controls: `which restrains your ${own}, so use it in touches`,
    controlledBy: `which your ${own} has in hand, so it does you no harm`,
  };
  return verdicts[relation];
}

export function describeColor(facts: SeekerFacts, color: string, element: Element): string {
  return `${capitalize(color)} stands for ${ELEMENT_NAMES[element]}, ${describeElementEffect(facts, element)}.`;
}

/** The element that the request names: outright, by its sector, or as the one to avoid. */
export function findAskedElement({ request, facts }: ChatInput): Element | undefined {
  const [element] = findNamedItems(request, ELEMENTS);
  if (element) return element;
  const [direction] = findNamedDirections(request);
  if (direction) return SECTOR_ELEMENTS[direction];
  return ASPECT_PATTERNS.avoidance.test(request)
    ? getRelatedElement(facts.chart.yearElement, 'controlledBy')
    : undefined;
}

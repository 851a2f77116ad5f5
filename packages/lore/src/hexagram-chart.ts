import {
  getElementRelation,
  getKuaDirections,
  TRIGRAM_FACTS,
  type DerivedChart,
  type Element,
  type ElementRelation,
  type Trigram,
} from '@fsf/metaphysics';
import type { Hexagram } from './hexagrams';
import { ELEMENT_NAMES } from './names';
import { TRIGRAM_LORE } from './trigrams';

/** A card takes the element of its lower trigram, which stands for the inner side of a matter. */
export function getCardElement({ trigramLower }: Hexagram): Element {
  return TRIGRAM_FACTS[trigramLower].element;
}

/** A Kua's own trigram is the one that lies in its Fu Wei direction. */
export function findKuaTrigram(hexagram: Hexagram, { kua }: DerivedChart): Trigram | undefined {
  const direction = getKuaDirections(kua).find(({ mansion }) => mansion === 'fuWei')?.direction;
  return [hexagram.trigramLower, hexagram.trigramUpper].find(
    (trigram) => TRIGRAM_FACTS[trigram].direction === direction,
  );
}

/** Says how the card's element stands to the seeker's year element. */
export function describeCardElement(hexagram: Hexagram, { yearElement }: DerivedChart): string {
  const { name } = hexagram;
  const card = ELEMENT_NAMES[getCardElement(hexagram)];
  const own = ELEMENT_NAMES[yearElement];
  const descriptions: Record<ElementRelation, string> = {
    same: `${name} is rooted in ${own}, as you are. Its advice will feel like your own idea, so the only risk is overdoing it.`,
    generates: `${name} is rooted in ${card}, which feeds your ${own}. Following it should give you back more than it takes.`,
    generatedBy: `${name} is rooted in ${card}, which your ${own} feeds. It draws on you, so follow it while you are fresh.`,
    controls: `${name} is rooted in ${card}, which checks your ${own}. Its advice may go against your grain, and be the more useful for that.`,
    controlledBy: `${name} is rooted in ${card}, which your ${own} governs. You have the upper hand here, and can take its advice on your own terms.`,
  };
  return descriptions[getElementRelation(getCardElement(hexagram), yearElement)];
}

/** Undefined unless the card holds the trigram of the seeker's Kua. */
export function describeKuaTrigram(hexagram: Hexagram, chart: DerivedChart): string | undefined {
  const trigram = findKuaTrigram(hexagram, chart);
  if (!trigram) return undefined;
  return `${TRIGRAM_LORE[trigram].image}, the trigram of your Kua ${chart.kua}, appears in ${hexagram.name}, so take that card as addressed to you in person.`;
}

import { ELEMENT_LORE } from '@fsf/lore/elements';
import {
  describeCardElement,
  describeKuaTrigram,
  findKuaTrigram,
  getCardElement,
  quoteCardName,
} from '@fsf/lore/hexagram-chart';
import type { Hexagram } from '@fsf/lore/hexagrams';
import { ELEMENT_NAMES } from '@fsf/lore/names';
import type { DerivedChart } from '@fsf/metaphysics';

function describeMissingElement(card: Hexagram): string {
  const element = getCardElement(card);
  return `Your chart has no ${ELEMENT_NAMES[element]} of its own, and ${quoteCardName(card)} lends you some: look there for ${ELEMENT_LORE[element].quality}.`;
}

/** Relates `keyCard` to the year element, and the other cards to the Kua and the missing elements. */
export function describeChartRelation(
  chart: DerivedChart,
  cards: Hexagram[],
  keyCard: Hexagram,
): string {
  const supplyingCard = cards.find(
    (card) =>
      getCardElement(card) !== getCardElement(keyCard) &&
      chart.elementScores[getCardElement(card)] === 0,
  );
  const kuaCard = cards.find((card) => card !== supplyingCard && findKuaTrigram(card, chart));
  return [
    describeCardElement(keyCard, chart),
    supplyingCard && describeMissingElement(supplyingCard),
    kuaCard && describeKuaTrigram(kuaCard, chart),
  ]
    .filter(Boolean)
    .join(' ');
}

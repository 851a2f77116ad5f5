import type { Aura } from '@fsf/metaphysics';

import type { Explanation } from './explanation';
import { LUCKY_ITEMS, type LuckyItemId } from './lucky-items';
import { ELEMENT_NAMES } from './names';

export function explainLuckyItems(itemIds: readonly LuckyItemId[], aura: Aura): Explanation {
  return {
    title: 'Why these items?',
    summary: 'Each stands for an element. Keep one near you today; none needs buying.',
    points: itemIds.map((id) => {
      const { name, element } = LUCKY_ITEMS[id];
      return element === aura.element
        ? {
            title: name,
            text: `It belongs to ${ELEMENT_NAMES[element]}, the element of today’s aura.`,
            term: 'aura',
          }
        : {
            title: name,
            text: `It belongs to ${ELEMENT_NAMES[element]}, the weakest element in your chart.`,
            term: 'fiveElements',
          };
    }),
  };
}

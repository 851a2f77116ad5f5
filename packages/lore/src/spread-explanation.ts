import type { Explanation } from './explanation';
import { getCardElement } from './hexagram-chart';
import { formatTrigrams, getHexagram } from './hexagrams';
import { ELEMENT_NAMES, formatList } from './names';
import type { SpreadPosition } from './spread-positions';
import { TRIGRAM_LORE } from './trigrams';

export function explainCardInPosition(number: number, position: SpreadPosition): Explanation {
  const hexagram = getHexagram(number);
  const lower = TRIGRAM_LORE[hexagram.trigramLower];
  const upper = TRIGRAM_LORE[hexagram.trigramUpper];
  return {
    title: `Why does ${hexagram.name} say this?`,
    summary:
      'The card was drawn by chance. Its reading joins the hexagram to the position in which it fell.',
    points: [
      { title: position.name, text: `This position shows ${position.subject}.`, term: 'spread' },
      {
        title: `Hexagram ${number}`,
        text: `Its themes are ${formatList(hexagram.keywords)}.`,
        term: 'iChing',
      },
      {
        title: formatTrigrams(hexagram),
        text: `That is ${lower.quality} within and ${upper.quality} without. The lower trigram roots the card in ${ELEMENT_NAMES[getCardElement(hexagram)]}.`,
        term: 'trigram',
      },
    ],
  };
}

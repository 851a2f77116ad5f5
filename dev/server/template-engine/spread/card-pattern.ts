import { getCardElement, quoteCardName } from '@fsf/lore/hexagram-chart';
import { getHexagram, type Hexagram } from '@fsf/lore/hexagrams';
import { ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import type { Spread, SpreadId } from '@fsf/lore/spreads';
import { TRIGRAM_LORE } from '@fsf/lore/trigrams';
import {
  getElementRelation,
  getItemAt,
  HEXAGRAM_FIGURES,
  type ElementRelation,
} from '@fsf/metaphysics';
import { describeCounsels, describeSharedTrigram } from './card-groups';

type ComparedPosition = [index: number, subject: string];

/** The two positions whose cards each spread compares. Each subject is a singular noun phrase. */
// prettier-ignore
const COMPARED_POSITIONS: Record<Exclude<SpreadId, 'answer' | 'choice'>, [ComparedPosition, ComparedPosition]> = {
  love: [[1, 'your own effort'], [2, 'the bond']],
  career: [[0, 'your quieter talent'], [3, 'your ambition']],
  wealth: [[0, 'your enterprise'], [3, 'your thrift']],
  wellbeing: [[0, 'rest'], [1, 'your daily round']],
  home: [[2, 'the wish for change'], [3, 'the wish for peace']],
  change: [[1, 'your inner life'], [4, 'the outward change']],
  couple: [[0, 'your nature'], [1, 'the other person’s']],
  life: [[0, 'your work'], [1, 'your closest bond']],
  year: [[2, 'the year’s public side'], [3, 'your private life']],
};

function compareCards(
  cards: Hexagram[],
  [[firstIndex, firstSubject], [secondIndex, secondSubject]]: [ComparedPosition, ComparedPosition],
): string {
  const [first, second] = [getItemAt(cards, firstIndex), getItemAt(cards, secondIndex)];
  const formatElement = (card: Hexagram) =>
    `${ELEMENT_NAMES[getCardElement(card)]} of ${quoteCardName(card)}`;
  const [firstElement, secondElement] = [formatElement(first), formatElement(second)];
  const comparisons: Record<ElementRelation, string> = {
    same: `${quoteCardName(first)} and ${quoteCardName(second)} share a root in ${ELEMENT_NAMES[getCardElement(first)]}: ${firstSubject} and ${secondSubject} are closer than they seem.`,
    generates: `The ${firstElement} feeds the ${secondElement}, a sign that ${firstSubject} is what sustains ${secondSubject}.`,
    generatedBy: `The ${secondElement} feeds the ${firstElement}, a sign that ${firstSubject} draws its strength from ${secondSubject}.`,
    controls: `The ${firstElement} checks the ${secondElement}, so see that ${firstSubject} does not crowd out ${secondSubject}.`,
    controlledBy: `The ${secondElement} checks the ${firstElement}, so see that ${secondSubject} leaves room for ${firstSubject}.`,
  };
  return comparisons[getElementRelation(getCardElement(first), getCardElement(second))];
}

/** The nuclear hexagram takes lines 2 to 4 as its lower trigram and lines 3 to 5 as its upper. */
function getNuclearHexagram({ lines }: Hexagram): Hexagram {
  const nuclearLines = [...lines.slice(1, 4), ...lines.slice(2, 5)].join('');
  return getHexagram(
    HEXAGRAM_FIGURES.findIndex((candidate) => candidate.lines.join('') === nuclearLines) + 1,
  );
}

function describeSingleCard(card: Hexagram): string {
  const [inner, outer] = [TRIGRAM_LORE[card.trigramLower], TRIGRAM_LORE[card.trigramUpper]];
  const nuclear = getNuclearHexagram(card);
  return [
    inner === outer
      ? `${inner.image} stands both below and above, so the same ${inner.quality} is at work in you and around you.`
      : `${inner.image} below stands for ${inner.quality} in you, and ${outer.image} above for ${outer.quality} in the world that you face.`,
    nuclear === card
      ? 'Its four middle lines make the same figure again, so nothing is hidden behind it.'
      : `Its four middle lines hide a second figure, ${quoteCardName(nuclear)}, so what is ripening underneath is a matter of ${formatList(nuclear.keywords)}.`,
  ].join(' ');
}

export function isActionAdvised({ counsel }: Hexagram): boolean {
  return counsel === 'advance' || counsel === 'mend';
}

function describeChoice(yang: Hexagram, yin: Hexagram): string {
  if (isActionAdvised(yang)) {
    return isActionAdvised(yin)
      ? `${quoteCardName(yang)} supports acting, and even on the quiet side ${quoteCardName(yin)} will not sit still. The cards lean towards doing something, though the choice stays yours.`
      : `${quoteCardName(yang)} is at ease on the side of acting, and ${quoteCardName(yin)} on the side of letting be. Neither road is a mistake, so take the one whose cost you would sooner pay.`;
  }
  return isActionAdvised(yin)
    ? `${quoteCardName(yang)} holds back where you would act, and ${quoteCardName(yin)} stirs where you would rest. When the cards cross like this, look for a third course: a small step that can be undone.`
    : `${quoteCardName(yang)} hesitates even on the side of acting, and ${quoteCardName(yin)} is content to let things be. The cards lean towards leaving it for now, though the choice stays yours.`;
}

/** Relates the cards of a spread to each other. */
export function describeCardPattern(
  { id: spreadId, positions }: Spread,
  cards: Hexagram[],
  keyIndex: number,
): string {
  if (spreadId === 'answer') return describeSingleCard(getItemAt(cards, 0));
  if (spreadId === 'choice') return describeChoice(getItemAt(cards, 0), getItemAt(cards, 1));
  return [
    compareCards(cards, COMPARED_POSITIONS[spreadId]),
    describeSharedTrigram(cards),
    describeCounsels(cards, getItemAt(cards, keyIndex), getItemAt(positions, keyIndex).subject),
  ]
    .filter(Boolean)
    .join(' ');
}

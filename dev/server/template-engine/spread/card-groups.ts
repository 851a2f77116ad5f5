import { quoteCardName } from '@fsf/lore/hexagram-chart';
import type { Counsel, Hexagram } from '@fsf/lore/hexagrams';
import { formatList } from '@fsf/lore/names';
import { TRIGRAM_LORE } from '@fsf/lore/trigrams';
import { TRIGRAMS } from '@fsf/metaphysics';

/** From the most pressing counsel to the least. */
export const COUNSEL_ORDER: Counsel[] = ['yield', 'mend', 'wait', 'advance'];

export const COUNSEL_VERBS: Record<Counsel, string> = {
  yield: 'loosen your grip',
  mend: 'put things in order',
  wait: 'give it time',
  advance: 'take the next step',
};

const COUNSEL_SUMMARIES: Record<Counsel, string> = {
  advance: 'favour action, so the weight of this spread is on taking the step',
  wait: 'counsel patience, so little here is gained by hurrying',
  mend: 'point to things that need attention, so mend what you have before adding to it',
  yield: 'advise a light hold, so you gain most here by insisting least',
};

/** Two cards share a trigram too often for it to be worth a remark. */
const MIN_SHARED_TRIGRAM_CARDS = 3;

function formatNames(cards: Hexagram[]): string {
  return formatList(cards.map(quoteCardName));
}

/** Undefined when two groups tie for the largest. */
function findLargestGroup<Key>(keys: readonly Key[], selectCards: (key: Key) => Hexagram[]) {
  const [first, second] = keys
    .map((key) => ({ key, cards: selectCards(key) }))
    .sort((left, right) => right.cards.length - left.cards.length);
  return first?.cards.length === second?.cards.length ? undefined : first;
}

/** Always ends on the counsel of `keyCard`, since that card also gives the closing action. */
export function describeCounsels(cards: Hexagram[], keyCard: Hexagram, keySubject: string): string {
  const majority = findLargestGroup(COUNSEL_ORDER, (counsel) =>
    cards.filter((card) => card.counsel === counsel),
  );
  if (majority?.key === keyCard.counsel)
    return `${formatNames(majority.cards)} ${majority.cards.length === 2 ? 'both' : 'all'} ${COUNSEL_SUMMARIES[majority.key]}.`;

  const keyAdvice = `follow ${quoteCardName(keyCard)}, the card for ${keySubject}: ${COUNSEL_VERBS[keyCard.counsel]}.`;
  return majority
    ? `In the larger picture, ${formatNames(majority.cards)} would have you ${COUNSEL_VERBS[majority.key]}. For now, though, ${keyAdvice}`
    : `The cards do not all pull one way, so ${keyAdvice}`;
}

export function describeSharedTrigram(cards: Hexagram[]): string | undefined {
  const group = findLargestGroup(TRIGRAMS, (trigram) =>
    cards.filter((card) => card.trigramUpper === trigram || card.trigramLower === trigram),
  );
  if (!group || group.cards.length < MIN_SHARED_TRIGRAM_CARDS) return undefined;
  const { image, quality } = TRIGRAM_LORE[group.key];
  return `The ${image} trigram runs through ${formatNames(group.cards)}, so whatever you do, bring some ${quality} to it.`;
}

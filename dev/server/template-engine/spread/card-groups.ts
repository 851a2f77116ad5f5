import { quoteCardName } from '@fsf/lore/hexagram-chart';
import type { Counsel, Hexagram } from '@fsf/lore/hexagrams';
import { formatList } from '@fsf/lore/names';
import { TRIGRAM_LORE } from '@fsf/lore/trigrams';
import { getItemAt, TRIGRAMS } from '@fsf/metaphysics';

/** When two counsels tie, the seeker is advised to follow them in this order. */
export const COUNSEL_ORDER: Counsel[] = ['yield', 'mend', 'wait', 'advance'];

export const COUNSEL_VERBS: Record<Counsel, string> = {
  yield: 'loosen your grip',
  mend: 'put things in order',
  wait: 'give it time',
  advance: 'press ahead',
};

const COUNSEL_SUMMARIES: Record<Counsel, string> = {
  advance: 'lean forward, so the weight of this spread is on taking the step',
  wait: 'counsel patience, so little here is gained by hurrying',
  mend: 'point to things that need attention, so put your house in order before adding to it',
  yield: 'advise a light hold, so you gain most here by insisting least',
};

function formatNames(cards: Hexagram[]): string {
  return formatList(cards.map(quoteCardName));
}

/** The two largest groups. Groups of equal size keep the order of `keys`. */
function getLargestGroups<Key>(keys: readonly Key[], selectCards: (key: Key) => Hexagram[]) {
  const groups = keys
    .map((key) => ({ key, cards: selectCards(key) }))
    .sort((left, right) => right.cards.length - left.cards.length);
  const [first, second] = [getItemAt(groups, 0), getItemAt(groups, 1)];
  return { first, second, isTie: first.cards.length === second.cards.length };
}

export function describeCounsels(cards: Hexagram[]): string {
  const { first, second, isTie } = getLargestGroups(COUNSEL_ORDER, (counsel) =>
    cards.filter((card) => card.counsel === counsel),
  );
  if (isTie) {
    return `The cards do not all pull one way. ${formatNames(second.cards)} would have you ${COUNSEL_VERBS[second.key]}, but the first task, set by ${formatNames(first.cards)}, is to ${COUNSEL_VERBS[first.key]}.`;
  }
  return `${formatNames(first.cards)} ${first.cards.length === 2 ? 'both' : 'all'} ${COUNSEL_SUMMARIES[first.key]}.`;
}

export function describeSharedTrigram(cards: Hexagram[]): string | undefined {
  const { first, isTie } = getLargestGroups(TRIGRAMS, (trigram) =>
    cards.filter((card) => card.trigramUpper === trigram || card.trigramLower === trigram),
  );
  if (isTie) return undefined;
  const { image, quality } = TRIGRAM_LORE[first.key];
  return `The ${image} trigram runs through ${formatNames(first.cards)}, which makes ${quality} the keynote of the whole.`;
}

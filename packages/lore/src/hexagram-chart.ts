import {
  TRIGRAM_FACTS,
  getMansionDirection,
  type DerivedChart,
  type Element,
  type Trigram,
} from '@fsf/metaphysics';
import type { Hexagram } from './hexagrams';
import { addArticle, ELEMENT_NAMES } from './names';
import { TRIGRAM_LORE } from './trigrams';

/** A card takes the element of its lower trigram, which stands for the inner side of a matter. */
export function getCardElement({ trigramLower }: Hexagram): Element {
  return TRIGRAM_FACTS[trigramLower].element;
}

/** A Kua's own trigram is the one that lies in its Fu Wei direction. */
export function findKuaTrigram(hexagram: Hexagram, { kua }: DerivedChart): Trigram | undefined {
  const direction = getMansionDirection(kua, 'fuWei');
  return [hexagram.trigramLower, hexagram.trigramUpper].find(
    (trigram) => TRIGRAM_FACTS[trigram].direction === direction,
  );
}

/** Keyed by the seeker's year element, then by the card's. Each completes "It is a Wood card, …". */
const ELEMENT_MEETINGS: Record<Element, Record<Element, string>> = {
  wood: {
    wood: 'a second tree beside your Wood. You will agree with it at once, so the only risk is taking on too much.',
    fire: 'and it burns your Wood for fuel. Give it one bright hour, and keep the evening.',
    earth: 'the ground that your Wood roots in. You can bend its advice to your own plans.',
    metal: 'a pruning knife to your Wood. It may ask you to drop a plan that you are fond of.',
    water: 'rain to your Wood. Following it should leave you with more ideas than you began with.',
  },
  fire: {
    wood: 'fuel for your Fire. It gives your enthusiasm something to last on.',
    fire: 'a second flame beside your Fire. It will feel like your own idea, so take it at half speed.',
    earth: 'and your Fire is spent in warming it. Give it steady heat rather than one blaze.',
    metal: 'which your Fire can shape. Take its advice, and do it in your own style.',
    water: 'and it cools your Fire. The part that you want to skip is probably the useful one.',
  },
  earth: {
    wood: 'a root working into your Earth. It will disturb a routine, and that is its use.',
    fire: 'sun on your Earth. It may move you on something that you have long meant to do.',
    earth: 'like your Earth. It will be easy to accept, so see that accepting turns into doing.',
    metal:
      'mined from your Earth. It draws on what you already know, so set a limit on what you give.',
    water: 'and your Earth is its bank. Give its advice a fixed time and place, and it will hold.',
  },
  metal: {
    wood: 'timber for your Metal. Cut its advice down to the one part that you can finish.',
    fire: 'a forge to your Metal. It asks you to be less sure than usual, for a little while.',
    earth:
      'the ore that your Metal comes from. Its advice should come naturally, and leave you steadier.',
    metal: 'like your Metal. It suits your love of order, so beware of applying it too strictly.',
    water:
      'and it draws on your Metal. It asks you to leave something loose, which takes you more effort than most.',
  },
  water: {
    wood: 'and it drinks from your Water. Act on it early, before you have thought it away.',
    fire: 'which your Water can turn up or down. Use as much of its boldness as the hour needs.',
    earth:
      'a dam across your Water. It asks you to stay with one thing when you would sooner flow round it.',
    metal: 'the spring that feeds your Water. It gives a shape to what you had only sensed.',
    water: 'like your Water. You will see every side of it, so choose one and begin.',
  },
};

/** What a Kua's trigram is good at. Each completes "The card calls on …". */
const TRIGRAM_GIFTS: Record<Trigram, string> = {
  qian: 'your gift for taking charge',
  dui: 'your gift for talking things through',
  li: 'your gift for seeing what is really going on',
  zhen: 'your gift for making the first move',
  xun: 'your gift for winning people round slowly',
  kan: 'your gift for keeping your head when things are hard',
  gen: 'your gift for knowing when to stop',
  kun: 'your gift for carrying things patiently',
};

/** Card names are everyday words, such as "Less" and "Across", so a sentence quotes them. */
export function quoteCardName({ name }: Hexagram): string {
  return `“${name}”`;
}

/** Says how the card's element stands to the seeker's year element. */
export function describeCardElement(hexagram: Hexagram, { yearElement }: DerivedChart): string {
  const element = getCardElement(hexagram);
  return `${quoteCardName(hexagram)} is ${addArticle(ELEMENT_NAMES[element])} card, ${ELEMENT_MEETINGS[yearElement][element]}`;
}

/** Undefined unless the card holds the trigram of the seeker's Kua. */
export function describeKuaTrigram(hexagram: Hexagram, chart: DerivedChart): string | undefined {
  const trigram = findKuaTrigram(hexagram, chart);
  if (!trigram) return undefined;
  return `Three lines of ${quoteCardName(hexagram)} make ${TRIGRAM_LORE[trigram].image}, the sign of your Kua ${chart.kua}, so it calls on ${TRIGRAM_GIFTS[trigram]}.`;
}

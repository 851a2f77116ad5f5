import { formatTrigrams, HEXAGRAMS, type Hexagram } from '@fsf/lore/hexagrams';
import { TRIGRAM_LORE } from '@fsf/lore/trigrams';
import { matchWords, normalizeText } from './patterns';

/** By card number: the titles of the usual English translations, where the deck's name differs. */
// prettier-ignore
const USUAL_TITLES: Partial<Record<number, string>> = {
  1: 'creative', 2: 'receptive', 3: 'difficulty at the beginning', 4: 'youthful folly',
  6: 'conflict', 7: 'army', 8: 'holding together', 12: 'standstill', 13: 'fellowship',
  14: 'great possession', 16: 'enthusiasm', 18: 'decay', 19: 'approach', 20: 'contemplation',
  21: 'biting through', 22: 'grace', 23: 'splitting apart', 25: 'innocence', 27: 'nourishment',
  29: 'abysmal|abyss', 30: 'clinging', 31: 'influence', 32: 'duration', 33: 'retreat',
  34: 'great power', 35: 'progress', 36: 'darkening of the light', 37: 'family', 38: 'opposition',
  39: 'obstruction', 40: 'deliverance', 41: 'decrease', 42: 'increase', 43: 'breakthrough',
  44: 'coming to meet', 46: 'pushing upward', 47: 'oppression', 49: 'revolution', 50: 'cauldron',
  51: 'arousing', 52: 'keeping still', 53: 'development', 54: 'marrying maiden', 55: 'abundance',
  56: 'wanderer', 57: 'gentle', 58: 'joyous', 59: 'dispersion', 60: 'limitation', 61: 'inner truth',
  63: 'after completion', 64: 'before completion',
};

function listTitles(card: Hexagram) {
  const names = [card.name, formatTrigrams(card)].map((name) =>
    normalizeText(name).replace(/^the /, ''),
  );
  return [...names, USUAL_TITLES[card.number]].filter(Boolean);
}

/** Most card names are everyday words, so a name counts only where it must mean the card. */
function matchCard(card: Hexagram): RegExp {
  const { number, trigramLower, trigramUpper } = card;
  const title = `(the )?(${listTitles(card).join('|')})`;
  // A card that doubles a trigram also goes by its image, as in "the Mountain card".
  const image =
    trigramLower === trigramUpper ? TRIGRAM_LORE[trigramLower].image.toLowerCase() : title;
  return matchWords(
    `(card|hexagram|i ?ching|drew|pulled|cast) (number |no |called |named |of |is |was )?(${number}|${title}(?! (a|an|for|with|my|me)\\b))`,
    `(${number}(st|nd|rd|th)|(?<!\\b(one|any|a) )(${title}|${image})) (card|hexagram)`,
    `number ${number} .*(ching|oracle|deck)`,
    `^(tell me about|what does|what is|whats|explain|i got|.*(meaning|judge?ment) of) (?!more$)${title}( mean| today| what| is that| should| in my|$)`,
  );
}

const CARD_PATTERNS = HEXAGRAMS.map((card) => ({ card, pattern: matchCard(card) }));

export function findNamedCard(question: string): Hexagram | undefined {
  return CARD_PATTERNS.find(({ pattern }) => pattern.test(question))?.card;
}

const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
// prettier-ignore
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ə: 'a',
};

function removeAccents(text: string): string {
  const letters = Array.from(text.normalize('NFD').replace(COMBINING_MARKS, ''));
  return letters.map((letter) => BASE_LETTERS[letter] ?? letter).join('');
}

/** Reduces text to lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // `normalize` is a slow platform call on Hermes, and most names do not need it.
  return (NON_ASCII.test(lowerCaseText) ? removeAccents(lowerCaseText) : lowerCaseText)
    .replace(/['‘’`.]/g, '')
    .replace(/[\s,()/-]+/g, ' ')
    .trim();
}

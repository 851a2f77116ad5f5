/** The words whose typos are corrected. */
const KEYWORDS = `
  bed bedroom headboard mattress pillow sleep sleeping desk office computer door front entrance
  kitchen bathroom toilet room house apartment mirror plant couch sofa furniture corner
  direction directions facing face north south east west color colors colour colours wear paint
  money wealth finances financial income prosperity abundance love romance relationship
  relationships marriage married boyfriend girlfriend husband partner work career careers promotion
  promoted business interview wedding moving move travel vacation holiday contract renovate
  renovation launch crystal crystals amethyst citrine quartz obsidian tourmaline card hexagram
  oracle element elements zodiac compatible number numbers lucky today tomorrow which where when
  what should best good avoid mean explain bagua shui monitor position living blossom
`
  .trim()
  .split(/\s+/);

/** Abbreviations and phonetic spellings, by their correct form. */
// prettier-ignore
const MISSPELLINGS: Record<string, string> = {
  'north east': 'ne', 'north west': 'nw', 'south east': 'se', 'south west': 'sw',
  girlfriend: 'gf', boyfriend: 'bf', husband: 'hubby', business: 'biz buisness bussiness',
  what: 'wat wot wht wut', whats: 'wats wots', which: 'wich whch', where: 'wher whre', when: 'whn',
  should: 'shud shld shd', good: 'gud gd', are: 'r', you: 'u', about: 'abt', please: 'pls plz',
  today: '2day tday tody', tomorrow: 'tmrw tmr tmw tomoz tommorow 2moro 2morrow',
  sleep: 'slep', desk: 'dsk', door: 'dor', room: 'rom', facing: 'faceing', front: 'frnt', apartment: 'apt', house: 'hous',
  colour: 'coler culler', wear: 'ware', money: 'mony monie mney', love: 'luv',
  career: 'carrer', marriage: 'marrage', lucky: 'luky', mirror: 'mirrow',
  crystal: 'cristal chrystal crystle', crystals: 'cristals chrystals', amethyst: 'amethist amathyst',
  citrine: 'citrene citrin', feng: 'fung', shui: 'shway shuey shwei schui shei',
  quartz: 'quarts', finances: 'finanses', entry: 'entery', entrance: 'enterance',
  year: 'yr', week: 'wk', direction: 'dir', hexagram: 'hex', promotion: 'promo',
  cafe: 'café', fiance: 'fiancé fiancée', kua: 'kwa', bagua: 'bagwa', yin: 'ying',
};

/** Omitting or replacing a letter of a shorter word too often gives another word. */
const MIN_LONG_WORD_LENGTH = 6;
const VOWELS = ['a', 'e', 'i', 'o', 'u'];

/** Every way to double, transpose or omit a letter of `word`, or replace a vowel, after its first. */
function listTypos(word: string): string[] {
  return Array.from(word.slice(1)).flatMap((letter, index) => {
    const prefix = word.slice(0, index + 1);
    const suffix = word.slice(index + 2);
    const doubled = prefix + letter + letter + suffix;
    if (!suffix) return [doubled];
    const transposed = prefix + suffix.charAt(0) + letter + suffix.slice(1);
    if (word.length < MIN_LONG_WORD_LENGTH) return [doubled, transposed];
    const replacements = VOWELS.includes(letter) ? VOWELS : [];
    return [
      doubled,
      transposed,
      prefix + suffix,
      ...replacements.map((vowel) => prefix + vowel + suffix),
    ];
  });
}

/** Typos of a keyword that are also words in their own right. */
// prettier-ignore
const REAL_WORDS = new Set([
  'carer', 'contact', 'lunch', 'marred', 'seeping', 'wets', 'bets', 'eats', 'fiances',
  'vocation', 'wadding',
]);

const CORRECTIONS = new Map([
  ...KEYWORDS.flatMap((keyword) =>
    listTypos(keyword)
      .filter((typo) => !REAL_WORDS.has(typo) && !KEYWORDS.includes(typo))
      .map((typo) => [typo, keyword] as const),
  ),
  ...Object.entries(MISSPELLINGS).flatMap(([word, misspellings]) =>
    misspellings.split(' ').map((misspelling) => [misspelling, word] as const),
  ),
]);

/** `question` must be normalized. */
export function correctSpelling(question: string): string {
  return question.replace(/\S+/g, (word) => CORRECTIONS.get(word) ?? word);
}

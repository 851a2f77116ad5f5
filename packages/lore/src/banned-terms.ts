/** Terms that have no ordinary meaning outside Western astrology and tarot. */
const UNAMBIGUOUS_TERMS = [
  'aries|taurus|gemini|virgo|libra|scorpio|sagittarius|capricorn|aquarius|pisces',
  'horoscopes?|(?:sun|moon|star|rising) signs?|natal charts?|midheaven|western astrology',
  'retrograde|your ascendant|(?:saturn|solar) return',
  'jupiter|saturn|venus(?! fly)|neptune|uranus|pluto',
  'tarot|(?:major|minor) arcana|arcana|pentacles?|hierophant|high priestess|hanged man',
  'celtic cross|rider[- ]waite|reversed cards?',
  '(?:ace|page|knight|queen|king) of (?:wands|cups|swords)',
  '(?:two|three|four|five|six|seven|eight|nine|ten) of (?:wands|cups|swords)',
  'mounts? of (?:mars|mercury|apollo|luna|the moon|the sun)',
];

/** Terms that are ordinary words in lower case: an illness, a metal, the verb "mars". */
const CAPITALIZED_TERMS = [
  '(?:in|a|of) (?:Cancer|Leo)',
  '(?:Cancer|Leo) (?:season|rising|energy)',
  'Mars',
  'Mercury',
  'Wheel of Fortune',
  '[Tt]he (?:Fool|Magician|Empress|Lovers|Chariot card|Hermit|Tower)',
];

function compileTerms(terms: string[], flags: string): RegExp {
  return new RegExp(`\\b(?:${terms.join('|').replaceAll(' ', '\\s')})\\b`, flags);
}

const BANNED_PATTERNS = [
  compileTerms(UNAMBIGUOUS_TERMS, 'gi'),
  compileTerms(CAPITALIZED_TERMS, 'g'),
];

/** Returns the distinct Western astrology and tarot terms in `text`, in lower case. */
export function findBannedTerms(text: string): string[] {
  const matches = BANNED_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []);
  return [...new Set(matches.map((match) => match.toLowerCase()))];
}

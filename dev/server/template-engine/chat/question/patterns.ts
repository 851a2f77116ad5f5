export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Matches any of `alternatives` as whole words. Each is a regular expression source. */
export function matchWords(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

/** Matches `name` in the singular or the plural, with or without its spaces. */
export function matchName(name: string): RegExp {
  return matchWords(`${normalizeText(name).replace(/s$/, '').replaceAll(' ', ' ?')}s?`);
}

/** Matches `words` in a text that has none of `absentWords`. */
export function matchWithout(words: string, absentWords: string): RegExp {
  return new RegExp(`^(?!.*${matchWords(absentWords).source}).*${matchWords(words).source}`);
}

export function matchAny(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

export const MEN = 'husband|boyfriend|son|dad|father|brother|man|male';
export const WOMEN = 'wife|girlfriend|daughter|mum|mom|mother|sister|woman|female';
export const PEOPLE = `${MEN}|${WOMEN}|partner|spouse|fianc\\w+|child(ren)?|kids?|baby|toddler|teen(ager)?|friend|(flat|room|house)mate`;

/** "May" is left out, since it is more often a verb. */
const MONTHS =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?';
const DAY_NUMBER = '\\d\\d?(st|nd|rd|th)?';

export const DAY_PATTERN = matchWords(
  '(todays?|tonight|tomorrows?|yesterday)',
  '((this|next) )?(mon|tues|wednes|thurs|fri|satur|sun)days?',
  `${DAY_NUMBER} (of )?(${MONTHS}|may)|(${MONTHS}|may) ${DAY_NUMBER}`,
  '\\d\\d?(st|nd|rd|th)(?! (floor|hexagram|card|birthday|anniversary|best|date|time|child|year))',
);

export const MONTH_PATTERN = matchWords(MONTHS, 'in may|may$|(this|next|the|my) months?');

export const YEAR_PATTERN = matchWords('(this|next|new|coming|the|my|what) years?|20[2-9]\\d');

export const PERIOD_PATTERN = matchAny(
  DAY_PATTERN,
  matchWords('((this|next) )?week(end)?s?'),
  MONTH_PATTERN,
  YEAR_PATTERN,
);

/** The question names a period, or asks for one. */
export const TIMING_PATTERN = matchAny(
  PERIOD_PATTERN,
  matchWords(
    '^(and |so )?whens?|when$|whens (a |the )?(good|best)',
    'when (i |we |they )?(should|shouldnt|can|could|must)|when (is|would|do|to|shall|will|best|are)',
    'auspicious|schedule|book|dates?|days?|months?|time|timing|soon',
  ),
);

export const AVOIDANCE_PATTERN = matchWords(
  'avoid\\w*|bad|worst|unlucky|unluckiest|inauspicious|unfavou?rable|negative|clash\\w*',
  'careful|wary|beware|watch out|stay away|(steer|stay|keep) clear|worry|quiet|\\w*disturb\\w*|attention|wrong',
  'shouldnt|not|never|trouble\\w*|danger\\w*|problem\\w*',
);

export const PRONOUN_PATTERN = matchWords('it|that|them|they|(?<!(is|are) )there|one|mine');

export const DIRECTION_PATTERN = matchWords('(north|south)( ?(east|west))?|east|west');

export const AREA_PATTERN = matchWords('sectors?|corners?|areas?|parts?|sides?|spots?|zones?');

/** The question asks for a part of the home. */
export const HOME_SECTOR_PATTERN = matchAny(
  AREA_PATTERN,
  matchWords(
    '(which|what|best|worst|luckiest|lucky|unlucky) (room|place)s?|stars?|(any)?where in|where .*at home',
  ),
);

/** A year from 2020 on is a birth year only after the word "born". */
export const BIRTH_YEAR_PATTERN = matchWords('19\\d\\d|20[01]\\d|(?<=\\bborn .*)20\\d\\d');

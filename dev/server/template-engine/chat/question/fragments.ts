import {
  BIRTH_YEAR_PATTERN,
  DIRECTION_PATTERN,
  matchAny,
  matchWords,
  normalizeText,
  PEOPLE,
  PERIOD_PATTERN,
} from './patterns';

const FILLER_PATTERN = matchWords(
  'and|or|but|so|ok|okay|then|what|how|about|is|if|it|its|for|in|on|to|the|a|an|my|our',
  'instead|please|alright|good|better|fine|bad|any|anything',
);

const HEADING_PATTERN = matchWords(
  'bed|sleep\\w*|head\\w*|desk|door|fac\\w+|directions?|way|kua|concentrate|focus|stud\\w+',
);

/** What a fragment can replace, and the `context` that the earlier question must match. */
const DETAILS = [
  {
    pattern: DIRECTION_PATTERN,
    context: matchAny(HEADING_PATTERN, DIRECTION_PATTERN, /^where\b/),
  },
  {
    pattern: matchWords('(bed|bath|living |dining )room|kitchen|lounge|hall|study|front door'),
    context: matchWords('colou?rs?|paint\\w*|mirrors?|plants?'),
  },
  {
    pattern: PERIOD_PATTERN,
    context: matchAny(PERIOD_PATTERN, matchWords('whens?|days?|dates?|star|yellow|sui|killings')),
  },
  { pattern: matchWords(PEOPLE, 'him|her'), context: HEADING_PATTERN },
  {
    pattern: matchWords(
      '((s?hes?|they) )?((was|were) )?(born )?(19|20)\\d\\d',
      '(fe)?male|(wo)?man',
    ),
    context: matchAny(HEADING_PATTERN, matchWords('born|compatib\\w+|match')),
  },
  { pattern: matchWords('are we compatible|do we match'), context: BIRTH_YEAR_PATTERN },
];

function removeAll(text: string, pattern: RegExp): string {
  return normalizeText(text.replace(new RegExp(pattern, 'g'), ''));
}

/** Completes a fragment such as "what about north". Undefined if it does not fit `earlierQuestion`. */
export function completeFragment(question: string, earlierQuestion: string): string | undefined {
  const fragment = removeAll(question, FILLER_PATTERN);
  const detail = DETAILS.find(
    ({ pattern, context }) =>
      pattern.test(fragment) &&
      removeAll(fragment, pattern) === '' &&
      context.test(earlierQuestion),
  );
  return detail && `${removeAll(earlierQuestion, detail.pattern)} for ${fragment}`;
}

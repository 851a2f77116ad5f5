import { matchWords, normalizeText, TIMING_PATTERN } from './topic';

const FILLER =
  /\b(and|or|but|so|ok|okay|then|what|how|about|is|if|it|its|for|in|on|to|the|a|an|my|our|instead|please|alright|good|fine|bad|any)\b/g;

/** The details that a fragment can swap, each with what the question before it must be about. */
const DETAILS = [
  {
    pattern: matchWords('(north|south)( ?(east|west))?|east|west'),
    context: matchWords('bed|sleep\\w*|head\\w*|desk|door|fac\\w+|directions?|way'),
  },
  {
    pattern: matchWords('(bed|bath|living |dining )room|kitchen|lounge|hall|study|front door'),
    context: matchWords('colou?rs?|paint\\w*'),
  },
  {
    pattern: matchWords('(mon|tues|wednes|thurs|fri|satur|sun)days?|weekends?|today|tomorrow'),
    context: TIMING_PATTERN,
  },
  {
    pattern: matchWords('husband|wife|partner|(boy|girl)friend|son|daughter|mum|mother|dad|father'),
    context: matchWords('bed|sleep\\w*|desk|directions?|way|kua'),
  },
  {
    pattern: matchWords(
      '((he|she|they) )?((was|were) )?(born )?(19|20)\\d\\d( (fe)?male| (wo)?man)?',
    ),
    context: matchWords('bed|sleep\\w*|desk|directions?|way|kua|born'),
  },
  { pattern: matchWords('(this|next) year'), context: matchWords('star|yellow|sui|killings') },
];

/** Completes a fragment such as "what about north" from `previousQuestion`. Both are normalized. */
export function completeFragment(previousQuestion: string, question: string): string {
  const fragment = normalizeText(question.replace(FILLER, ''));
  const detail = DETAILS.find(
    ({ pattern, context }) =>
      pattern.exec(fragment)?.[0] === fragment && context.test(previousQuestion),
  );
  return detail
    ? normalizeText(`${previousQuestion.replace(detail.pattern, '')} for ${fragment}`)
    : question;
}

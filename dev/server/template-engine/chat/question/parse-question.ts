import { formatSector } from '@fsf/lore/names';
import { getDirectionAtBearing } from '@fsf/metaphysics';
import { matchWords, normalizeText } from './patterns';
import { extractRequest } from './request';
import { correctSpelling } from './spelling';

/** Phrases whose words would select the wrong topic, each with the plain wording that replaces it. */
const IDIOMS: [pattern: RegExp, replacement: string][] = [
  [matchWords('in the red(?! \\w*room)|rainy day fund|(my )?head above water'), 'money'],
  [
    matchWords('(first|blind|dinner|second|hot) date|date night|(get|go on) (a|more) dates?'),
    'dating',
  ],
  [matchWords('(feel|feeling|felt) (so |a bit )?(blue|down|low)'), 'feel sad'],
  [matchWords('(i|id|we|wed|would) (really )?love(?= (to|some|our|this|it|my new))'), 'i like'],
  [matchWords('(?<=\\b(what|which|that|would|will|colou?rs?) )works?(?= (best|well|for))'), 'is'],
  [
    matchWords(
      '(looks?|looking|opens?) (out )?(to|onto|towards?)(?= (the )?(north|south|east|west))',
    ),
    'faces',
  ],
  [matchWords('(?<=what (should i|do i|shall i|to) )(put|throw) on(?! (my|the|our)\\b)'), 'wear'],
  [matchWords('(?<!(sit|desk|seat|face) .*)at the office'), 'in my job'],
  [matchWords('feng sui'), 'feng shui'],
  [matchWords('wen(?! chang)'), 'when'],
  [matchWords('in feng ?shui'), 'in tradition'],
  [matchWords('sheep|ram'), 'goat'],
  [matchWords('(coffin|death) position'), 'feet pointing at the door'],
  [matchWords('the tai ?(ji|chi)'), 'the centre'],
  [matchWords('pink quartz'), 'rose quartz'],
  [
    matchWords('powder room|half bath|(cloak|wash|rest)room|lavatory|toilets?|loo|wc|en ?suite'),
    'bathroom',
  ],
  [matchWords('master suite|dorm( room)?|(?<=\\bmy )room(?! mate)'), 'bedroom'],
  [matchWords('(all|every) day|these days'), 'always'],
  [matchWords('sleeping room'), 'bedroom'],
  [matchWords('im afraid(?! (of|to))'), 'sadly'],
  [matchWords('(?<=(dont|cant|not) )get (on|along)'), 'argue'],
  [
    matchWords('(?<=(good|bad|ok|best|colou?rs?|room|spot|stone|crystal|day|jobs?) )4(?= [a-z])'),
    'for',
  ],
  [matchWords('(?<=(how|way|where|what|when|day) )2(?= [a-z])'), 'to'],
];

const BEARING_PATTERN = /(?<=\b(?:fac\w+|point\w*|at|is) )(\d{1,3})(?: \d+)? degrees\b/;

export interface ParsedQuestion {
  /** The whole message. */
  question: string;
  /** The part that asks, without the back-story before it. */
  request: string;
}

/** The form of `text` that topics match: normalized, with typos, idioms and bearings replaced. */
function simplifyText(text: string): string {
  return IDIOMS.reduce(
    (question, [pattern, replacement]) => question.replace(pattern, replacement),
    correctSpelling(normalizeText(text.replaceAll('°', ' degrees').replace(/[+&]/g, ' and '))),
  ).replace(BEARING_PATTERN, (_, degrees: string) =>
    normalizeText(formatSector(getDirectionAtBearing(Number(degrees)))),
  );
}

export function parseQuestion(text: string): ParsedQuestion {
  return { question: simplifyText(text), request: simplifyText(extractRequest(text)) };
}

import { matchWords, normalizeText } from './patterns';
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
  [matchWords('in feng ?shui'), 'in tradition'],
  [matchWords('sheep|ram'), 'goat'],
  [matchWords('powder room|half bath|cloakroom'), 'bathroom'],
  [matchWords('master suite|dorm( room)?|(?<=\\bmy )room(?! mate)'), 'bedroom'],
  [matchWords('(all|every) day|these days'), 'always'],
];

/** The form of `text` that topics match: normalized, with typos and idioms replaced. */
export function parseQuestion(text: string): string {
  return IDIOMS.reduce(
    (question, [pattern, replacement]) => question.replace(pattern, replacement),
    correctSpelling(normalizeText(text)),
  );
}

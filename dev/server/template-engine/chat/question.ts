import { correctSpelling } from './spelling';
import { matchWords, normalizeText } from './topic';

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

const QUESTION_WORDS = 'whats?|which|wheres?|whens?|hows?';
const TWO_CLAUSES_PATTERN = new RegExp(
  `^(.*\\b(?:${QUESTION_WORDS}|best|tell me|should|^is|^can|^does)\\b.*?) (?:and also|and|also|plus) ((?:${QUESTION_WORDS}|any|best)\\b.*)$`,
);
const PRONOUN_PATTERN = matchWords('it|that|them|they|there|one|mine');

const SUBJECT = `(?:${[
  'bed|desk|(?:front )?door|sofa|kitchen|bathroom|bedroom|living room|office|mirror|plant',
  'money|wealth|income|finance|love(?: life)?|romance|relationship|marriage|career|work|job',
  'colou?r|number|crystal|card|element|direction|kua|sign|animal',
].join('|')})s?`;
const TWO_SUBJECTS_PATTERN = new RegExp(
  `\\b(${SUBJECT}) (?:and also|and|plus) (?:(?:for|in|my|our|the|lucky|best|find|get|more|an?) )*(${SUBJECT})\\b`,
);

/** The two questions in "which way for my bed and desk", or none if `question` asks only one. */
export function splitQuestion(question: string): string[] {
  const [, firstClause, secondClause] = TWO_CLAUSES_PATTERN.exec(question) ?? [];
  if (firstClause && secondClause && !PRONOUN_PATTERN.test(secondClause))
    return [firstClause, secondClause];
  if (!TWO_SUBJECTS_PATTERN.test(question)) return [];
  return ['$1', '$2'].map((subject) => question.replace(TWO_SUBJECTS_PATTERN, subject));
}

import { matchWords } from './patterns';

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

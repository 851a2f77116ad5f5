import { DAY_PATTERN, PRONOUN_PATTERN } from './patterns';

const QUESTION_WORDS = 'whats?|which|wheres?|whens?|hows?';
const TWO_CLAUSES_PATTERN = new RegExp(
  `^(.*\\b(?:${QUESTION_WORDS}|best|tell me|should|^is|^can|^does)\\b.*?) (?:and also|and|also|plus) ((?:${QUESTION_WORDS}|any|best)\\b.*)$`,
);

const SUBJECT = `(?:${[
  'bed|desk|(?:front )?door|sofa|kitchen|bathroom|bedroom|living room|office|mirror|plant',
  'money|wealth|income|finance|love(?: life)?|romance|relationship|marriage|career|work|job',
  'colou?r|number|crystal|card|element|direction|kua|sign|animal',
].join('|')})s?`;
const TWO_SUBJECTS_PATTERN = new RegExp(
  `\\b(?<first>${SUBJECT}) (?:and also|and|plus) (?:(?:for|in|my|our|the|lucky|best|find|get|more|an?) )*(?<second>${SUBJECT})\\b`,
);
const TWO_DAYS_PATTERN = new RegExp(
  `(?<first>${DAY_PATTERN.source}) (?:or|vs|(?:be )?better than) (?:on )?(?:the )?(?<second>${DAY_PATTERN.source})`,
);

/** The two questions in "which way for my bed and desk", or none if `question` asks only one. */
export function splitQuestion(question: string): string[] {
  const [, firstClause, secondClause] = TWO_CLAUSES_PATTERN.exec(question) ?? [];
  if (firstClause && secondClause && !PRONOUN_PATTERN.test(secondClause))
    return [firstClause, secondClause];
  const pattern = [TWO_SUBJECTS_PATTERN, TWO_DAYS_PATTERN].find((pair) => pair.test(question));
  return pattern ? ['$<first>', '$<second>'].map((part) => question.replace(pattern, part)) : [];
}

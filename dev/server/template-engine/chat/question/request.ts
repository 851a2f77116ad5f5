const QUESTION_WORDS =
  'whats?|which|wheres?|whens?|whos?|why|hows?|is|are|am|do|does|can|could|should|shall|will|would|might|have you|any';
const INDIRECT_OPENINGS =
  'wonder(ed|ing)?|tell me(?! about)|(like|love|want|grateful|curious) to know';

const CLAUSE_BOUNDARY_PATTERN = /(?<=[.?!;:,])\s+/;
const QUESTION_CLAUSE_PATTERN = new RegExp(
  `^((and|but|so) )?(${QUESTION_WORDS})\\b|\\b(${INDIRECT_OPENINGS})\\b`,
  'i',
);
const INDIRECT_OPENING_PATTERN = new RegExp(
  `^[^.?!]*?\\b(${INDIRECT_OPENINGS})\\b( if| whether)? `,
  'i',
);

/** `text` from its first question on, without an opening such as "Could you tell me". */
export function extractRequest(text: string): string {
  const clauses = text.split(CLAUSE_BOUNDARY_PATTERN);
  const index = clauses.findIndex((clause) => QUESTION_CLAUSE_PATTERN.test(clause));
  return clauses.slice(Math.max(index, 0)).join(' ').replace(INDIRECT_OPENING_PATTERN, '');
}

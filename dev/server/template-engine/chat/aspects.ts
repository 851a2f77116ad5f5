import { matchWords } from './question/patterns';
import type { Answer, ChatInput } from './topic';

/** What a question can ask about its subject, whatever that subject is. */
export const ASPECT_PATTERNS = {
  location: matchWords(
    'wheres?|(which|what|best) (\\w*room|place|location|sector|corner|area|part|side|spot)s?',
  ),
  heading: matchWords('directions?|(which|what) way|face|facing'),
  contents: matchWords(
    '(what|which) .*(put|place|keep|add|hang|goe?s? (in|on|by)|belongs?)',
    'objects?|items?|activat\\w+|enhanc\\w+|energi[sz]e|decorat\\w+',
  ),
  avoidance: matchWords(
    'avoid\\w*|worst|unlucky|inauspicious|forbidden|(stay|keep) away|steer clear|(drains?|weakens?|clash\\w* with) (me|my)',
    'shouldnt|(should|must) (i |we )?(not|never)|^(what|which|bad) .*(bad|not)|^bad',
  ),
  outlook: matchWords(
    'year|this years|20[2-9]\\d|outlook|forecast|prospects?|future|when (i )?(will|am)',
    '^hows?( is| are| will| does)? my|(is|hows) .*luck|luck$',
  ),
  fourPillars: matchWords('ba ?zi|pillars|day ?master|(helpful|useful|favou?rable) elements?'),
  chart: matchWords('chart|elements?|ba ?zi|pillars|day ?master|birth'),
};

/** A sentence or two for the questions that match. */
export type SpecialCase = [pattern: RegExp, text: string];

export function findSpecialCase(question: string, specialCases: SpecialCase[]): string | undefined {
  return specialCases.find(([pattern]) => pattern.test(question))?.[1];
}

export type Aspect = [pattern: RegExp, answer: Answer];

/**
 * The answer of the first aspect that the request matches, or else the back-story, or else
 * `generalAnswer`. The other answers follow it, for "What else?" and for a repeated question.
 */
export function selectAspect(
  { request, question }: ChatInput,
  generalAnswer: Answer,
  aspects: Aspect[],
): Answer {
  const findAnswer = (text: string) => aspects.find(([pattern]) => pattern.test(text))?.[1];
  const selected = findAnswer(request) ?? findAnswer(question) ?? generalAnswer;
  const answers = [generalAnswer, ...aspects.map(([, answer]) => answer)];
  return { ...selected, related: answers.filter((answer) => answer !== selected) };
}

import type { Rating } from '@fsf/metaphysics';

import type { GlossaryTerm } from './glossary';

/** One rule behind a verdict, stated with the seeker's own values. */
export type ExplanationPoint = {
  rating?: Rating;
  title: string;
  text: string;
  /** The glossary entry that the point links to. */
  term?: GlossaryTerm;
};

/** The content of a "Why?" sheet. */
export type Explanation = {
  title: string;
  summary?: string;
  points: ExplanationPoint[];
};

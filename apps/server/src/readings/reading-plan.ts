import type { RetakeReason } from '@fsf/contract/images';
import type { Profile } from '@fsf/contract/profile';
import type { Reading, ReadingOfKind, ReadingRequest } from '@fsf/contract/readings';
import type { ReadingBase, Section } from '@fsf/contract/sections';
import type { DerivedChart } from '@fsf/metaphysics';
import type { AllowanceClaim } from '../allowances/allowance-rules';
import type { Transaction } from '../db/database';

export type RequestOfKind<Kind extends ReadingRequest['kind']> = Extract<
  ReadingRequest,
  { kind: Kind }
>;

/** A reading's kind and facts. The pipeline adds the status, the sections and the times. */
export type ReadingFields = {
  [Kind in Reading['kind']]: Omit<ReadingOfKind<Kind>, keyof ReadingBase>;
}[Reading['kind']];

export interface ReadingContext {
  userId: string;
  /** The idempotency key, which is also the id of the reading's record. */
  readingId: string;
  /** The seeker's local date. */
  date: string;
  profile: Profile;
  chart: DerivedChart;
}

export type ReadingResult = (
  | { status: 'done'; fields: ReadingFields; sections: Section[] }
  | { status: 'no_subject'; reason?: RetakeReason }
) & {
  /** Runs in the settling transaction, after the reading's record is written. */
  onSave?: (tx: Transaction) => Promise<void>;
};

/**
 * How one kind of reading is made. A plan is also built for a repeated idempotency key, so checks
 * of stored state belong in `onReserve` or `generate`, which a repeat skips.
 */
export interface ReadingPlan {
  claim: AllowanceClaim;
  /** Shown in History while pending and after a failure. Without it only a result is stored. */
  draft?: ReadingFields;
  /** Runs under the account lock, before the allowance is checked. It may throw to refuse. */
  onReserve?: (tx: Transaction) => Promise<void>;
  /** Any error releases the allowance. */
  generate: () => Promise<ReadingResult>;
}

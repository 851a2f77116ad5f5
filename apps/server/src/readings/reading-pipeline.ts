import type { ReadingResponse } from '@fsf/contract/readings';
import type { ReadingBase, Section } from '@fsf/contract/sections';
import { runLeasedJob } from '../allowances/leased-job';
import type { Transaction } from '../db/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { assertAiConsent } from '../privacy/consents';
import { findRecord, writeRecords } from '../records/record-store';
import type { ReadingContext, ReadingFields, ReadingPlan, ReadingResult } from './reading-plan';

type DoneResponse = Extract<ReadingResponse, { status: 'done' }>;

export function createDoneResponse(
  sections: Section[],
  record: DoneResponse['record'],
): DoneResponse {
  const resultText = sections.map((section) => section.text).join('\n\n');
  return { status: 'done', resultText, sections, record };
}

/** Checks consent and allowance, generates the reading of `plan`, and keeps its record current. */
export async function runReadingPlan(
  { db, engine }: Pick<Dependencies, 'db' | 'engine'>,
  { userId, readingId, date }: ReadingContext,
  request: unknown,
  plan: ReadingPlan,
): Promise<ReadingResponse> {
  const { draft } = plan;
  const recordKey = { kind: 'reading', id: readingId } as const;
  const createdAt = new Date().toISOString();

  function writeReading(
    tx: Transaction,
    fields: ReadingFields,
    state: Omit<ReadingBase, 'createdAt'>,
  ) {
    return writeRecords(tx, userId, [{ ...recordKey, data: { ...fields, ...state, createdAt } }]);
  }

  async function saveResult(tx: Transaction, result: ReadingResult) {
    if (result.status === 'done') {
      await writeReading(tx, result.fields, { status: 'done', sections: result.sections });
    } else if (draft) {
      await writeRecords(tx, userId, [{ ...recordKey, data: null }]);
    }
    await result.onSave?.(tx);
  }

  const outcome = await runLeasedJob(db, {
    userId,
    date,
    claim: plan.claim,
    key: readingId,
    recordKind: 'reading',
    // A retry from History is rebuilt from the draft, which may hold cards that the server drew.
    request: draft ?? request,
    async onReserve(tx, leaseExpiresAt) {
      await assertAiConsent(tx, userId, engine.providerName);
      await plan.onReserve?.(tx);
      if (!draft) return;
      const pendingUntil = leaseExpiresAt.toISOString();
      await writeReading(tx, draft, { status: 'pending', sections: [], pendingUntil });
    },
    async generate() {
      const result = await plan.generate();
      return { ...result, save: (tx) => saveResult(tx, result) };
    },
    async onFailure(tx) {
      if (draft) await writeReading(tx, draft, { status: 'failed', sections: [] });
    },
  });
  if (outcome.status !== 'done') return outcome;

  const data = await findRecord(db, userId, 'reading', readingId);
  if (!data) throw new ApiError('not_found', 'This reading has been deleted.');
  return createDoneResponse(data.sections, { ...recordKey, data });
}

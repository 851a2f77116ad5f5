import type { SyncChange } from '@fsf/contract/sync';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { records } from '../db/schema';
import { writeRecords } from './record-store';

/** The kinds whose data has a `homeId`. */
const DEPENDENT_KINDS = ['floorPlan', 'homeTask'] as const;

export function isHomeChange({ kind }: SyncChange): boolean {
  return ['home', ...DEPENDENT_KINDS].includes(kind);
}

/** One device can edit a plan while another deletes its home. No screen could remove that plan. */
export async function deleteOrphanedHomeRecords(tx: Transaction, userId: string): Promise<void> {
  const deletedHomeIds = tx
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.kind, 'home'), isNull(records.data)));
  const orphans = await tx
    .select({ kind: records.kind, id: records.id })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        inArray(records.kind, DEPENDENT_KINDS),
        inArray(sql`${records.data}->>'homeId'`, deletedHomeIds),
      ),
    );
  await writeRecords(
    tx,
    userId,
    orphans.map((orphan) => ({ ...orphan, data: null })),
  );
}

import { and, eq, isNotNull, isNull, lte, notExists, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { handTraits, images, records } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { callService } from '../outside-service';
import { writeRecords } from '../records/record-store';

const DELETIONS_PER_RUN = 500;

export const unusedImageExpiry = sql`now() + interval '1 day'`;

function selectReadings(tx: Transaction, userId: string, condition: SQL) {
  return tx
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.kind, 'reading'), condition));
}

/** Expires the images and deletes the hand traits that no reading of the account uses any more. */
export async function releasePhotoData(
  tx: Transaction,
  userId: string,
  expiresAt = sql`now()`,
): Promise<void> {
  const usesImage = sql`${records.data}->>'imageRef' = ${images.id}::text`;
  await tx
    .update(images)
    .set({ expiresAt })
    .where(
      and(
        eq(images.userId, userId),
        isNull(images.expiresAt),
        notExists(selectReadings(tx, userId, usesImage)),
      ),
    );

  const showsHand = sql`${records.data}->'facts' @> jsonb_build_object('isOwnHand', true, 'side', ${handTraits.side})`;
  await tx
    .delete(handTraits)
    .where(and(eq(handTraits.userId, userId), notExists(selectReadings(tx, userId, showsHand))));
}

/** For withdrawn consent. The readings go too, because they hold the hand's traced lines. */
export async function deletePalmData(tx: Transaction, userId: string): Promise<void> {
  const palmReadings = await selectReadings(tx, userId, sql`${records.data}->>'kind' = 'palm'`);
  await writeRecords(
    tx,
    userId,
    palmReadings.map(({ id }) => ({ kind: 'reading', id, data: null })),
  );
  await releasePhotoData(tx, userId);
  // Any upload without a reading may show a hand.
  await tx
    .update(images)
    .set({ expiresAt: sql`now()` })
    .where(and(eq(images.userId, userId), isNotNull(images.expiresAt)));
}

/**
 * Deletes the expired images of one account, or of all. A row outlives its file, so after a crash
 * or an outage the next run finishes the job. For that reason a failure is reported, not thrown.
 */
export async function deleteExpiredImages(
  {
    db,
    imageStore,
    monitoring,
    settings,
  }: Pick<Dependencies, 'db' | 'imageStore' | 'monitoring' | 'settings'>,
  userId?: string,
): Promise<void> {
  const isOwned = userId === undefined ? undefined : eq(images.userId, userId);
  try {
    const expiredImages = await db
      .select()
      .from(images)
      .where(and(lte(images.expiresAt, sql`now()`), isOwned))
      .limit(DELETIONS_PER_RUN);
    for (const image of expiredImages) {
      await callService(settings, 'images', () => imageStore.deleteImage(image.userId, image.id));
      await db.delete(images).where(eq(images.id, image.id));
    }
  } catch (error) {
    monitoring.captureError(error, { task: 'deleteExpiredImages' });
  }
}

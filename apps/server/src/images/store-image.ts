import { randomUUID } from 'node:crypto';
import { MAX_UNUSED_IMAGES } from '@fsf/contract/images';
import { and, eq, isNotNull } from 'drizzle-orm';
import { runAccountTransaction } from '../db/account-transaction';
import { accounts, images } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { callService } from '../outside-service';
import { repeatErasure } from '../privacy/erasures';
import { unusedImageExpiry } from './cleanup';

/** The row is written before the file, so that the expiry sweep knows of every file. */
export async function storeImage(
  dependencies: Dependencies,
  userId: string,
  jpeg: Buffer,
): Promise<string> {
  const { db, imageStore, settings } = dependencies;
  const id = randomUUID();
  await runAccountTransaction(db, userId, async (tx) => {
    const unusedCount = await tx.$count(
      images,
      and(eq(images.userId, userId), isNotNull(images.expiresAt)),
    );
    if (unusedCount >= MAX_UNUSED_IMAGES) {
      throw new ApiError('limit_reached', 'You’ve sent too many photos today. Try again tomorrow.');
    }
    await tx.insert(images).values({ id, userId, expiresAt: unusedImageExpiry });
  });
  // A call that fails may still have written the file, so the account is checked either way.
  const [putResult] = await Promise.allSettled([
    callService(settings, 'images', () => imageStore.putImage(userId, id, jpeg)),
  ]);

  if ((await db.$count(accounts, eq(accounts.id, userId))) === 0) {
    await repeatErasure(dependencies, userId);
    throw new ApiError('account_deleted');
  }
  if (putResult.status === 'rejected') throw putResult.reason;
  return id;
}

import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { images } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { callService } from '../outside-service';
import { hasJpegSignature } from './normalize-jpeg';

const NOT_FOUND_MESSAGE = 'That photo is no longer stored. Please choose it again.';

/** Another account's image is reported like one that does not exist. */
function matchLiveImage(userId: string, imageId: string) {
  const isUnexpired = sql`(${images.expiresAt} is null or ${images.expiresAt} > clock_timestamp())`;
  return and(eq(images.id, imageId), eq(images.userId, userId), isUnexpired);
}

export async function assertImageExists(
  db: Queryable,
  userId: string,
  imageId: string,
): Promise<void> {
  const imageCount = await db.$count(images, matchLiveImage(userId, imageId));
  if (imageCount === 0) throw new ApiError('not_found', NOT_FOUND_MESSAGE);
}

/** Cancels the image's expiry, until `releasePhotoData` finds that no reading uses it. */
export async function retainImage(tx: Transaction, userId: string, imageId: string): Promise<void> {
  const { rowCount } = await tx
    .update(images)
    .set({ expiresAt: null })
    .where(matchLiveImage(userId, imageId));
  if (rowCount === 0) throw new ApiError('not_found', NOT_FOUND_MESSAGE);
}

export async function readImage(
  { imageStore, settings }: Pick<Dependencies, 'imageStore' | 'settings'>,
  userId: string,
  imageId: string,
): Promise<Buffer> {
  const jpeg = await callService(settings, 'images', async () => {
    const bytes = await imageStore.getImage(userId, imageId);
    if (bytes && !hasJpegSignature(bytes)) throw new Error('The stored image is not a JPEG');
    return bytes;
  });
  if (!jpeg) throw new ApiError('not_found', NOT_FOUND_MESSAGE);
  return jpeg;
}

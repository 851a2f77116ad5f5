import type { PhotoKind } from '@fsf/contract/images';
import type { ReadingOfKind } from '@fsf/contract/readings';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { records } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { releasePhotoData, unusedImageExpiry } from '../../images/cleanup';
import { readImage, retainImage } from '../../images/image-access';
import { writeRecords } from '../../records/record-store';
import { AnalyzerBusyError } from '@fsf/vision/photo-analyzer';
import type { ReadingContext, ReadingPlan, ReadingResult, RequestOfKind } from '../reading-plan';

type PhotoDependencies = Pick<Dependencies, 'db' | 'imageStore' | 'settings'>;

type FinishedReading<Kind extends PhotoKind> = Required<
  Pick<ReadingOfKind<Kind>, 'facts' | 'sections'>
>;

/** The steps that palm and room readings share: keep the photo, read it, and release it if unused. */
export function planPhotoReading(
  dependencies: PhotoDependencies,
  { userId }: ReadingContext,
  request: RequestOfKind<PhotoKind>,
  readPhoto: (jpeg: Buffer) => Promise<ReadingResult>,
): ReadingPlan {
  return {
    claim: { kind: request.kind },
    draft: request,
    onReserve: (tx) => retainImage(tx, userId, request.imageRef),
    async generate() {
      const jpeg = await readImage(dependencies, userId, request.imageRef);
      const result = await readPhoto(jpeg).catch((error: unknown) => {
        throw error instanceof AnalyzerBusyError ? new ApiError('busy') : error;
      });
      if (result.status === 'done') return result;
      return { ...result, onSave: (tx) => releasePhotoData(tx, userId, unusedImageExpiry) };
    },
  };
}

/** The latest finished reading of the photo, besides the one that is being written. */
async function getOriginalReading<Kind extends PhotoKind>(
  db: Queryable,
  { userId, readingId }: ReadingContext,
  { kind, imageRef }: { kind: Kind; imageRef: string },
) {
  const isMatch = sql`${records.data} @> ${JSON.stringify({ kind, imageRef, status: 'done' })}::jsonb`;
  const rows: { id: string; data: FinishedReading<Kind> }[] = await db
    .select({ id: records.id, data: sql<FinishedReading<Kind>>`${records.data}` })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.kind, 'reading'),
        ne(records.id, readingId),
        isMatch,
      ),
    )
    .orderBy(desc(records.seq))
    .limit(1);
  if (!rows[0]) throw new ApiError('not_found', 'This photo has no reading to correct.');
  return rows[0];
}

/** A free rewrite that replaces the photo's reading. If it fails, the original stays as it is. */
export function planCorrection<Kind extends PhotoKind>(
  dependencies: PhotoDependencies,
  context: ReadingContext,
  request: { kind: Kind; imageRef: string },
  rewriteReading: (original: FinishedReading<Kind>, jpeg: Buffer) => Promise<ReadingResult>,
): ReadingPlan {
  return {
    claim: { kind: 'correction', imageId: request.imageRef },
    async generate() {
      const original = await getOriginalReading(dependencies.db, context, request);
      const jpeg = await readImage(dependencies, context.userId, request.imageRef);
      const result = await rewriteReading(original.data, jpeg);
      if (result.status === 'no_subject') throw new ApiError('generation_failed');
      return {
        ...result,
        async onSave(tx) {
          // Looked up again under the lock: it may have been deleted or corrected meanwhile.
          const { id } = await getOriginalReading(tx, context, request);
          await writeRecords(tx, context.userId, [{ kind: 'reading', id, data: null }]);
          await result.onSave?.(tx);
        },
      };
    },
  };
}

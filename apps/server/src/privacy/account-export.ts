import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import {
  accounts,
  allowanceUses,
  consents,
  entitlements,
  handTraits,
  identities,
  images,
  records,
  reports,
} from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { callService } from '../outside-service';

const RECORDS_PER_PAGE = 500;

type ExportDependencies = Pick<Dependencies, 'db' | 'imageStore' | 'settings'>;

/** Leaves out password hashes, token hashes and refresh tokens. */
async function loadAccountTables(db: Database, userId: string) {
  const [account] = await db
    .select({ id: accounts.id, email: accounts.email, createdAt: accounts.createdAt })
    .from(accounts)
    .where(eq(accounts.id, userId));
  if (!account) throw new ApiError('account_deleted');
  return {
    exportedAt: new Date(),
    account,
    identities: await db
      .select({ provider: identities.provider, subject: identities.subject })
      .from(identities)
      .where(eq(identities.userId, userId)),
    consents: await db.select().from(consents).where(eq(consents.userId, userId)),
    entitlements: await db.select().from(entitlements).where(eq(entitlements.userId, userId)),
    allowanceUses: await db
      .select({ bucket: allowanceUses.bucket, status: allowanceUses.status })
      .from(allowanceUses)
      .where(eq(allowanceUses.userId, userId)),
    handTraits: await db.select().from(handTraits).where(eq(handTraits.userId, userId)),
    reports: await db.select().from(reports).where(eq(reports.userId, userId)),
  };
}

async function* iterateRecords(db: Database, userId: string) {
  for (let cursor: number | undefined = 0; cursor !== undefined;) {
    const page: (typeof records.$inferSelect)[] = await db
      .select()
      .from(records)
      .where(and(eq(records.userId, userId), gt(records.seq, cursor), isNotNull(records.data)))
      .orderBy(records.seq)
      .limit(RECORDS_PER_PAGE);
    yield* page.map(({ kind, id, data }) => ({ kind, id, data }));
    cursor = page[RECORDS_PER_PAGE - 1]?.seq;
  }
}

async function* iteratePhotos({ db, imageStore, settings }: ExportDependencies, userId: string) {
  for (const { id, createdAt } of await db.select().from(images).where(eq(images.userId, userId))) {
    const jpeg = await callService(settings, 'images', () => imageStore.getImage(userId, id));
    if (jpeg) yield { id, createdAt, jpegBase64: jpeg.toString('base64') };
  }
}

/** Indented, because the app saves the document as it is for the seeker to read. */
const formatJson = (value: unknown) => JSON.stringify(value, null, 2);

/** Emits `prefix` only together with the first item, or with the end of an empty array. */
async function* serializeArray(prefix: string, items: AsyncIterable<unknown>) {
  let isEmpty = true;
  for await (const item of items) {
    yield `${isEmpty ? `${prefix}[` : ','}\n${formatJson(item)}`;
    isEmpty = false;
  }
  yield isEmpty ? `${prefix}[]` : '\n]';
}

/**
 * Yields one JSON document in pieces, so that a large account is never in memory at once. Nothing
 * is sent before the first photo is read, so an image store outage still gets an error response.
 */
export async function* serializeAccount(
  dependencies: ExportDependencies,
  userId: string,
): AsyncGenerator<string> {
  const members = Object.entries(await loadAccountTables(dependencies.db, userId)).map(
    ([name, value]) => `"${name}": ${formatJson(value)},\n`,
  );
  yield* serializeArray(`{\n${members.join('')}"photos": `, iteratePhotos(dependencies, userId));
  yield* serializeArray(',\n"records": ', iterateRecords(dependencies.db, userId));
  yield '\n}\n';
}

import type { IdentityProviderId } from '@fsf/contract/auth';
import type { ConsentKind } from '@fsf/contract/consents';
import type { RetakeReason } from '@fsf/contract/images';
import type { HandTraits } from '@fsf/metaphysics';
import type { RecordKind } from '@fsf/contract/records';
import type { ReportReason } from '@fsf/contract/reports';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const createTimestampColumn = () => timestamp({ withTimezone: true });
const createCreatedAtColumn = () => createTimestampColumn().notNull().defaultNow();

/** Deleting an account cascades to every table that has this column. */
const createUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export interface Identity {
  provider: IdentityProviderId;
  subject: string;
  grant: { clientId: string; refreshToken: string } | null;
}

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  /** The `seq` of the account's most recently written record. */
  lastSeq: bigint({ mode: 'number' }).notNull().default(0),
  /** When the store request that produced the current entitlements began. */
  storeReadAt: timestamp({ withTimezone: true, mode: 'string' }),
  createdAt: createCreatedAtColumn(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<IdentityProviderId>().notNull(),
    subject: text().notNull(),
    userId: createUserIdColumn(),
    grant: jsonb().$type<Identity['grant']>(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_by_user').on(table.userId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. The token then gets 410, and its device wipes itself. */
    userId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ],
);

/** A mailed code, with the password or identity that the account gets when it is confirmed. */
export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  purpose: text({ enum: ['confirm', 'reset'] }).notNull(),
  email: text().notNull(),
  codeHash: text().notNull(),
  passwordHash: text(),
  identity: jsonb().$type<Identity>(),
  attemptCount: integer().notNull().default(0),
  expiresAt: createTimestampColumn().notNull(),
});

/** rate-limiter-flexible's table. It inserts by position, so the column order is fixed. */
export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn(),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    /** Null is a tombstone. */
    data: jsonb(),
    seq: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('records_by_seq').on(table.userId, table.seq),
    // Each chat message reads the latest few of a thread that can hold tens of thousands.
    index('chat_messages_by_seq')
      .on(table.userId, table.seq)
      .where(sql`${table.kind} = 'chatMessage'`),
  ],
);

export const devices = pgTable(
  'devices',
  {
    userId: createUserIdColumn(),
    deviceId: text().notNull(),
    lastEdit: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId] })],
);

export const syncEpochs = pgTable('sync_epochs', {
  databaseFingerprint: text().primaryKey(),
  epoch: uuid().notNull().defaultRandom(),
});

/** One row per idempotency key. A row counts against `bucket` when done, or pending and leased. */
export const allowanceUses = pgTable(
  'allowance_uses',
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    kind: text().notNull(),
    bucket: text().notNull(),
    status: text({ enum: ['pending', 'done', 'failed', 'no_subject'] }).notNull(),
    retakeReason: text().$type<RetakeReason>(),
    attempt: integer().notNull(),
    leaseExpiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('allowance_uses_by_bucket').on(table.userId, table.bucket),
  ],
);

export const entitlements = pgTable(
  'entitlements',
  {
    userId: createUserIdColumn(),
    productId: text().notNull(),
    expiresAt: createTimestampColumn(),
    isSandbox: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);

export const consents = pgTable(
  'consents',
  {
    userId: createUserIdColumn(),
    kind: text().$type<ConsentKind>().notNull(),
    isGranted: boolean().notNull(),
    /** The AI provider at the time of the answer. Another provider needs a new `ai` consent. */
    providerName: text(),
    answeredAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

export const reports = pgTable(
  'reports',
  {
    userId: createUserIdColumn(),
    recordKind: text().$type<RecordKind>().notNull(),
    recordId: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    comment: text(),
    /** The reported text, copied so that it outlives the record. */
    content: text().notNull(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.recordKind, table.recordId] })],
);

export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    /** Null while a reading uses the image. */
    expiresAt: createTimestampColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    index('images_by_user').on(table.userId),
    index('images_by_expiry').on(table.expiresAt),
  ],
);

export const handTraits = pgTable(
  'hand_traits',
  {
    userId: createUserIdColumn(),
    side: text({ enum: ['left', 'right'] }).notNull(),
    traits: jsonb().$type<HandTraits>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.side] })],
);

/** A deleted account whose photos, store customer or grants may still exist outside the database. */
export const pendingErasures = pgTable('pending_erasures', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().notNull(),
  identities: jsonb().$type<Identity[]>().notNull(),
  attemptedAt: createCreatedAtColumn(),
});

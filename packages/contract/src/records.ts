import { DATE_ACTIVITIES, DIRECTIONS, WEEKDAYS } from '@fsf/metaphysics';
import * as z from 'zod';
import { chatMessageSchema } from './chat';
import { floorPlanSchema, homeTaskSchema } from './floor-plan';
import { TEXT_LIMITS } from './limits';
import { personSchema, profileSchema } from './profile';
import { dailyReadingSchema, readingSchema } from './readings';
import { createTextSchema, daySchema, identifierSchema, timestampSchema } from './text';

function createRangeSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const DEFAULT_LUCKY_SETTINGS = { poolMax: 49, picks: 6 } as const;

/** The schema of each kind of record that a device mirrors. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  luckySettings: z.object({
    poolMax: createRangeSchema(10, 90),
    picks: createRangeSchema(3, 8),
    createdAt: timestampSchema,
  }),
  home: z.object({
    name: createTextSchema(TEXT_LIMITS.homeName, 'Give this home a name.'),
    doorDirection: z.enum(DIRECTIONS, 'Choose the direction that the front door faces.'),
    notes: createTextSchema(TEXT_LIMITS.homeNotes).optional(),
    createdAt: timestampSchema,
  }),
  floorPlan: floorPlanSchema,
  homeTask: homeTaskSchema,
  person: personSchema,
  ownedCrystal: z.object({
    crystalId: identifierSchema,
    acquiredOn: daySchema.optional(),
    note: createTextSchema(TEXT_LIMITS.crystalNote).optional(),
    createdAt: timestampSchema,
  }),
  savedDate: z.object({
    date: daySchema,
    activity: z.enum(DATE_ACTIVITIES),
    title: createTextSchema(TEXT_LIMITS.dateTitle).optional(),
    /** The record ids of the profile and the saved people who take part. */
    personIds: z.array(identifierSchema).max(50),
    // The other conditions of the search. Version 1.0.0 stored none of them.
    weekdays: z.array(z.enum(WEEKDAYS)).max(WEEKDAYS.length).optional(),
    avoidGhostMonth: z.boolean().optional(),
    homeId: identifierSchema.optional(),
    createdAt: timestampSchema,
  }),
  dailyReading: dailyReadingSchema,
  reading: readingSchema,
  chatMessage: chatMessageSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordData<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;

/** Null `data` deletes the record. */
export type RecordWrite = {
  [Kind in RecordKind]: { kind: Kind; id: string; data: RecordData<Kind> | null };
}[RecordKind];

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(RECORD_SCHEMAS, kind);
}

/** Only the server writes what an engine made. `subkind` is a reading's own `kind`. */
export function isDeviceWritable(kind: string, subkind: string | null | undefined): boolean {
  if (kind === 'reading') return subkind === 'daily_card' || subkind === 'compat';
  return kind !== 'dailyReading' && kind !== 'chatMessage';
}

// Derived ids make two devices write the same row. Every other record has a client UUID.
export const PROFILE_ID = 'profile';
export const LUCKY_SETTINGS_ID = 'luckySettings';
export const getDailyReadingId = (date: string) => `daily:${date}`;
export const getDailyCardId = (date: string) => `card:${date}`;
export const getCompatibilityId = (personId: string) => `compat:${personId}`;

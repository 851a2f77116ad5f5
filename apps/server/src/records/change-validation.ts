import { SYNC_LIMITS } from '@fsf/contract/limits';
import { getFloorPlanId, getHomeTaskId } from '@fsf/contract/floor-plan';
import { createPersonFormSchema, createProfileFormSchema } from '@fsf/contract/profile';
import {
  getCompatibilityId,
  getDailyCardId,
  isDeviceWritable,
  isRecordKind,
  LUCKY_SETTINGS_ID,
  PROFILE_ID,
  RECORD_SCHEMAS,
  type RecordWrite,
} from '@fsf/contract/records';
import type { SyncChange } from '@fsf/contract/sync';
import { recordIdSchema } from '@fsf/contract/text';
import * as z from 'zod';
import { getLatestDate } from '../http/request-headers';
import { parseInput } from '../http/validation';

type ChangeVerdict = { write: RecordWrite } | { message: string };

const UNSUPPORTED: ChangeVerdict = { message: 'This kind of change can’t be saved.' };

/** False also for the kinds that only the server writes. */
function hasDeviceWritableId({ kind, id, data }: RecordWrite): boolean {
  if (data === null) return kind !== 'profile';
  switch (kind) {
    case 'profile':
      return id === PROFILE_ID;
    case 'luckySettings':
      return id === LUCKY_SETTINGS_ID;
    case 'floorPlan':
      return id === getFloorPlanId(data.homeId);
    case 'homeTask':
      return id === getHomeTaskId(data.homeId, data.key);
    case 'reading':
      if (data.kind === 'daily_card') return id === getDailyCardId(data.date);
      return data.kind === 'compat' && id === getCompatibilityId(data.personId);
    default:
      return isDeviceWritable(kind, undefined) && z.regexes.guid.test(id);
  }
}

function findBirthDateProblem({ kind, data }: RecordWrite): string | undefined {
  if (data === null || (kind !== 'profile' && kind !== 'person')) return undefined;
  const createSchema = kind === 'profile' ? createProfileFormSchema : createPersonFormSchema;
  const result = parseInput(createSchema(getLatestDate()).shape.birthDate, data.birthDate);
  return result.isValid ? undefined : result.message;
}

/** Returns the write that `change` asks for, or the reason to give the seeker for refusing it. */
export function validateChange({ kind, id, data }: SyncChange): ChangeVerdict {
  if (!isRecordKind(kind) || !recordIdSchema.safeParse(id).success) return UNSUPPORTED;

  const result = parseInput<unknown>(data === null ? z.null() : RECORD_SCHEMAS[kind], data);
  if (!result.isValid) return { message: result.message };
  // TypeScript cannot relate `kind` to the schema that it selected.
  const write = { kind, id, data: result.data } as RecordWrite;

  if (!hasDeviceWritableId(write)) return UNSUPPORTED;
  if (Buffer.byteLength(JSON.stringify(write.data)) > SYNC_LIMITS.bytesPerRecord) {
    return { message: 'This is too large to save.' };
  }
  const message = findBirthDateProblem(write);
  return message === undefined ? { write } : { message };
}

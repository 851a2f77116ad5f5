import type { Profile } from '@fsf/contract/profile';
import { getDailyCardId, PROFILE_ID, type RecordData } from '@fsf/contract/records';
import type { BirthDetails, CalendarDay } from '@fsf/metaphysics';
import type { FloorPlan } from '@fsf/metaphysics/home';
import type { Queryable } from '../db/database';
import { findRecord, listRecords } from '../records/record-store';

/** The parts of a seeker's stored records that facts are calculated from. */
export interface SeekerRecords {
  profile: Pick<Profile, 'birthDate' | 'birthTime' | 'birthplace' | 'timeBasis' | 'gender'>;
  home?: Pick<RecordData<'home'>, 'doorDirection'>;
  floorPlan?: FloorPlan;
  crystalIds?: string[];
  /** The other residents of `floorPlan`. */
  housemates?: BirthDetails[];
  cardNumber?: number;
  savedDates?: Pick<RecordData<'savedDate'>, 'date' | 'activity'>[];
}

export interface SeekerDay {
  userId: string;
  profile: Profile;
  date: CalendarDay;
}

const MAX_RECORDS_PER_KIND = 200;

/** Reads the inputs of `buildSeekerFacts`. Of several homes, the last one edited is used. */
export async function loadSeekerRecords(
  db: Queryable,
  { userId, profile, date }: SeekerDay,
): Promise<SeekerRecords> {
  const [[home], [floorPlan], crystals, savedDates, card] = await Promise.all([
    listRecords(db, userId, 'home', 1),
    listRecords(db, userId, 'floorPlan', 1),
    listRecords(db, userId, 'ownedCrystal', MAX_RECORDS_PER_KIND),
    listRecords(db, userId, 'savedDate', MAX_RECORDS_PER_KIND),
    findRecord(db, userId, 'reading', getDailyCardId(date)),
  ]);
  const residentIds = floorPlan?.data.residentIds ?? [];
  const people = await Promise.all(
    residentIds.filter((id) => id !== PROFILE_ID).map((id) => findRecord(db, userId, 'person', id)),
  );
  return {
    profile,
    housemates: people.filter((person) => person !== undefined),
    home: home?.data,
    floorPlan: floorPlan?.data,
    crystalIds: crystals.map(({ data }) => data.crystalId),
    savedDates: savedDates.map(({ data }) => data),
    cardNumber: card?.kind === 'daily_card' ? card.cardNumbers[0] : undefined,
  };
}

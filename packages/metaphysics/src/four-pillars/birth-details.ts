import type { CalendarDay } from '../calendar-day';
import type { Gender } from '../kua';
import { fourPillars, type FourPillars } from './four-pillars';

export const TIME_BASES = ['solar', 'clock'] as const;
export type TimeBasis = (typeof TIME_BASES)[number];

/** The birth fields that a profile and a saved person share. */
export interface BirthDetails {
  birthDate: CalendarDay;
  birthTime?: string;
  birthplace?: { zone: string; longitude: number };
  /** Decides the day and hour pillars. Defaults to `solar`. */
  timeBasis?: TimeBasis;
  gender?: Gender;
}

/** Solar time needs a birthplace; without one, both bases give clock time. */
export function getBirthPillars(
  person: BirthDetails,
  timeBasis = person.timeBasis ?? 'solar',
): FourPillars {
  return fourPillars({
    date: person.birthDate,
    time: person.birthTime,
    zone: person.birthplace?.zone,
    longitude: timeBasis === 'solar' ? person.birthplace?.longitude : undefined,
  });
}

import type { CalendarDay } from '../calendar-day';
import type { Gender } from '../kua';
import { fourPillars, type FourPillars } from './four-pillars';

/** The birth fields that a profile and a saved person share. */
export interface BirthDetails {
  birthDate: CalendarDay;
  birthTime?: string;
  birthplace?: { zone: string; longitude: number };
  gender?: Gender;
}

export type TimeBasis = 'solar' | 'clock';

/** Solar time needs a birthplace; without one, both bases give clock time. */
export function getBirthPillars(person: BirthDetails, timeBasis: TimeBasis = 'solar'): FourPillars {
  return fourPillars({
    date: person.birthDate,
    time: person.birthTime,
    zone: person.birthplace?.zone,
    longitude: timeBasis === 'solar' ? person.birthplace?.longitude : undefined,
  });
}

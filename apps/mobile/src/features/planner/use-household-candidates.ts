import type { NamedResident } from '@fsf/lore/home/labels';
import { calculateKua, getChineseYear, type BirthDetails } from '@fsf/metaphysics';
import { SEEKER_RESIDENT_ID } from '@fsf/metaphysics/home';
import { useMemo } from 'react';

import { useRecords } from '../../data/records';
import { useSeeker } from '../../data/seeker';

export type HouseholdMember = NamedResident & BirthDetails;

/** Everyone who could live in a home: the seeker, then the saved people, oldest record first. */
export function useHouseholdCandidates(): HouseholdMember[] {
  const { profile, chart } = useSeeker();
  const savedPeople = useRecords('person');

  return useMemo(
    () => [
      {
        ...profile,
        id: SEEKER_RESIDENT_ID,
        name: profile.displayName,
        isSeeker: true,
        kua: chart.kua,
      },
      ...savedPeople
        .map(({ id, data }) => ({
          ...data,
          id,
          isSeeker: false,
          kua: data.gender && calculateKua(getChineseYear(data.birthDate), data.gender),
        }))
        .reverse(),
    ],
    [profile, chart, savedPeople],
  );
}

import type { Person } from '@fsf/contract/profile';
import { PROFILE_ID } from '@fsf/contract/records';
import { useMemo } from 'react';

import { useRecords } from './records';
import { useSeeker } from './seeker';

export interface BirthPerson extends Person {
  /** The id of the profile or person record. */
  id: string;
  isSeeker: boolean;
}

/** The seeker, named "You", followed by the saved people. */
export function useBirthPeople(): [BirthPerson, ...BirthPerson[]] {
  const { profile } = useSeeker();
  const people = useRecords('person');
  return useMemo(
    () => [
      { ...profile, id: PROFILE_ID, name: 'You', isSeeker: true },
      ...people.map(({ id, data }) => ({ ...data, id, isSeeker: false })),
    ],
    [profile, people],
  );
}

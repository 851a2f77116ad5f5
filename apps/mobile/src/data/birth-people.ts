import type { Person } from '@fsf/contract/profile';
import { PROFILE_ID } from '@fsf/contract/records';
import type { TimeBasis } from '@fsf/metaphysics';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRecords, useRecordWriter } from './records';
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

/** The choice is stored with the person, so that every screen and the server use the same pillars. */
export function useSaveTimeBasis({ id, isSeeker, ...person }: BirthPerson) {
  const { profile } = useSeeker();
  const { saveRecord } = useRecordWriter();
  return useMutation({
    mutationFn: (timeBasis: TimeBasis) =>
      isSeeker
        ? saveRecord('profile', id, { ...profile, timeBasis })
        : saveRecord('person', id, { ...person, timeBasis }),
  });
}

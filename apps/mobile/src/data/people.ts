import type { Person } from '@fsf/contract/profile';
import { getCompatibilityId } from '@fsf/contract/records';
import { composeCompatibilitySections } from '@fsf/lore/compatibility';
import { getCompatibility, getYearSign } from '@fsf/metaphysics';
import { useMutation } from '@tanstack/react-query';

import { useRecordWriter } from './records';
import { useSeeker } from './seeker';

/** Saves a person, and their compatibility with the seeker as a History entry. */
export function useSavePerson() {
  const { chart } = useSeeker();
  const { writeRecords } = useRecordWriter();
  return useMutation({
    mutationFn: ({ id, person }: { id: string; person: Person }) => {
      const compatibility = getCompatibility(chart, getYearSign(person.birthDate));
      return writeRecords([
        { kind: 'person', id, data: person },
        {
          kind: 'reading',
          id: getCompatibilityId(id),
          data: {
            kind: 'compat',
            status: 'done',
            personId: id,
            personName: person.name,
            score: compatibility.score,
            sections: composeCompatibilitySections(compatibility, person.name),
            createdAt: new Date().toISOString(),
          },
        },
      ]);
    },
  });
}

export function useDeletePerson() {
  const { writeRecords } = useRecordWriter();
  return useMutation({
    mutationFn: (id: string) =>
      writeRecords([
        { kind: 'reading', id: getCompatibilityId(id), data: null },
        { kind: 'person', id, data: null },
      ]),
  });
}

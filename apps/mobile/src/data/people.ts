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
  const { saveRecord } = useRecordWriter();
  return useMutation({
    mutationFn: async ({ id, person }: { id: string; person: Person }) => {
      const compatibility = getCompatibility(chart, getYearSign(person.birthDate));
      await saveRecord('person', id, person);
      await saveRecord('reading', getCompatibilityId(id), {
        kind: 'compat',
        status: 'done',
        personId: id,
        personName: person.name,
        score: compatibility.score,
        sections: composeCompatibilitySections(compatibility, person.name),
        createdAt: new Date().toISOString(),
      });
    },
  });
}

export function useDeletePerson() {
  const { deleteRecord } = useRecordWriter();
  return useMutation({
    mutationFn: async (id: string) => {
      await deleteRecord('reading', getCompatibilityId(id));
      await deleteRecord('person', id);
    },
  });
}

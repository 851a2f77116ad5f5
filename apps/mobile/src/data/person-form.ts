import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRecords } from './records';

/** Returns a function that opens the new-person form. If one is saved, `onAdded` runs on return. */
export function useOpenPersonForm(onAdded: (personId: string) => void): () => void {
  const router = useRouter();
  const people = useRecords('person');
  const knownIds = useRef<string[]>(undefined);

  useFocusEffect(
    useCallback(() => {
      const newPerson = people.find(({ id }) => knownIds.current?.includes(id) === false);
      if (!newPerson) return;
      knownIds.current = undefined;
      onAdded(newPerson.id);
    }, [people, onAdded]),
  );

  return () => {
    knownIds.current = people.map(({ id }) => id);
    router.push('/people/new');
  };
}

import { router } from 'expo-router';

import type { BirthPerson } from '../../data/birth-people';

export function editBirthDetails({ id, isSeeker }: BirthPerson): void {
  router.push(isSeeker ? '/settings/profile' : `/people/${id}`);
}

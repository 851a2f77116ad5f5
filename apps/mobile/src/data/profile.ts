import type { Profile } from '@fsf/contract/profile';
import { PROFILE_ID } from '@fsf/contract/records';
import { useMutation } from '@tanstack/react-query';

import { useClient } from './client-context';

export type ProfileDetails = Omit<Profile, 'createdAt'>;

export function useSaveProfile() {
  const { records, session } = useClient();
  return useMutation({
    mutationFn: (details: ProfileDetails) => {
      const createdAt = session.profile?.createdAt ?? new Date().toISOString();
      return records.saveRecord('profile', PROFILE_ID, { ...details, createdAt });
    },
  });
}

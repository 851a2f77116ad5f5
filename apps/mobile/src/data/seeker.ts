import type { SessionResponse } from '@fsf/contract/auth';
import type { Profile } from '@fsf/contract/profile';
import type { DerivedChart } from '@fsf/metaphysics';
import { createContext, use } from 'react';

export interface Seeker {
  userId: string;
  account: SessionResponse;
  profile: Profile;
  chart: DerivedChart;
}

export const SeekerContext = createContext<Seeker | null>(null);

export function useSeeker(): Seeker {
  const seeker = use(SeekerContext);
  if (!seeker) throw new Error('useSeeker is only available to routes under app/(seeker)');
  return seeker;
}

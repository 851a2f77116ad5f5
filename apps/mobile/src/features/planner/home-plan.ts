import type { RecordData } from '@fsf/contract/records';
import type { FloorPlan } from '@fsf/metaphysics/home';
import type { HomeAnalysis } from '@fsf/metaphysics/home/advice';
import { createContext, use } from 'react';

import type { HouseholdMember } from './use-household-candidates';

export interface HomePlan {
  homeId: string;
  home: RecordData<'home'>;
  plan: FloorPlan;
  residents: HouseholdMember[];
  analysis: HomeAnalysis;
  /** Shows the change at once and writes it in the background. */
  savePlan: (plan: FloorPlan, homeName?: string) => void;
  /** True while the latest change is shown but could not be written. */
  hasSaveFailed: boolean;
}

export const HomePlanContext = createContext<HomePlan | null>(null);

export function useHomePlan(): HomePlan {
  const homePlan = use(HomePlanContext);
  if (!homePlan)
    throw new Error('useHomePlan is only available under app/(seeker)/planner/[homeId]');
  return homePlan;
}

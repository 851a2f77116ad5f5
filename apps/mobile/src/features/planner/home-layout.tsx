import { getFloorPlanId } from '@fsf/contract/floor-plan';
import { getChineseYear } from '@fsf/metaphysics';
import { getDoorDirection } from '@fsf/metaphysics/home';
import { analyzeHome } from '@fsf/metaphysics/home/advice';
import { alignFacingWithDoor, removeResident } from '@fsf/metaphysics/home/editing';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useSaveHomePlan } from '../../data/homes';
import { useRecord } from '../../data/records';
import { useToday } from '../../data/today';
import { HomePlanContext, type HomePlan } from './home-plan';
import { useHouseholdCandidates } from './use-household-candidates';
import { useStackOptions } from '../../ui/use-stack-options';

/** Loads and analyses one home for all of its screens. */
export function HomeLayout() {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const stackOptions = useStackOptions();
  const people = useHouseholdCandidates();
  const chineseYear = getChineseYear(useToday());
  const { mutate: saveChange, isError: hasSaveFailed } = useSaveHomePlan();
  const stored = {
    home: useRecord('home', homeId),
    plan: useRecord('floorPlan', getFloorPlanId(homeId)),
  };
  const [unsaved, setUnsaved] = useState<Pick<HomePlan, 'home' | 'plan'>>();
  const { home, plan: latestPlan } = unsaved ?? stored;

  const homePlan = useMemo((): HomePlan | null => {
    if (!home || !latestPlan) return null;
    const deletedIds = latestPlan.residentIds.filter(
      (residentId) => !people.some(({ id }) => id === residentId),
    );
    const plan = deletedIds.reduce(removeResident, latestPlan);
    const residents = people.filter(({ id }) => plan.residentIds.includes(id));
    return {
      homeId,
      home,
      plan,
      residents,
      hasSaveFailed,
      analysis: analyzeHome(plan, residents, chineseYear),
      savePlan(changedPlan, name = home.name) {
        const alignedPlan = alignFacingWithDoor(changedPlan);
        const doorDirection = getDoorDirection(alignedPlan);
        const change = { home: { ...home, name, doorDirection }, plan: alignedPlan };
        setUnsaved(change);
        // Of several pending calls, only the last one runs its callback.
        saveChange(
          { homeId, ...change, previousHome: home },
          { onSuccess: () => setUnsaved(undefined) },
        );
      },
    };
  }, [homeId, home, latestPlan, people, chineseYear, saveChange, hasSaveFailed]);

  if (!home) return <Redirect href="/planner" />;
  if (!homePlan) return <Redirect href={{ pathname: '/planner/new', params: { homeId } }} />;
  return (
    <HomePlanContext value={homePlan}>
      <Stack screenOptions={stackOptions} />
    </HomePlanContext>
  );
}

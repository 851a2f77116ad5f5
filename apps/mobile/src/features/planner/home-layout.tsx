import { getFloorPlanId } from '@fsf/contract/floor-plan';
import { getChineseYear } from '@fsf/metaphysics';
import type { FloorPlan } from '@fsf/metaphysics/home';
import { analyzeHome } from '@fsf/metaphysics/home/advice';
import { alignFacingWithDoor, removeResident } from '@fsf/metaphysics/home/editing';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useSaveHomePlan } from '../../data/homes';
import { useRecord } from '../../data/records';
import { useToday } from '../../data/today';
import { HomePlanContext, type HomePlan } from './home-plan';
import { usePeople } from './use-people';

type StoredHome = Pick<HomePlan, 'homeId' | 'home' | 'plan'>;

export function HomeLayout() {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const home = useRecord('home', homeId);
  const plan = useRecord('floorPlan', getFloorPlanId(homeId));

  if (!home) return <Redirect href="/planner" />;
  if (!plan) return <Redirect href={{ pathname: '/planner/new', params: { homeId } }} />;
  return <HomeStack homeId={homeId} home={home} plan={plan} />;
}

function HomeStack(stored: StoredHome) {
  const people = usePeople();
  const chineseYear = getChineseYear(useToday());
  const { mutate: saveChange, isError: hasSaveFailed } = useSaveHomePlan();
  const [unsaved, setUnsaved] = useState<StoredHome>();
  const { homeId, home, plan: latestPlan } = unsaved ?? stored;

  const homePlan = useMemo((): HomePlan => {
    const deletedIds = latestPlan.residentIds.filter(
      (residentId) => !people.some(({ id }) => id === residentId),
    );
    const plan = deletedIds.reduce(removeResident, latestPlan);
    const residents = people.filter(({ id }) => plan.residentIds.includes(id));

    function savePlan(changedPlan: FloorPlan, name = home.name) {
      const change = { homeId, home: { ...home, name }, plan: alignFacingWithDoor(changedPlan) };
      setUnsaved(change);
      // Of several pending calls, only the last one runs its callback.
      saveChange(change, { onSuccess: () => setUnsaved(undefined) });
    }

    const analysis = analyzeHome(plan, residents, chineseYear);
    return { homeId, home, plan, residents, analysis, savePlan, hasSaveFailed };
  }, [homeId, home, latestPlan, people, chineseYear, saveChange, hasSaveFailed]);

  return (
    <HomePlanContext value={homePlan}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        {/* iOS's swipe to go back would take over a drag to the right. */}
        <Stack.Screen name="edit" options={{ gestureEnabled: false }} />
      </Stack>
    </HomePlanContext>
  );
}

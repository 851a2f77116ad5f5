import { getDirectionBearing } from '@fsf/metaphysics';
import {
  PLAN_TEMPLATES,
  alignFacingWithDoor,
  createPlan,
  createTemplateLayout,
} from '@fsf/metaphysics/home/editing';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSaveHomePlan } from '../../../data/homes';
import { useRecords } from '../../../data/records';
import { showToast } from '../../../ui/toast';
import { FacingForm } from './facing-form';
import type { FacingFormOutput } from './facing-form-schema';

/** Asks for the facing, then creates the plan. With a `homeId`, it adds the plan to that saved home. */
export function NewPlanScreen() {
  const router = useRouter();
  const params = useLocalSearchParams<{ template: string; homeId?: string }>();
  const template = PLAN_TEMPLATES.find((candidate) => candidate === params.template);
  const homes = useRecords('home');
  const savedHome = homes.find(({ id }) => id === params.homeId);
  const [homeId] = useState(() => savedHome?.id ?? randomUUID());
  const { mutate: saveHomePlan, isPending, isSuccess } = useSaveHomePlan();

  // Navigation waits for the render that removes the form's guard against leaving.
  useEffect(() => {
    if (!isSuccess) return;
    router.dismissTo('/planner');
    router.push({ pathname: '/planner/[homeId]/household', params: { homeId, step: 3 } });
  }, [isSuccess, homeId, router]);

  if (!template) return <Redirect href="/planner" />;
  const layout = createTemplateLayout(template);

  function createHome({ name, ...settings }: FacingFormOutput) {
    const home = { createdAt: new Date().toISOString(), ...savedHome?.data, name };
    const plan = alignFacingWithDoor({ ...createPlan(layout, settings.facing), ...settings });
    saveHomePlan(
      { homeId, home, plan },
      { onError: () => showToast('The plan couldn’t be saved. Please try again.', 'error') },
    );
  }

  return (
    <FacingForm
      layout={layout}
      stepLabel="Step 2 of 3"
      submitLabel="Continue"
      isSaving={isPending || isSuccess}
      onSubmit={createHome}
      defaultValues={{
        name: savedHome?.data.name ?? (homes.length === 0 ? 'My home' : `Home ${homes.length + 1}`),
        facing: savedHome
          ? {
              degrees: String(getDirectionBearing(savedHome.data.doorDirection)),
              side: 'bottom',
              basis: 'door',
              isEstimate: true,
            }
          : { degrees: '', side: 'bottom', basis: 'building', isEstimate: false },
        periodYear: '',
        periodBasis: 'completion',
      }}
    />
  );
}

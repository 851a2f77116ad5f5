import { getFloorPlanId } from '@fsf/contract/floor-plan';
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
import { useRecord, useRecords } from '../../../data/records';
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
  // Read once, because this screen creates the plan.
  const [hadPlan] = useState(useRecord('floorPlan', getFloorPlanId(homeId)) !== null);

  // Navigation waits for the render that removes the form's guard against leaving.
  useEffect(() => {
    if (!isSuccess) return;
    const householdHref = `/planner/${homeId}/household?step=3` as const;
    // Both branches take steps 1 and 2 off the stack. A saved home may have been opened from Bagua.
    if (params.homeId) {
      router.dismissTo('/planner/new');
      router.replace(householdHref);
    } else {
      router.dismissTo('/planner');
      router.push(householdHref);
    }
  }, [isSuccess, homeId, params.homeId, router]);

  if (!template) return <Redirect href="/planner" />;
  // A browser's history can return here, where submitting would overwrite the plan.
  if (hadPlan) return <Redirect href={`/planner/${homeId}`} />;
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

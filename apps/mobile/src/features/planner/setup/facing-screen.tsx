import { useEffect, useEffectEvent, useState } from 'react';

import { useGoBack } from '../../../ui/use-go-back';
import { useHomePlan } from '../home-plan';
import { FacingForm } from './facing-form';

export function FacingScreen() {
  const { homeId, home, plan, savePlan } = useHomePlan();
  const [isSaved, setIsSaved] = useState(false);
  const goBack = useEffectEvent(useGoBack(`/planner/${homeId}`));

  // Navigation waits for the render that removes the form's guard against leaving.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <FacingForm
      layout={plan}
      submitLabel="Save"
      isSaving={isSaved}
      defaultValues={{
        name: home.name,
        facing: { ...plan.facing, degrees: String(plan.facing.degrees) },
        periodYear: String(plan.periodYear ?? ''),
        periodBasis: plan.periodBasis,
      }}
      onSubmit={({ name, facing, periodYear, periodBasis }) => {
        savePlan({ ...plan, facing, periodYear, periodBasis }, name);
        setIsSaved(true);
      }}
    />
  );
}

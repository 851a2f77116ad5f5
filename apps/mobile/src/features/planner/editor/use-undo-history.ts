import type { FloorPlan } from '@fsf/metaphysics/home';
import { useState } from 'react';

import { useHomePlan } from '../home-plan';

const MAX_UNDO_STEPS = 100;

/** Saves each edit and remembers the plan before it. `undo` and `redo` are undefined when unavailable. */
export function useUndoHistory() {
  const { plan, savePlan } = useHomePlan();
  const [{ past, future }, setHistory] = useState<Record<'past' | 'future', FloorPlan[]>>({
    past: [],
    future: [],
  });
  const [previousPlan, ...earlierPlans] = past;
  const [nextPlan, ...laterPlans] = future;

  function showPlan(target: FloorPlan, newPast: FloorPlan[], newFuture: FloorPlan[]) {
    setHistory({ past: newPast.slice(0, MAX_UNDO_STEPS), future: newFuture });
    savePlan(target);
  }

  function applyEdit(editedPlan: FloorPlan) {
    // A move that a wall stops changes nothing, and must not cost an undo step.
    if (JSON.stringify(editedPlan) !== JSON.stringify(plan))
      showPlan(editedPlan, [plan, ...past], []);
  }

  return {
    applyEdit,
    undo: previousPlan && (() => showPlan(previousPlan, earlierPlans, [plan, ...future])),
    redo: nextPlan && (() => showPlan(nextPlan, [plan, ...past], laterPlans)),
  };
}

import { describeProblem } from '@fsf/lore/home/problems';
import { findPlanProblems } from '@fsf/metaphysics/home/advice';
import { useRouter } from 'expo-router';

import { Notice } from '../../../ui/notice';
import { Touchable } from '../../../ui/touchable';
import { useHomePlan } from '../home-plan';

/** The first mistake in the rooms or doors, which makes the advice less reliable. Opens the editor. */
export function ProblemNotice() {
  const router = useRouter();
  const { homeId, plan, analysis } = useHomePlan();
  const problem = findPlanProblems(analysis).find(({ rule }) => rule !== 'piece_does_not_fit');

  if (!problem) return null;
  return (
    <Touchable onPress={() => router.push(`/planner/${homeId}/edit`)}>
      <Notice
        title={describeProblem(problem, plan).title}
        text="The advice may be off. Tap to mend the plan."
      />
    </Touchable>
  );
}

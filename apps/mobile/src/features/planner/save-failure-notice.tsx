import { Notice } from '../../ui/notice';
import { useHomePlan } from './home-plan';

export function SaveFailureNotice() {
  const { plan, savePlan, hasSaveFailed } = useHomePlan();

  if (!hasSaveFailed) return null;
  return (
    <Notice
      kind="failed"
      title="Your last change isn’t saved yet"
      text="Check that your device has free space, then try again."
      onRetry={() => savePlan(plan)}
    />
  );
}

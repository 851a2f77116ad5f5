import { Notice } from './notice';
import { Skeleton } from './skeleton';

type Props = { isRefreshing: boolean; onRetry: () => void };

/** Replaces the Paywall for a seeker whose purchases could not be checked. */
export function UnconfirmedPurchasesNotice({ isRefreshing, onRetry }: Props) {
  if (isRefreshing) return <Skeleton label="Checking your purchases" />;
  return (
    <Notice
      kind="offline"
      title="Connect to confirm your purchases"
      text="We check them once a day. Your saved readings are still in History."
      onRetry={onRetry}
    />
  );
}

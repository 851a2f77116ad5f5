import { Button } from './button';
import { Notice } from './notice';

type Props = { isRefreshing: boolean; onRetry: () => void };

/** Replaces the Paywall for a seeker whose purchases could not be checked. */
export function UnconfirmedPurchasesNotice({ isRefreshing, onRetry }: Props) {
  if (isRefreshing) return <Button label="Checking your purchases" isBusy onPress={onRetry} />;
  return (
    <Notice
      kind="offline"
      title="Connect to confirm your purchases"
      text="We check them once a day. Your saved readings are still in History."
      onRetry={onRetry}
    />
  );
}

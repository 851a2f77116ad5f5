import { useRouter } from 'expo-router';

import { Button } from './button';
import { LockIcon } from './icons';
import { Notice } from './notice';

type Props = {
  message: string;
  /** Set when the spread is locked, so that a retry would be refused. */
  lockedProductId: string | undefined;
  onRetry: () => void;
};

export function SpreadFailureNotice({ message, lockedProductId, onRetry }: Props) {
  const router = useRouter();
  if (!lockedProductId)
    return <Notice kind="failed" title="Your cards are kept" text={message} onRetry={onRetry} />;

  return (
    <Notice title="This spread is locked again" text="Your cards are kept until you unlock it.">
      <Button
        label="Unlock this spread"
        icon={LockIcon}
        onPress={() =>
          router.push({ pathname: '/paywall', params: { productId: lockedProductId } })
        }
      />
    </Notice>
  );
}

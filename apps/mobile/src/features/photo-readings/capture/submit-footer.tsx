import type { PhotoKind } from '@fsf/contract/images';
import { getErrorMessage, hasErrorCode } from '../../../data/api-error';
import { useIsOnline } from '../../../data/network';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';

type Props = {
  kind: PhotoKind;
  error: Error | null;
  onSubmit: () => void;
};

export function SubmitFooter({ kind, error, onSubmit }: Props) {
  const isOnline = useIsOnline();
  const hasFailed = error !== null && !hasErrorCode(error, 'purchase_required');
  const needsConsent = hasErrorCode(error, 'palm_consent_required', 'ai_consent_required');
  return (
    <>
      {!isOnline && (
        <Notice
          kind="offline"
          title="You’re offline"
          text={`A ${kind} reading needs a connection. Your photo will wait here.`}
        />
      )}
      {isOnline && hasFailed && (
        <Notice
          kind="failed"
          title={needsConsent ? undefined : 'That didn’t go through'}
          text={getErrorMessage(error)}
        />
      )}
      <Button label={hasFailed ? 'Retry' : 'Submit'} onPress={onSubmit} />
    </>
  );
}

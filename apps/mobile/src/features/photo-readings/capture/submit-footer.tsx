import type { PhotoKind } from '@fsf/contract/images';

import { getErrorMessage, hasErrorCode } from '../../../data/api-error';
import { useIsOnline } from '../../../data/network';
import { isSubmissionFailure } from '../../../data/photo-readings';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';

type Props = {
  kind: PhotoKind;
  error: Error | null;
  isBusy: boolean;
  onSubmit: () => void;
};

export function SubmitFooter({ kind, error, isBusy, onSubmit }: Props) {
  const isOnline = useIsOnline();
  const hasFailed = isSubmissionFailure(error);
  return (
    <>
      {!isOnline && (
        <Notice
          kind="offline"
          title="You’re offline"
          text={`A ${kind} reading needs a connection. Your photo will wait here.`}
        />
      )}
      {isOnline && error && !hasErrorCode(error, 'purchase_required') && (
        <Notice kind={hasFailed ? 'failed' : 'info'} text={getErrorMessage(error)} />
      )}
      <Button label={hasFailed ? 'Retry' : 'Submit'} isBusy={isBusy} onPress={onSubmit} />
    </>
  );
}

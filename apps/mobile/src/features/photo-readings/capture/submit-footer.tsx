import { getErrorMessage, hasErrorCode } from '../../../data/api-error';
import { useIsOnline } from '../../../data/network';
import type { PhotoKind, usePhotoSubmission } from '../../../data/photo-readings';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';

type Props = {
  kind: PhotoKind;
  submission: ReturnType<typeof usePhotoSubmission>;
  onSubmit: () => void;
};

export function SubmitFooter({
  kind,
  submission: { isPending, progress, error },
  onSubmit,
}: Props) {
  const isOnline = useIsOnline();

  if (isPending) {
    const isUploading = progress?.stage === 'uploading';
    return (
      <>
        {isUploading ? (
          <ProgressBar label="Upload" progress={progress.fraction} />
        ) : (
          <Text variant="note" align="center">
            If you leave, the reading will wait in History.
          </Text>
        )}
        <Button
          label={isUploading ? 'Sending your photo' : `Reading the ${kind}`}
          isBusy
          onPress={onSubmit}
        />
      </>
    );
  }

  const hasFailed = error !== null && !hasErrorCode(error, 'purchase_required');
  return (
    <>
      {!isOnline && (
        <Notice
          kind="offline"
          title="You’re offline"
          text={`A ${kind} reading needs a connection. Your photo will wait here.`}
        />
      )}
      {isOnline && hasFailed && <Notice kind="failed" text={getErrorMessage(error)} />}
      <Button label={hasFailed ? 'Retry' : 'Submit'} onPress={onSubmit} />
    </>
  );
}

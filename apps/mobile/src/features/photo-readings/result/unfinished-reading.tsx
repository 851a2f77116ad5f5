import type { PhotoKind } from '@fsf/contract/images';
import type { ReadingOfKind } from '@fsf/contract/readings';
import { router } from 'expo-router';

import { getErrorMessage, hasErrorCode } from '../../../data/api-error';
import { useStoredPhotoRequest } from '../../../data/photo-readings';
import { useReadingStatus } from '../../../data/readings';
import { EmptyState } from '../../../ui/empty-state';
import { CameraIcon, CircleAlertIcon } from '../../../ui/icons';
import { NavBar } from '../../../ui/nav-bar';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import { getRetakeAdvice } from '../retake-advice';
import { PHOTO_TOOL_TITLES } from '../titles';

type Props = { kind: PhotoKind; id: string; reading?: ReadingOfKind<PhotoKind> };

/** The screen of a reading that is pending, has failed or does not exist. */
export function UnfinishedReading({ kind, id, reading }: Props) {
  const retry = useStoredPhotoRequest();
  const advice = retry.data?.status === 'no_subject' && getRetakeAdvice(kind, retry.data.reason);

  return (
    <Screen header={<NavBar title={PHOTO_TOOL_TITLES[kind]} fallbackHref="/history" />}>
      {reading && !advice ? (
        <ReadingState id={id} reading={reading} retry={retry} />
      ) : (
        <EmptyState
          icon={CameraIcon}
          {...(advice || {
            title: 'This reading isn’t here',
            text: 'It was deleted, or replaced by a corrected one in History.',
          })}
          action={`Read a ${kind}`}
          onPress={() => router.replace(`/${kind}`)}
        />
      )}
    </Screen>
  );
}

type StateProps = {
  id: string;
  reading: ReadingOfKind<PhotoKind>;
  retry: ReturnType<typeof useStoredPhotoRequest>;
};

function ReadingState({ id, reading, retry }: StateProps) {
  const currentStatus = useReadingStatus(reading);
  if (currentStatus === 'pending' || retry.isPending) {
    return <Skeleton lineCount={6} label={`Reading the ${reading.kind}`} />;
  }

  function retryReading() {
    const { status, sections, facts, pendingUntil, createdAt, ...request } = reading;
    retry.mutate(
      { ...request, readingId: id },
      {
        onError: (error) => {
          if (hasErrorCode(error, 'purchase_required'))
            router.push(`/paywall?allowance=${reading.kind}`);
        },
      },
    );
  }

  return (
    <EmptyState
      icon={CircleAlertIcon}
      title="This reading wasn’t finished"
      text={
        retry.error
          ? getErrorMessage(retry.error)
          : 'It has cost you nothing, and your photo is kept.'
      }
      action="Retry"
      onPress={retryReading}
    />
  );
}

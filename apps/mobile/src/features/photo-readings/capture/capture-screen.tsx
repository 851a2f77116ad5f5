import type { PhotoKind } from '@fsf/contract/images';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { hasErrorCode } from '../../../data/api-error';
import { useIsOnline } from '../../../data/network';
import {
  isSubmissionFailure,
  usePhotoSubmission,
  type PhotoSubject,
} from '../../../data/photo-readings';
import type { PhotoSource } from '../../../device/photos';
import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { NavBar } from '../../../ui/nav-bar';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { hideToast, showToast } from '../../../ui/toast';
import { getRetakeAdvice } from '../retake-advice';
import { PHOTO_TOOL_TITLES } from '../titles';
import { LastReadingButton } from './last-reading-button';
import { PhotoPreview } from './photo-preview';
import { PickFailureNotice } from './pick-failure-notice';
import { SourceButtons } from './source-buttons';
import { SubmissionStatus } from './submission-status';
import { SubmitFooter } from './submit-footer';
import { usePhotoPicker } from './use-photo-picker';

/** Shares of the window's height that leave the form in view. The room's form is longer. */
const PREVIEW_HEIGHT_RATIOS = { palm: 0.47, room: 0.28 };

type Props = {
  kind: PhotoKind;
  guide: ReactNode;
  /** Calls `onValid` if the fields are valid. */
  validateFields: (onValid: (subject: PhotoSubject) => void) => void;
  /** The fields that are shown under a picked photo. */
  children: ReactNode;
};

export function CaptureScreen({ kind, guide, validateFields, children }: Props) {
  const { CropperHost } = useServices().device.photos;
  const isOnline = useIsOnline();
  const { height: windowHeight } = useWindowDimensions();
  const picker = usePhotoPicker(kind === 'palm' ? 'Frame the whole hand' : 'Frame the room');
  const submission = usePhotoSubmission();
  const pick = picker.data;
  const title = PHOTO_TOOL_TITLES[kind];

  function pickPhoto(source: PhotoSource) {
    submission.reset();
    picker.mutate(source);
  }

  function submitPhoto(photoUri: string, subject: PhotoSubject) {
    if (!isOnline) return showToast('You’re offline, so nothing was sent.', 'error');
    hideToast();
    submission.mutate(
      { photoUri, subject },
      {
        onSuccess: (outcome) => {
          if (outcome.status === 'done') router.replace(`/${kind}/${outcome.record.id}`);
          else picker.reset();
        },
        onError: (error) => {
          if (hasErrorCode(error, 'purchase_required')) router.push(`/paywall?allowance=${kind}`);
          if (isSubmissionFailure(error)) showToast('That didn’t go through.', 'error');
        },
      },
    );
  }

  // A finished submission keeps its status view until the reading's screen replaces this one.
  const isSubmitting = submission.isPending || submission.isSuccess;
  if (pick?.status === 'picked' && isSubmitting && submission.progress) {
    return (
      <Screen header={<NavBar title={title} fallbackHref="/tools" />}>
        <SubmissionStatus kind={kind} photo={pick.photo} progress={submission.progress} />
      </Screen>
    );
  }

  if (pick?.status === 'picked') {
    const retakeButton = <Button label="Retake" variant="text" onPress={picker.reset} />;
    const submitForm = () => validateFields((subject) => submitPhoto(pick.photo.uri, subject));
    return (
      <Screen
        header={<NavBar title={title} right={retakeButton} fallbackHref="/tools" />}
        footer={
          <SubmitFooter
            kind={kind}
            error={submission.error}
            isBusy={isSubmitting}
            onSubmit={submitForm}
          />
        }
      >
        <PhotoPreview photo={pick.photo} maxHeight={windowHeight * PREVIEW_HEIGHT_RATIOS[kind]} />
        {children}
        <DiscardGuard hasChanges />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <NavBar title={title} right={<LastReadingButton kind={kind} />} fallbackHref="/tools" />
      }
      footer={<SourceButtons kind={kind} onPick={pickPhoto} />}
    >
      {submission.data?.status === 'no_subject' && (
        <Notice kind="failed" {...getRetakeAdvice(kind, submission.data.reason)} />
      )}
      {pick && pick.status !== 'cancelled' && <PickFailureNotice failure={pick.status} />}
      {guide}
      {CropperHost && <CropperHost />}
    </Screen>
  );
}

import type { PhotoKind } from '@fsf/contract/images';

import type { SubmissionProgress } from '../../../data/photo-readings';
import type { PickedPhoto } from '../../../device/photos';
import { ProgressBar } from '../../../ui/progress-bar';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { PhotoPreview } from './photo-preview';

const PHOTO_HEIGHT = 420;
/** The part of the bar that the upload fills. The rest stands for the reading. */
const UPLOAD_SHARE = 0.6;

type Props = { kind: PhotoKind; photo: PickedPhoto; progress: SubmissionProgress };

export function SubmissionStatus({ kind, photo, progress }: Props) {
  const isUploading = progress.stage === 'uploading';
  const status = isUploading ? 'Sending your photo' : `Reading the ${kind}`;
  useAnnouncement(status);

  return (
    <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
      <PhotoPreview photo={photo} maxHeight={PHOTO_HEIGHT} isBeingRead={!isUploading} />
      <Text variant="heading" align="center" aria-live="polite">
        {status}
      </Text>
      <ProgressBar label={status} progress={UPLOAD_SHARE * (isUploading ? progress.fraction : 1)} />
      <Text variant="note" align="center">
        {isUploading
          ? `${Math.round(progress.fraction * 100)}% sent`
          : 'If you leave, the reading will wait in History.'}
      </Text>
    </Stack>
  );
}

import type { PickFailure } from '../../../device/photos';
import { useServices } from '../../../services';
import { Notice } from '../../../ui/notice';

const MESSAGES: Record<PickFailure, { title: string; text: string }> = {
  camera_denied: {
    title: 'The camera needs your permission',
    text: 'Allow it in Settings, or choose a photo from your library.',
  },
  library_denied: {
    title: 'Your library needs your permission',
    text: 'Allow it in Settings, or take a new photo.',
  },
  camera_unavailable: {
    title: 'The camera couldn’t be opened',
    text: 'Choose a photo from your library instead.',
  },
  unreadable: {
    title: 'That photo couldn’t be opened',
    text: 'Try another one, such as a JPEG or a PNG.',
  },
};

export function PickFailureNotice({ failure }: { failure: PickFailure }) {
  const { openSettings } = useServices().device;
  const isDenied = failure === 'camera_denied' || failure === 'library_denied';
  return (
    <Notice
      kind="failed"
      {...MESSAGES[failure]}
      openSettings={isDenied ? openSettings : undefined}
    />
  );
}

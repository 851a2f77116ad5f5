import { useSyncState } from '../../data/client-context';
import { ProgressBar } from '../../ui/progress-bar';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Shown only while a pull has several pages, as on a new device. */
export function SyncProgress() {
  const { progress } = useSyncState();
  if (progress === null) return null;
  return (
    <Stack gap="xs">
      <Text variant="note">Bringing back your saved readings…</Text>
      <ProgressBar label="Fetching your data" progress={progress} />
    </Stack>
  );
}

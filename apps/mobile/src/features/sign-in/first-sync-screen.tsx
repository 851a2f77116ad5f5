import { ActivityIndicator } from 'react-native';

import { useSignOut } from '../../data/account-actions';
import { useClient, useSyncState } from '../../data/client-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Seal } from '../../ui/seal';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

/** `progress` is null until a pull turns out to have several pages. */
function FetchProgress({ progress }: { progress: number | null }) {
  const { colors } = useTheme();
  const label = 'Fetching your data';
  return progress === null ? (
    <ActivityIndicator accessibilityLabel={label} color={colors.secondary} />
  ) : (
    <ProgressBar label={label} progress={progress} />
  );
}

/** Shown between sign-in and the arrival of the profile, or of the fact that there is none. */
export function FirstSyncScreen() {
  const { sync } = useClient();
  const { hasFailed, progress } = useSyncState();
  const signOut = useSignOut();

  return (
    <Screen
      footer={
        hasFailed && (
          <Button
            label="Sign out"
            variant="text"
            isBusy={signOut.isPending}
            onPress={() => signOut.mutate({ discardEdits: true })}
          />
        )
      }
    >
      <Stack flex gap="lg" justify="center">
        <Stack gap="md" align="center">
          <Seal character="福" size={56} />
          <Text variant="heading" align="center">
            Opening your account
          </Text>
        </Stack>
        {hasFailed ? (
          <Notice
            kind="offline"
            title="We can’t reach your account"
            text="Check your connection and try again."
            onRetry={sync.requestSync}
          />
        ) : (
          <FetchProgress progress={progress} />
        )}
      </Stack>
    </Screen>
  );
}

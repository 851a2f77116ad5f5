import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from './confirm-dialog';
import { usePreventBrowserExit } from './use-prevent-browser-exit';

/** Asks before a screen with unsaved changes is left, by any button or gesture. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState<{ resume: () => void }>();
  usePreventRemove(hasChanges, ({ data }) =>
    setBlockedExit({ resume: () => navigation.dispatch(data.action) }),
  );
  usePreventBrowserExit(hasChanges, setBlockedExit);

  if (!blockedExit) return null;
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title="Leave without saving?"
      message="What you changed here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={blockedExit.resume}
      onCancel={() => setBlockedExit(undefined)}
    />
  );
}

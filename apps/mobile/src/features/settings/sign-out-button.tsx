import { useSignOut } from '../../data/account-actions';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { LogOutIcon } from '../../ui/icons';

export function SignOutButton() {
  const signOut = useSignOut();
  return (
    <>
      <Button
        label="Sign out"
        variant="outline"
        icon={LogOutIcon}
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate({ discardEdits: false })}
      />
      <ConfirmDialog
        isOpen={signOut.data === 'hasUnsentEdits'}
        isDestructive
        title="Some changes aren’t sent yet"
        message="They are only on this device, and signing out removes them. Connect first to keep them."
        confirmLabel="Discard and sign out"
        cancelLabel="Stay signed in"
        onConfirm={() => signOut.mutate({ discardEdits: true })}
        onCancel={signOut.reset}
      />
    </>
  );
}

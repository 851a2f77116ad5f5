import { useState } from 'react';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { TrashIcon } from './icons';

type Props = {
  label: string;
  /** What is deleted, for the title of the confirmation. */
  name: string;
  message: string;
  isBusy?: boolean;
  onDelete: () => void;
};

/** Deletes the subject of a screen, after a confirmation. */
export function DeleteButton({ label, name, message, isBusy, onDelete }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={label}
        variant="text"
        icon={TrashIcon}
        isDestructive
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Delete ${name}?`}
        message={message}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

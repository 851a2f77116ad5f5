import { useState, type ReactNode } from 'react';

import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that holds a short form, and asks in its footer before discarding changes. */
export function FormSheet({
  title,
  isDirty,
  isSaving,
  hasSaveFailed,
  onSave,
  onClose,
  children,
}: Props) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const footer = isConfirmingDiscard ? (
    <>
      <Text variant="strong" align="center" role="alert">
        Discard your changes?
      </Text>
      <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
      <Button label="Discard" variant="text" isDestructive onPress={onClose} />
    </>
  ) : (
    <>
      {hasSaveFailed && <Notice kind="failed" text="That couldn’t be saved. Please try again." />}
      <Button label="Save" isBusy={isSaving} onPress={onSave} />
    </>
  );

  return (
    <Sheet
      isOpen
      title={title}
      footer={footer}
      asksBeforeClosing={isDirty}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

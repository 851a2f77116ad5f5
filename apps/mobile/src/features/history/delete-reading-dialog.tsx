import { useDeleteHistoryEntry } from '../../data/history';
import type { HistoryEntry } from '../../data/history-entries';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

type Props = { entry: HistoryEntry; onClose: () => void };

export function DeleteReadingDialog({ entry, onClose }: Props) {
  const { mutate, isPending } = useDeleteHistoryEntry();

  function deleteEntry() {
    mutate(entry, {
      onSuccess: () => showToast('Reading deleted'),
      onError: () => showToast('The reading couldn’t be deleted. Try again.', 'error'),
      onSettled: onClose,
    });
  }

  return (
    <ConfirmDialog
      isOpen
      title="Delete this reading?"
      message={
        'imageRef' in entry.data
          ? 'It and its photo will be removed from all your devices.'
          : 'It will be removed from all your devices.'
      }
      confirmLabel="Delete"
      isDestructive
      isBusy={isPending}
      onConfirm={deleteEntry}
      onCancel={onClose}
    />
  );
}

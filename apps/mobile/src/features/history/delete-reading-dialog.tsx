import { useDeleteHistoryEntry } from '../../data/history';
import type { HistoryEntry } from '../../data/history-entries';
import { useToday } from '../../data/today';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

function describeDeletion({ kind, data }: HistoryEntry, today: string): string {
  if ('imageRef' in data) return 'It and its photo will be removed from all your devices.';
  return kind === 'dailyReading' && data.date === today
    ? 'It will be removed from all your devices. Today will write a new one when you next open it.'
    : 'It will be removed from all your devices.';
}

type Props = { entry: HistoryEntry; onClose: () => void };

export function DeleteReadingDialog({ entry, onClose }: Props) {
  const today = useToday();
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
      message={describeDeletion(entry, today)}
      confirmLabel="Delete"
      isDestructive
      isBusy={isPending}
      onConfirm={deleteEntry}
      onCancel={onClose}
    />
  );
}

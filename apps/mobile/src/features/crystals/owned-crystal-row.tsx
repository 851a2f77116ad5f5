import { findCrystal } from '@fsf/lore/crystals';
import { formatDay } from '@fsf/lore/dates';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { StoredRecord } from '../../data/record-store';
import { useRecordWriter } from '../../data/records';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { PencilIcon, TrashIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { CrystalArt } from './crystal-art';
import { OwnedCrystalSheet } from './owned-crystal-sheet';

export function OwnedCrystalRow({ record }: { record: StoredRecord<'ownedCrystal'> }) {
  const router = useRouter();
  const { deleteRecord } = useRecordWriter();
  const [overlay, setOverlay] = useState<'edit' | 'delete'>();
  const closeOverlay = () => setOverlay(undefined);
  const deletion = useMutation({
    mutationFn: () => deleteRecord('ownedCrystal', record.id),
    onError: () => showToast('That crystal couldn’t be deleted. Please try again.', 'error'),
    onSettled: closeOverlay,
  });

  const { crystalId, note, acquiredOn } = record.data;
  // A newer version of the app, on another device, may know crystals that this one does not.
  const crystal = findCrystal(crystalId);
  const name = crystal?.name ?? 'Unknown crystal';
  const details = [note, acquiredOn && `Since ${formatDay(acquiredOn)}`].filter(Boolean).join('\n');

  return (
    <Row gap="none">
      <Stack flex>
        <ListRow
          leading={crystal && <CrystalArt crystal={crystal} size={48} />}
          title={name}
          subtitle={details}
          trailing={false}
          onPress={() => router.push(`/crystals/${crystalId}`)}
        />
      </Stack>
      <IconButton icon={PencilIcon} label={`Edit ${name}`} onPress={() => setOverlay('edit')} />
      <IconButton icon={TrashIcon} label={`Delete ${name}`} onPress={() => setOverlay('delete')} />
      {overlay === 'edit' && (
        <OwnedCrystalSheet
          title={`Your ${name}`}
          record={record}
          onSaved={closeOverlay}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title={`Delete ${name}?`}
        message="It leaves your collection, along with its note."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={closeOverlay}
      />
    </Row>
  );
}

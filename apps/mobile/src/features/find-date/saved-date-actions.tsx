import { formatAlmanacDate } from '@fsf/lore/almanac';
import { formatGoodHours } from '@fsf/lore/day-reasons';
import type { DateVerdict } from '@fsf/metaphysics';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCalendarExport } from '../../data/calendar-export';
import { useRecordWriter } from '../../data/records';
import { useSavedDates, type SavedDate } from '../../data/saved-dates';
import { Button } from '../../ui/button';
import { CalendarExportButton } from '../../ui/calendar-export-button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { BookmarkIcon, PencilIcon, TrashIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { SaveDateSheet } from './save-date-sheet';

export function SavedDateActions({
  verdict,
  personIds,
}: {
  verdict: DateVerdict;
  personIds: string[];
}) {
  const { date, activity, almanac, goodHours } = verdict;
  const savedDate = useSavedDates().find(
    (saved) => saved.date === date && saved.activity === activity,
  );
  const calendarExport = useCalendarExport();
  const [isEditing, setIsEditing] = useState(false);
  const notes = [formatAlmanacDate(almanac), `Good hours: ${formatGoodHours(goodHours)}`];

  return (
    <>
      {savedDate ? (
        <>
          <Row gap="xs">
            <Icon icon={BookmarkIcon} size={20} />
            <Text
              variant="strong"
              numberOfLines={2}
              style={{ flex: 1 }}
            >{`Kept: ${savedDate.title}`}</Text>
            <IconButton
              icon={PencilIcon}
              label="Rename this date"
              onPress={() => setIsEditing(true)}
            />
            <RemoveButton savedDate={savedDate} />
          </Row>
          <CalendarExportButton
            status={calendarExport.status}
            onPress={() => calendarExport.mutate({ ...savedDate, notes })}
          />
        </>
      ) : (
        <Button label="Keep this date" icon={BookmarkIcon} onPress={() => setIsEditing(true)} />
      )}
      {isEditing && (
        <SaveDateSheet
          draft={savedDate ?? { date, activity, personIds }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function RemoveButton({ savedDate }: { savedDate: SavedDate }) {
  const { deleteRecord } = useRecordWriter();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () => deleteRecord('savedDate', savedDate.id),
    onError: () => showToast('That date couldn’t be removed. Try again.', 'error'),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <IconButton icon={TrashIcon} label="Remove this date" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Remove this date?"
        message={`“${savedDate.title}” will leave your Lucky calendar. A copy in another calendar app stays there.`}
        confirmLabel="Remove"
        isDestructive
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

import { formatAlmanacDate } from '@fsf/lore/almanac';
import { formatGoodHours } from '@fsf/lore/day-reasons';
import type { DateVerdict } from '@fsf/metaphysics';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCalendarExport } from '../../data/calendar-export';
import type { StoredRecord } from '../../data/record-store';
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
import type { SearchConditions } from './search-params';

type Props = { verdict: DateVerdict; search: SearchConditions };

export function SavedDateActions({ verdict, search }: Props) {
  const { date, activity, almanac, goodHours } = verdict;
  const savedDate = useSavedDates().find(
    (saved) => saved.date === date && saved.activity === activity,
  );
  const calendarExport = useCalendarExport();
  const [draft, setDraft] = useState<StoredRecord<'savedDate'>>();
  const notes = [formatAlmanacDate(almanac), `Good hours: ${formatGoodHours(goodHours)}`];

  function createDraft() {
    const homeId = search.homeId || undefined;
    const createdAt = new Date().toISOString();
    setDraft({ id: randomUUID(), data: { ...search, date, homeId, createdAt } });
  }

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
              onPress={() => setDraft({ id: savedDate.id, data: savedDate })}
            />
            <RemoveButton savedDate={savedDate} />
          </Row>
          <CalendarExportButton
            status={calendarExport.status}
            onPress={() => calendarExport.mutate({ ...savedDate, notes })}
          />
        </>
      ) : (
        <Button label="Keep this date" icon={BookmarkIcon} onPress={createDraft} />
      )}
      {draft && (
        <SaveDateSheet draft={draft} isNew={!savedDate} onClose={() => setDraft(undefined)} />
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

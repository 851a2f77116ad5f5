import { RECORD_SCHEMAS, type RecordData } from '@fsf/contract/records';
import { DATE_ACTIVITY_NAMES } from '@fsf/lore/date-search';
import { formatDay } from '@fsf/lore/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRecordWriter } from '../../data/records';
import { FormField } from '../../ui/form-field';
import { FormSheet } from '../../ui/form-sheet';
import { TextField } from '../../ui/text-field';

const formSchema = RECORD_SCHEMAS.savedDate.pick({ title: true }).required();

type Props = {
  /** With an `id`, the sheet renames that saved date. */
  draft: Omit<RecordData<'savedDate'>, 'createdAt'> & { id?: string };
  onClose: () => void;
};

export function SaveDateSheet({ draft, onClose }: Props) {
  const { date, activity, personIds } = draft;
  const { saveRecord } = useRecordWriter();
  // A fixed id makes a repeated submission write the same record.
  const [id] = useState(() => draft.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: draft.title ?? '' },
  });
  const save = useMutation({
    mutationFn: (title: string) =>
      saveRecord('savedDate', id, {
        date,
        activity,
        personIds,
        title,
        createdAt: new Date().toISOString(),
      }),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ title }) => save.mutate(title));

  return (
    <FormSheet
      title={`Keep ${formatDay(date)}`}
      isDirty={formState.isDirty}
      isSaving={save.isPending}
      hasSaveFailed={save.isError}
      onSave={() => void submitForm()}
      onClose={onClose}
    >
      <FormField control={control} name="title">
        {(field) => (
          <TextField
            label="Name (optional)"
            placeholder={DATE_ACTIVITY_NAMES[activity]}
            hint="It shows on your Lucky calendar, and on Today as it nears."
            {...field}
          />
        )}
      </FormField>
    </FormSheet>
  );
}

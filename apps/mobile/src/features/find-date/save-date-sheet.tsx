import { RECORD_SCHEMAS } from '@fsf/contract/records';
import { DATE_ACTIVITY_NAMES } from '@fsf/lore/date-search';
import { formatDay } from '@fsf/lore/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import type { StoredRecord } from '../../data/record-store';
import { useRecordWriter } from '../../data/records';
import { FormField } from '../../ui/form-field';
import { FormSheet } from '../../ui/form-sheet';
import { TextField } from '../../ui/text-field';

const formSchema = RECORD_SCHEMAS.savedDate.pick({ title: true }).required();

type Props = { draft: StoredRecord<'savedDate'>; isNew: boolean; onClose: () => void };

export function SaveDateSheet({ draft: { id, data }, isNew, onClose }: Props) {
  const { saveRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: data.title ?? '' },
  });
  const save = useMutation({
    mutationFn: (title: string) => saveRecord('savedDate', id, { ...data, title }),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ title }) => save.mutate(title));

  return (
    <FormSheet
      title={isNew ? `Keep ${formatDay(data.date)}` : 'Rename this date'}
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
            placeholder={DATE_ACTIVITY_NAMES[data.activity]}
            hint="It shows on your Lucky calendar, and on Today as it nears."
            {...field}
          />
        )}
      </FormField>
    </FormSheet>
  );
}

import { RECORD_SCHEMAS, type RecordData } from '@fsf/contract/records';
import { daySchema } from '@fsf/contract/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { StoredRecord } from '../../data/record-store';
import { useRecordWriter } from '../../data/records';
import { useToday } from '../../data/today';
import { DateField } from '../../ui/date-field';
import { FormField } from '../../ui/form-field';
import { FormSheet } from '../../ui/form-sheet';
import { TextField } from '../../ui/text-field';

function createFormSchema(today: string) {
  const pastDaySchema = daySchema.refine((date) => date <= today, 'That date is still to come.');
  return RECORD_SCHEMAS.ownedCrystal.extend({
    acquiredOn: z
      .string()
      .transform((date) => date || undefined)
      .pipe(pastDaySchema.optional()),
  });
}

type Props = {
  title: string;
  record: StoredRecord<'ownedCrystal'>;
  onSaved: () => void;
  onClose: () => void;
};

export function OwnedCrystalSheet({ title, record: { id, data }, onSaved, onClose }: Props) {
  const today = useToday();
  const { saveRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(today)),
    defaultValues: { ...data, note: data.note ?? '', acquiredOn: data.acquiredOn ?? '' },
  });
  const save = useMutation({
    mutationFn: (values: RecordData<'ownedCrystal'>) => saveRecord('ownedCrystal', id, values),
    onSuccess: onSaved,
  });

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      isSaving={save.isPending}
      hasSaveFailed={save.isError}
      onSave={() => void handleSubmit((values) => save.mutate(values))()}
      onClose={onClose}
    >
      <FormField control={control} name="note">
        {(field) => (
          <TextField
            {...field}
            label="Note"
            hint="Optional. Where it came from, or where it lives."
            multiline
          />
        )}
      </FormField>
      <FormField control={control} name="acquiredOn">
        {(field) => <DateField {...field} label="Yours since" hint="Optional." />}
      </FormField>
    </FormSheet>
  );
}

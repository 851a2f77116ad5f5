import { RECORD_SCHEMAS, type RecordData } from '@fsf/contract/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useRecordWriter } from '../../data/records';
import { FormField } from '../../ui/form-field';
import { FormSheet } from '../../ui/form-sheet';
import { TextField } from '../../ui/text-field';
import { DoorDirectionField } from './door-direction-field';

type Home = RecordData<'home'>;

type Props = {
  homeId: string;
  home: Home;
  isNew?: boolean;
  onSaved: () => void;
  onClose: () => void;
};

export function HomeFormSheet({ homeId, home, isNew, onSaved, onClose }: Props) {
  const { saveRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(RECORD_SCHEMAS.home),
    defaultValues: { ...home, notes: home.notes ?? '' },
  });
  const save = useMutation({
    mutationFn: (values: Home) => saveRecord('home', homeId, values),
    onSuccess: onSaved,
  });

  return (
    <FormSheet
      title={isNew ? 'Name this home' : 'Edit home'}
      isDirty={formState.isDirty}
      isSaving={save.isPending}
      hasSaveFailed={save.isError}
      onSave={() => void handleSubmit((values) => save.mutate(values))()}
      onClose={onClose}
    >
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label="Name" placeholder="Our flat" autoFocus={isNew} />}
      </FormField>
      <FormField control={control} name="notes">
        {(field) => (
          <TextField
            {...field}
            label="Notes"
            hint="Optional. What you have moved, or mean to."
            multiline
          />
        )}
      </FormField>
      {!isNew && (
        <FormField control={control} name="doorDirection">
          {(field) => <DoorDirectionField {...field} />}
        </FormField>
      )}
    </FormSheet>
  );
}

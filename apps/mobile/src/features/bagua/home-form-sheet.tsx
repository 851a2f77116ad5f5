import { getFloorPlanId } from '@fsf/contract/floor-plan';
import { RECORD_SCHEMAS, type RecordData } from '@fsf/contract/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useRecord, useRecordWriter } from '../../data/records';
import { FormField } from '../../ui/form-field';
import { FormSheet } from '../../ui/form-sheet';
import { Notice } from '../../ui/notice';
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
  // Each save of a floor plan overwrites its home's door direction.
  const hasPlan = useRecord('floorPlan', getFloorPlanId(homeId)) !== null;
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
      {hasPlan && (
        <Notice text="The door’s direction comes from this home’s floor plan. To change it, correct the facing in the Home planner." />
      )}
      {!isNew && !hasPlan && (
        <FormField control={control} name="doorDirection">
          {(field) => <DoorDirectionField {...field} />}
        </FormField>
      )}
    </FormSheet>
  );
}

import { LUCKY_SETTINGS_ID, RECORD_SCHEMAS } from '@fsf/contract/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useRecordWriter } from '../../data/records';
import { FormField } from '../../ui/form-field';
import { FormSheet } from '../../ui/form-sheet';
import { TextField } from '../../ui/text-field';

const { poolMax, picks } = RECORD_SCHEMAS.luckySettings.shape;
const formSchema = z.object({
  poolMax: z.string().transform(Number).pipe(poolMax),
  picks: z.string().transform(Number).pipe(picks),
});

export type LotterySettings = z.output<typeof formSchema>;

type Props = { settings: LotterySettings; onClose: () => void };

export function LotterySettingsSheet({ settings, onClose }: Props) {
  const { saveRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { poolMax: String(settings.poolMax), picks: String(settings.picks) },
  });
  const save = useMutation({
    mutationFn: (values: LotterySettings) =>
      saveRecord('luckySettings', LUCKY_SETTINGS_ID, {
        ...values,
        createdAt: new Date().toISOString(),
      }),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((values) => save.mutate(values));

  return (
    <FormSheet
      title="Pool and count"
      isDirty={formState.isDirty}
      isSaving={save.isPending}
      hasSaveFailed={save.isError}
      onSave={() => void submitForm()}
      onClose={onClose}
    >
      <FormField control={control} name="poolMax">
        {(field) => (
          <TextField label="Highest number" hint="From 10 to 90." inputMode="numeric" {...field} />
        )}
      </FormField>
      <FormField control={control} name="picks">
        {(field) => (
          <TextField label="How many picks" hint="From 3 to 8." inputMode="numeric" {...field} />
        )}
      </FormField>
    </FormSheet>
  );
}

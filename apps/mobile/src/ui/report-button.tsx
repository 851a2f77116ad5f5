import { REPORT_REASONS, reportRequestSchema, type ReportReason } from '@fsf/contract/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';

import { Button } from './button';
import { ChoiceChips } from './choice-chips';
import { FormField } from './form-field';
import { Icon } from './icon';
import { FlagIcon } from './icons';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';
import { MIN_TARGET_SIZE, SPACING } from './theme';
import { showToast } from './toast';
import { Touchable } from './touchable';

const reportFormSchema = reportRequestSchema.pick({ reason: true, comment: true });

const REASON_LABELS: Record<ReportReason, string> = {
  harmful: 'Harmful',
  offensive: 'Offensive',
  inaccurate: 'Inaccurate',
  other: 'Something else',
};
const REASON_OPTIONS = REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

type Props = {
  onSend: (details: z.infer<typeof reportFormSchema>, onSuccess: () => void) => void;
  isSending: boolean;
  errorMessage: string | undefined;
};

export function ReportButton({ onSend, isSending, errorMessage }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(reportFormSchema) });
  const submitReport = handleSubmit((details) =>
    onSend(details, () => {
      setIsOpen(false);
      reset();
      showToast('Thank you. Your report was sent.');
    }),
  );

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon icon={FlagIcon} color="secondary" size={16} />
        <Text variant="note">Report</Text>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title="Report this"
        onClose={() => setIsOpen(false)}
        footer={
          <Button label="Send report" isBusy={isSending} onPress={() => void submitReport()} />
        }
      >
        <Text color="secondary">
          We receive a copy of what you report, so that we can look into it.
        </Text>
        <FormField control={control} name="reason">
          {(field) => (
            <ChoiceChips label="What is wrong with it?" options={REASON_OPTIONS} {...field} />
          )}
        </FormField>
        <FormField control={control} name="comment">
          {(field) => <TextField label="Comment (optional)" multiline {...field} />}
        </FormField>
        {errorMessage ? (
          <Notice kind="failed" title="The report wasn’t sent" text={errorMessage} />
        ) : null}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});

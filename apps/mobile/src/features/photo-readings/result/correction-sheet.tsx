import { MAX_CORRECTIONS } from '@fsf/contract/images';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import type { Correction } from './use-correction';

type Props = {
  title: string;
  submitLabel: string;
  correction: Correction;
  correctionCount: number;
  canSubmit: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

export function CorrectionSheet({
  title,
  submitLabel,
  correction,
  correctionCount,
  canSubmit,
  onSubmit,
  onClose,
  children,
}: Props) {
  const footer = (
    <>
      {correction.errorMessage && <Notice kind="failed" text={correction.errorMessage} />}
      <Button
        label={submitLabel}
        isBusy={correction.isPending}
        isDisabled={!canSubmit}
        onPress={onSubmit}
      />
      <Text variant="note" align="center">
        {`No charge. ${MAX_CORRECTIONS - correctionCount} of ${MAX_CORRECTIONS} changes left for this photo.`}
      </Text>
    </>
  );
  return (
    <Sheet isOpen title={title} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}

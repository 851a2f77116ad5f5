import type { ReactNode } from 'react';

import { Icon } from './icon';
import { CircleAlertIcon } from './icons';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The label above a control, and its hint or validation error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);

  return (
    <Stack style={{ gap: 6 }}>
      <Text variant="strong" size={15}>
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon icon={CircleAlertIcon} color="fire" size={18} />
          <Text variant="note" color="fire" role="alert">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="note">{hint}</Text> : null}
    </Stack>
  );
}

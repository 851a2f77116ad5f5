import type { ReactNode } from 'react';

import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { SPACING } from './theme';

type Props = { title: string; right?: ReactNode; children: ReactNode };

export function Section({ title, right, children }: Props) {
  return (
    <Stack gap="md" style={{ marginTop: SPACING.sm }}>
      <Row wrap justify="space-between">
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {right}
      </Row>
      {children}
    </Stack>
  );
}

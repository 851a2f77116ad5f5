import type { ReactNode } from 'react';

import { Row } from '../../ui/row';
import { Seal } from '../../ui/seal';
import { Stack } from '../../ui/stack';

/** The master's seal, with whatever the master says beside it. */
export function MasterTurn({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      <Seal character="师" />
      <Stack flex gap="sm">
        {children}
      </Stack>
    </Row>
  );
}

import { Children, type ReactNode } from 'react';

import { Row } from './row';
import { Stack } from './stack';
import type { SpacingName } from './theme';
import { useLargeText } from './use-large-text';

type Props = { columnCount: number; gap?: SpacingName; children: ReactNode };

/** Lays out its children in equal columns, or in one column when the system text is large. */
export function Grid({ columnCount, gap = 'sm', children }: Props) {
  const rowLength = useLargeText() ? 1 : columnCount;
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / rowLength);

  return (
    <Stack gap={gap}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: rowLength }, (_column, columnIndex) => (
            <Stack key={columnIndex} flex>
              {cells[rowIndex * rowLength + columnIndex]}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

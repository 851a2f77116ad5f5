import type { ReactNode } from 'react';

import { useDisplay } from './display';
import { Row } from './row';
import { ScrollRow } from './scroll-row';

/** Chips that scroll on a phone. In a wide window, which may have no touch screen, they wrap. */
export function ChipRow({ children }: { children: ReactNode }) {
  if (useDisplay().sizeClass === 'wide') return <Row wrap>{children}</Row>;
  return <ScrollRow>{children}</ScrollRow>;
}

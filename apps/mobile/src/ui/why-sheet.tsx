import type { Explanation } from '@fsf/lore/explanation';
import type { ReactNode } from 'react';

import { ExplanationPoints } from './explanation-points';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = { explanation: Explanation; isOpen: boolean; onClose: () => void; footer?: ReactNode };

export function WhySheet({ explanation, ...sheetProps }: Props) {
  return (
    <Sheet title={explanation.title} {...sheetProps}>
      {explanation.summary ? <Text variant="reading">{explanation.summary}</Text> : null}
      <ExplanationPoints points={explanation.points} />
    </Sheet>
  );
}

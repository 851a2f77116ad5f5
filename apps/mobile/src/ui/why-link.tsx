import type { Explanation } from '@fsf/lore/explanation';
import { useState, type ReactNode } from 'react';

import { INLINE_TARGET } from './inline-target';
import { Text } from './text';
import { Touchable } from './touchable';
import { WhySheet } from './why-sheet';

export function WhyLink({ explanation, footer }: { explanation: Explanation; footer?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable label={explanation.title} onPress={() => setIsOpen(true)} style={INLINE_TARGET}>
        <Text variant="strong" color="fire" style={{ textDecorationLine: 'underline' }}>
          Why?
        </Text>
      </Touchable>
      <WhySheet
        explanation={explanation}
        footer={footer}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

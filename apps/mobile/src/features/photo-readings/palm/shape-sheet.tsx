import type { PalmFacts } from '@fsf/contract/palm';
import { ELEMENT_CHARACTERS, ELEMENT_NAMES } from '@fsf/lore/names';
import { HAND_SHAPE_DESCRIPTIONS } from '@fsf/lore/palm';
import { ELEMENTS, type Element } from '@fsf/metaphysics';
import { useState } from 'react';

import { CharacterDisc } from '../../../ui/character-disc';
import { Icon } from '../../../ui/icon';
import { CircleCheckIcon } from '../../../ui/icons';
import { ListRow } from '../../../ui/list-row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { CorrectionSheet } from '../result/correction-sheet';
import type { Correction } from '../result/use-correction';

type Props = {
  facts: PalmFacts;
  correction: Correction;
  onConfirm: (shape: Element) => void;
  onClose: () => void;
};

export function ShapeSheet({
  facts: { traits, correctionCount },
  correction,
  onConfirm,
  onClose,
}: Props) {
  const [selectedShape, setSelectedShape] = useState(traits.shape);
  return (
    <CorrectionSheet
      title="Which shape fits?"
      submitLabel={`Confirm ${ELEMENT_NAMES[selectedShape]}`}
      correction={correction}
      correctionCount={correctionCount}
      canSubmit={!traits.isShapeConfirmed || selectedShape !== traits.shape}
      onSubmit={() => onConfirm(selectedShape)}
      onClose={onClose}
    >
      <Text color="secondary">A camera’s angle can mislead, so judge by the hand itself.</Text>
      <Stack role="radiogroup" aria-label="Hand shape">
        {ELEMENTS.map((shape) => (
          <Touchable
            key={shape}
            role="radio"
            aria-checked={shape === selectedShape}
            onPress={() => setSelectedShape(shape)}
          >
            <ListRow
              hasDivider
              title={ELEMENT_NAMES[shape]}
              subtitle={HAND_SHAPE_DESCRIPTIONS[shape]}
              leading={
                <CharacterDisc character={ELEMENT_CHARACTERS[shape]} color={shape} size={40} />
              }
              trailing={shape === selectedShape && <Icon icon={CircleCheckIcon} color="wood" />}
            />
          </Touchable>
        ))}
      </Stack>
    </CorrectionSheet>
  );
}

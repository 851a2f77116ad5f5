import { ANIMAL_NAMES, BRANCH_CHARACTERS, ELEMENT_NAMES, STEM_CHARACTERS } from '@fsf/lore/names';
import { getBranchElement, getStemElement, type Pillar } from '@fsf/metaphysics';

import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type Props = { pillar: Pillar; characterSize?: number };

export function PlainPillar({ pillar: { stem, branch }, characterSize = 32 }: Props) {
  return (
    <Stack align="center">
      <Text variant="characters" size={characterSize} color={getStemElement(stem)} aria-hidden>
        {STEM_CHARACTERS[stem]}
      </Text>
      <Text variant="characters" size={characterSize} color={getBranchElement(branch)} aria-hidden>
        {BRANCH_CHARACTERS[branch]}
      </Text>
      <Text variant="strong" size={14} align="center" style={{ marginTop: SPACING.xs }}>
        {`${ELEMENT_NAMES[getStemElement(stem)]}\n${ANIMAL_NAMES[branch]}`}
      </Text>
    </Stack>
  );
}

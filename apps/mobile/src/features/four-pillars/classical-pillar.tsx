import { TEN_GOD_LORE } from '@fsf/lore/four-pillars/ten-gods';
import {
  ANIMAL_NAMES,
  BRANCH_CHARACTERS,
  ELEMENT_NAMES,
  formatStem,
  STEM_CHARACTERS,
  STEM_NAMES,
} from '@fsf/lore/names';
import {
  getBranchElement,
  getStemElement,
  getTenGod,
  HIDDEN_STEMS,
  type Element,
  type Pillar,
  type Stem,
} from '@fsf/metaphysics';

import { Divider } from '../../ui/divider';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Two lines of text, so that the characters of all four columns line up. */
const TEN_GOD_MIN_HEIGHT = 36;

type Props = { pillar: Pillar; dayMaster: Stem; isDay: boolean };

export function ClassicalPillar({ pillar: { stem, branch }, dayMaster, isDay }: Props) {
  const getGodName = (otherStem: Stem) => TEN_GOD_LORE[getTenGod(dayMaster, otherStem)].name;

  return (
    <Stack gap="sm">
      <Stack justify="center" style={{ minHeight: TEN_GOD_MIN_HEIGHT }}>
        <Text variant="strong" size={13} align="center">
          {isDay ? 'Day master' : getGodName(stem)}
        </Text>
      </Stack>
      <Character
        character={STEM_CHARACTERS[stem]}
        element={getStemElement(stem)}
        caption={`${STEM_NAMES[stem]}\n${formatStem(stem)}`}
      />
      <Character
        character={BRANCH_CHARACTERS[branch]}
        element={getBranchElement(branch)}
        caption={`${ANIMAL_NAMES[branch]}\n${ELEMENT_NAMES[getBranchElement(branch)]}`}
      />
      <Divider />
      {HIDDEN_STEMS[branch].map((hiddenStem) => (
        <Stack key={hiddenStem}>
          <Row gap="xs" justify="center">
            <Text variant="characters" size={16} color={getStemElement(hiddenStem)} aria-hidden>
              {STEM_CHARACTERS[hiddenStem]}
            </Text>
            <Text size={13}>{STEM_NAMES[hiddenStem]}</Text>
          </Row>
          <Text variant="note" size={12} align="center" style={{ minHeight: TEN_GOD_MIN_HEIGHT }}>
            {getGodName(hiddenStem)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

type CharacterProps = { character: string; element: Element; caption: string };

function Character({ character, element, caption }: CharacterProps) {
  return (
    <Stack align="center">
      <Text variant="characters" size={32} color={element} aria-hidden>
        {character}
      </Text>
      <Text variant="note" size={12} align="center">
        {caption}
      </Text>
    </Stack>
  );
}

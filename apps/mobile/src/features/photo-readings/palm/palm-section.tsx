import type { PalmFacts } from '@fsf/contract/palm';
import type { Section } from '@fsf/contract/sections';
import { ELEMENT_CHARACTERS, ELEMENT_NAMES } from '@fsf/lore/names';
import { PALACE_LORE, PALM_LINE_LORE } from '@fsf/lore/palm';
import {
  describePalace,
  explainHandShape,
  explainMounts,
  explainPalmLine,
} from '@fsf/lore/palm-reasons';
import type { Palace, PalmLine } from '@fsf/metaphysics';
import type { ReactNode } from 'react';

import { CharacterDisc } from '../../../ui/character-disc';
import { Reading } from '../../../ui/reading';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { getSection } from '../result/get-section';
import { LINE_COLORS } from './palm-marks';

type Props = {
  facts: PalmFacts;
  sections: readonly Section[];
  section: PalmLine | 'mounts' | 'shape';
  /** Narrows the mounts section to one palace. */
  palace?: Palace;
  right?: ReactNode;
};

function getSectionContent({ facts, sections, section, palace }: Props) {
  const { title, text } = getSection(sections, section);
  const { shape, isShapeConfirmed } = facts.traits;
  switch (section) {
    case 'shape':
      return {
        title,
        text,
        subtitle: `${ELEMENT_NAMES[shape]}, ${isShapeConfirmed ? 'confirmed by you' : 'suggested by the photo'}`,
        character: ELEMENT_CHARACTERS[shape],
        color: shape,
        why: explainHandShape(facts),
      };
    case 'mounts':
      return {
        title: palace ? PALACE_LORE[palace].name : title,
        text: palace ? describePalace(facts, palace) : text,
        subtitle: palace
          ? `The palace of ${PALACE_LORE[palace].subject}`
          : 'The eight palaces and Ming Tang',
        character: palace ? PALACE_LORE[palace].character.charAt(0) : '宫',
        color: 'metal' as const,
        why: explainMounts(),
      };
    default: {
      const { classicalName, characters, subject } = PALM_LINE_LORE[section];
      return {
        title,
        text,
        subtitle: `The ${classicalName}, read for ${subject}`,
        character: characters.charAt(0),
        color: LINE_COLORS[section],
        why: explainPalmLine(facts, section),
      };
    }
  }
}

export function PalmSection(props: Props) {
  const { title, subtitle, character, color, text, why } = getSectionContent(props);
  return (
    <Stack gap="sm">
      <Row gap="md">
        <CharacterDisc character={character} color={color} size={44} />
        <Stack flex>
          <Text variant="heading" size={22}>
            {title}
          </Text>
          <Text variant="note">{subtitle}</Text>
        </Stack>
        {props.right}
      </Row>
      <Reading why={why}>{text}</Reading>
    </Stack>
  );
}

import { explainStrengthening } from '@fsf/lore/element-reasons';
import { ELEMENT_LORE, getElementDirections } from '@fsf/lore/elements';
import { ELEMENT_NAMES, capitalize, formatSector } from '@fsf/lore/names';
import { getElementBalance, type Element, type ElementScores } from '@fsf/metaphysics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '../../ui/detail-row';
import { AmphoraIcon, CompassIcon, PaletteIcon, SunIcon } from '../../ui/icons';
import { Reading } from '../../ui/reading';
import { Row } from '../../ui/row';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { RADII, useTheme } from '../../ui/theme';

function formatItems(items: string[]): string {
  return capitalize(items.join(', '));
}

export function StrengtheningAdvice({ scores }: { scores: ElementScores }) {
  const theme = useTheme();
  const { weakest, missing } = getElementBalance(scores);
  const [selected, setSelected] = useState<Element>();
  const element = selected && missing.includes(selected) ? selected : weakest;
  const { strengthening, colors, materials, habit } = ELEMENT_LORE[element];
  // The verb fits beside every name only when there are two segments.
  const options = missing.map((value) => ({
    value,
    label:
      missing.length === 2 || value === element
        ? `Strengthen ${ELEMENT_NAMES[value]}`
        : ELEMENT_NAMES[value],
  }));

  const swatches = (
    <Row gap="xs">
      {colors.map(({ hex }) => (
        <View
          key={hex}
          style={[styles.swatch, { backgroundColor: hex, borderColor: theme.colors.outline }]}
        />
      ))}
    </Row>
  );

  return (
    <>
      <Segmented
        label="Element to strengthen"
        options={options}
        value={element}
        onChange={setSelected}
      />
      <Reading why={explainStrengthening(element, scores)}>{strengthening}</Reading>
      <Stack>
        <DetailRow
          icon={PaletteIcon}
          iconColor={element}
          label="Colours"
          accessory={swatches}
          value={formatItems(colors.map(({ name }) => name))}
        />
        <DetailRow
          icon={AmphoraIcon}
          iconColor={element}
          label="Materials"
          value={formatItems(materials)}
        />
        <DetailRow
          icon={CompassIcon}
          iconColor={element}
          label="Directions"
          value={formatItems(getElementDirections(element).map(formatSector))}
        />
        <DetailRow icon={SunIcon} iconColor={element} label="Habit" value={habit} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 18,
    height: 18,
    borderRadius: RADII.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
});

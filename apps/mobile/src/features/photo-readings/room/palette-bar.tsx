import { ELEMENT_NAMES } from '@fsf/lore/names';
import { ELEMENTS, type RoomContents } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADII, useTheme } from '../../../ui/theme';

export function PaletteBar({ palette }: { palette: RoomContents['palette'] }) {
  const { colors } = useTheme();
  return (
    <Stack gap="md">
      <View aria-hidden style={styles.bar}>
        {ELEMENTS.filter((element) => palette[element] > 0).map((element) => (
          <View
            key={element}
            style={{ flex: palette[element], backgroundColor: colors[element] }}
          />
        ))}
      </View>
      <Row wrap justify="space-between">
        {ELEMENTS.map((element) => (
          <Stack key={element} accessible align="center">
            <Text variant="row" color={element}>{`${palette[element]}%`}</Text>
            <Text variant="note">{ELEMENT_NAMES[element]}</Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 2, borderRadius: RADII.round, overflow: 'hidden' },
});

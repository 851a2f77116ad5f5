import { SECTOR_NAMES } from '@fsf/lore/names';
import type { Sector } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';

import { Row } from './row';
import { Text } from './text';
import { RADII, useTheme } from './theme';
import { useLargeText } from './use-large-text';

/** The top line of a GridCell: the sector's compass point, and an optional badge. */
export function SectorHeading({ sector, badge }: { sector: Sector; badge?: string }) {
  const { colors } = useTheme();
  const hasFullName = useLargeText() || sector === 'C';

  return (
    <Row gap="none" justify="space-between" style={styles.heading}>
      <Text variant="label">{hasFullName ? SECTOR_NAMES[sector] : sector}</Text>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colors.wood }]}>
          <Text variant="strong" size={12} color="page">
            {badge}
          </Text>
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 18 },
  badge: { paddingHorizontal: 7, borderRadius: RADII.round },
});

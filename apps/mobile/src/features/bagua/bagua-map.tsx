import { formatSector } from '@fsf/lore/names';
import { getAnnualStars, getChineseYear, type Direction, type Sector } from '@fsf/metaphysics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../data/today';
import { Icon } from '../../ui/icon';
import { ArrowDownIcon } from '../../ui/icons';
import { NineGrid } from '../../ui/nine-grid';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { LifeAreaCell } from './life-area-cell';
import { LifeAreaSheet } from './life-area-sheet';

export function BaguaMap({ doorDirection }: { doorDirection: Direction }) {
  const { colors } = useTheme();
  const isList = useLargeText();
  const [openSector, setOpenSector] = useState<Sector>();
  const chineseYear = getChineseYear(useToday());
  const stars = getAnnualStars(chineseYear);
  const wall = <View style={[styles.wall, { backgroundColor: colors.ink }]} />;

  return (
    <Stack gap="sm">
      <View role="group" aria-label="Bagua map">
        <NineGrid
          bottom={doorDirection}
          renderCell={(sector) => (
            <LifeAreaCell
              sector={sector}
              star={stars[sector]}
              hasDoor={sector === doorDirection}
              isSelected={sector === openSector}
              onPress={() => setOpenSector(sector)}
            />
          )}
        />
      </View>
      {!isList && (
        <Row gap="xl">
          {wall}
          <Icon icon={ArrowDownIcon} color="fire" size={18} strokeWidth={2.2} />
          {wall}
        </Row>
      )}
      <Text variant="label" align="center">
        Front door, facing {formatSector(doorDirection)}
      </Text>
      <Text variant="note" align="center">
        Colours follow the stars of {chineseYear}. Tap an area for your cures and enhancers.
      </Text>
      {openSector && (
        <LifeAreaSheet
          sector={openSector}
          chineseYear={chineseYear}
          onClose={() => setOpenSector(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, height: 4, borderRadius: RADII.round },
});

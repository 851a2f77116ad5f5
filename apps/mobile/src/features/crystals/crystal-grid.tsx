import type { Crystal } from '@fsf/lore/crystals';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Grid } from '../../ui/grid';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { CrystalArt } from './crystal-art';

export function CrystalGrid({ crystals }: { crystals: Crystal[] }) {
  const router = useRouter();
  const isList = useLargeText();

  return (
    <Grid columnCount={3}>
      {crystals.map((crystal) => (
        <Panel
          key={crystal.id}
          style={isList ? styles.listItem : styles.tile}
          onPress={() => router.push(`/crystals/${crystal.id}`)}
        >
          <CrystalArt crystal={crystal} size={68} />
          <Text variant="strong" size={14} align={isList ? 'left' : 'center'}>
            {crystal.name}
          </Text>
        </Panel>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 6, paddingVertical: SPACING.md },
  listItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});

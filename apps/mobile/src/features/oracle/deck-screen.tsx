import { HEXAGRAMS, type Hexagram } from '@fsf/lore/hexagrams';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useCardDrawCounts } from '../../data/card-draw-counts';
import { Icon } from '../../ui/icon';
import { CheckIcon } from '../../ui/icons';
import { ListScreen } from '../../ui/list-screen';
import { NavBar } from '../../ui/nav-bar';
import { OracleCard } from '../../ui/oracle-card';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useContentWidth } from '../../ui/use-content-width';

const COLUMN_COUNT = 3;

const DeckCard = memo(function DeckCard({
  hexagram: { number, name },
  isMet,
}: {
  hexagram: Hexagram;
  isMet: boolean;
}) {
  const router = useRouter();
  const width = Math.floor((useContentWidth() - (COLUMN_COUNT - 1) * SPACING.md) / COLUMN_COUNT);

  return (
    <Touchable
      label={`${number}, ${name}, ${isMet ? 'met' : 'not met yet'}`}
      onPress={() => router.push(`/cards/${number}`)}
      style={[styles.card, { width }]}
    >
      <OracleCard number={number} width={width} />
      <Row gap="xs" justify="center">
        {isMet && <Icon icon={CheckIcon} color="wood" size={14} />}
        <Text variant="note" color={isMet ? 'wood' : 'secondary'}>
          {isMet ? `${number} · Met` : number}
        </Text>
      </Row>
    </Touchable>
  );
});

export function DeckScreen() {
  const drawCounts = useCardDrawCounts();

  return (
    <ListScreen
      header={
        <NavBar title="The deck" right={<TermButton term="hexagram" />} fallbackHref="/oracle" />
      }
      ListHeaderComponent={
        <Stack gap="sm" style={styles.header}>
          <Text variant="heading">
            {drawCounts ? `You have met ${drawCounts.size} of 64` : 'The 64 hexagrams'}
          </Text>
          <ProgressBar
            label="Cards met"
            color="wood"
            progress={(drawCounts?.size ?? 0) / HEXAGRAMS.length}
          />
          <Text variant="note">
            You meet a card when it turns up in one of your saved readings.
          </Text>
        </Stack>
      }
      data={HEXAGRAMS}
      extraData={drawCounts}
      keyExtractor={({ number }) => String(number)}
      numColumns={COLUMN_COUNT}
      columnWrapperStyle={styles.row}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      renderItem={({ item }) => (
        <DeckCard hexagram={item} isMet={drawCounts?.has(item.number) ?? false} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.lg },
  row: { justifyContent: 'space-between', marginBottom: SPACING.md },
  card: { gap: SPACING.xs },
});

import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDailyCard } from '../../data/daily-card';
import { Button } from '../../ui/button';
import { CardFan } from '../../ui/card-fan';
import { ArrowRightIcon } from '../../ui/icons';
import { OracleCardBack } from '../../ui/oracle-card';
import { Reading } from '../../ui/reading';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { DailyFlipCard } from './daily-flip-card';

const MAX_CARD_WIDTH = 170;

export function DailyCardFan() {
  const router = useRouter();
  const { reading } = useDailyCard();
  const windowWidth = useWindowDimensions().width;
  const cardWidth = Math.min(MAX_CARD_WIDTH, windowWidth * 0.48);
  const sideCard = <OracleCardBack width={cardWidth * 0.82} />;
  const openCard = () => router.push('/card');

  return (
    <Stack gap="xs">
      <CardFan left={sideCard} right={sideCard} offset={Math.min(85, windowWidth * 0.21)}>
        <DailyFlipCard width={cardWidth} onOpen={openCard} />
      </CardFan>
      <Text variant="label" align="center" style={styles.label}>
        Today’s free card
      </Text>
      <Reading align="center">
        {reading?.sections[0]?.text ?? 'Hold a question in mind, then tap the card.'}
      </Reading>
      {reading && (
        <Button
          label="Read its meaning"
          variant="text"
          trailingIcon={ArrowRightIcon}
          onPress={openCard}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.md },
});

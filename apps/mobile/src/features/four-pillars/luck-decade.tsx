import { INFLUENCE_RATING_NAMES } from '@fsf/lore/four-pillars/influence';
import { formatPillar } from '@fsf/lore/names';
import { parseDay, type LuckPillar, type Rating } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';

import { RatingMark } from '../../ui/rating-mark';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PlainPillar } from './plain-pillar';

type Props = {
  luckPillar: LuckPillar;
  rating: Rating;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function LuckDecade({ luckPillar, rating, isCurrent, isSelected, onPress }: Props) {
  const { colors } = useTheme();
  const { pillar, startAge, from } = luckPillar;
  const period = isCurrent ? 'Now' : String(parseDay(from).year);
  const lineStyle = [styles.line, { backgroundColor: colors.outline }];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${period}, from age ${startAge}, ${formatPillar(pillar)}, ${INFLUENCE_RATING_NAMES[rating]}`}
      onPress={onPress}
      style={[
        styles.decade,
        isSelected && { backgroundColor: colors.card, borderColor: colors.ink },
      ]}
    >
      <Text variant="label" color={isCurrent ? 'fire' : 'secondary'} align="center">
        {period}
      </Text>
      <Row gap="xs">
        <View style={lineStyle} />
        <RatingMark rating={rating} />
        <View style={lineStyle} />
      </Row>
      <Text variant="note" align="center" style={styles.age}>{`Age ${startAge}`}</Text>
      <PlainPillar pillar={pillar} characterSize={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  decade: {
    minWidth: 80,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.cell,
  },
  line: { flex: 1, height: 1, marginHorizontal: -1 },
  age: { paddingHorizontal: SPACING.md },
});

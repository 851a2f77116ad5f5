import type { SpreadPosition } from '@fsf/lore/spread-positions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_HEIGHT_RATIO } from './oracle-card';
import { Text } from './text';
import { SPACING } from './theme';
import { useContentWidth } from './use-content-width';

const CARD_WIDTH_RANGE = { min: 58, max: 200 };
const TARGET_HEIGHT = 480;
const LABEL_HEIGHT = 38;
const MAX_LABEL_SIZE = 13;
const MIN_LABEL_WIDTH = 104;

type Props = {
  positions: readonly SpreadPosition[];
  /** The parent's padding on each side, beyond the screen's gutter. */
  inset?: number;
  renderCard: (position: SpreadPosition, index: number, width: number) => ReactNode;
};

/** Places the cards of a spread in its pattern, each above the name of its position. */
export function SpreadLayout({ positions, inset = 0, renderCard }: Props) {
  const availableWidth = useContentWidth() - 2 * inset;
  const columnCount = Math.max(...positions.map(({ column }) => column)) + 1;
  const rowCount = Math.max(...positions.map(({ row }) => row)) + 1;
  const widthForHeight = Math.max(
    CARD_WIDTH_RANGE.min,
    (TARGET_HEIGHT / rowCount - LABEL_HEIGHT) / CARD_HEIGHT_RATIO,
  );
  const cardWidth = Math.floor(
    Math.min(CARD_WIDTH_RANGE.max, widthForHeight, availableWidth / columnCount - SPACING.sm),
  );
  const cellWidth = Math.min(
    availableWidth / columnCount,
    Math.max(MIN_LABEL_WIDTH, cardWidth + SPACING.lg),
  );
  const cellHeight = cardWidth * CARD_HEIGHT_RATIO + LABEL_HEIGHT;
  const labelSize = Math.min(MAX_LABEL_SIZE, cellWidth / 6.2);

  return (
    <View
      style={[styles.layout, { width: cellWidth * columnCount, height: cellHeight * rowCount }]}
    >
      {positions.map((position, index) => (
        <View
          key={position.key}
          style={[
            styles.cell,
            { width: cellWidth, left: position.column * cellWidth, top: position.row * cellHeight },
          ]}
        >
          {renderCard(position, index, cardWidth)}
          <Text
            variant="note"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[styles.label, { fontSize: labelSize }]}
          >
            {position.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { alignSelf: 'center' },
  cell: { position: 'absolute', alignItems: 'center', gap: SPACING.xs },
  label: { lineHeight: 15, paddingHorizontal: SPACING.xs },
});

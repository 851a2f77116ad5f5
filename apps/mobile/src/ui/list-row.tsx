import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { ChevronRightIcon } from './icons';
import { Stack } from './stack';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. Large text moves it under the title. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Draws a hairline above the row. */
  hasDivider?: boolean;
};

export function ListRow({ title, subtitle, leading, trailing, onPress, hasDivider }: Props) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const rowStyle = [styles.row, hasDivider && { borderTopWidth: 1, borderColor: colors.hairline }];
  const content = (
    <>
      {leading}
      <Stack flex>
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        {subtitle ? <Text variant="note">{subtitle}</Text> : null}
        {isLargeText && <Stack align="flex-start">{trailing}</Stack>}
      </Stack>
      {!isLargeText && trailing}
      {trailing === undefined && onPress && (
        <Icon icon={ChevronRightIcon} color="outline" size={18} />
      )}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  // Newsreader's glyphs sit high in their line box.
  title: { paddingTop: 3, marginBottom: -2 },
});

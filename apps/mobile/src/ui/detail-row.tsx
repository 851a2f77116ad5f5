import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Row } from './row';
import { Text } from './text';
import { SPACING, useTheme, type ColorName } from './theme';

type Props = {
  label: string;
  value: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Drawn before the value, such as color swatches. */
  accessory?: ReactNode;
};

/** A label with its value at the right, or under it when the two do not fit on one line. */
export function DetailRow({ label, value, icon, iconColor, accessory }: Props) {
  const { colors } = useTheme();

  return (
    <Row gap="md" align="flex-start" style={[styles.row, { borderColor: colors.hairline }]}>
      {icon && <Icon icon={icon} color={iconColor} size={20} />}
      <View style={styles.content}>
        <Text variant="strong">{label}</Text>
        <Row style={styles.value}>
          {accessory}
          <Text>{value}</Text>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  value: { maxWidth: '100%' },
});

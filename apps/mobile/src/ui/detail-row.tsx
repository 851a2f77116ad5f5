import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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

export function DetailRow({ label, value, icon, iconColor, accessory }: Props) {
  const { colors } = useTheme();

  return (
    <Row gap="md" align="flex-start" style={[styles.row, { borderColor: colors.hairline }]}>
      {icon && <Icon icon={icon} color={iconColor} size={20} />}
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Row flex justify="flex-end">
        {accessory}
        <Text align="right">{value}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  label: { maxWidth: '55%' },
});

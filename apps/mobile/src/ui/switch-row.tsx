import { Pressable, StyleSheet, Switch } from 'react-native';

import { Row } from './row';
import { Text } from './text';
import { MIN_TARGET_SIZE, SEAL_COLORS, SPACING, useTheme } from './theme';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

// react-native-web colors the thumb of a switch that is on from its own `activeThumbColor` prop.
const THUMB_COLORS = { thumbColor: SEAL_COLORS.paper, activeThumbColor: SEAL_COLORS.paper };

export function SwitchRow({ label, hint, value, onChange }: Props) {
  const { colors } = useTheme();

  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="note">{hint}</Text> : null}
      </Pressable>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.wood }}
        ios_backgroundColor={colors.outline}
        {...THUMB_COLORS}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  // iOS defaults to flex-start.
  switch: { alignSelf: 'center' },
});

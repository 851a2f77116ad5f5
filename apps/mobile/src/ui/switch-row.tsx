import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { Text } from './text';
import { MIN_TARGET_SIZE, SEAL_COLORS, SPACING, useTheme } from './theme';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

const SWITCH_COLUMN_WIDTH = 72;

// react-native-web colors the thumb of a switch that is on from its own `activeThumbColor` prop.
const THUMB_COLORS = { thumbColor: SEAL_COLORS.paper, activeThumbColor: SEAL_COLORS.paper };

/** No platform's switch is a full-size touch target, so the whole row toggles it. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.target}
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SWITCH_COLUMN_WIDTH,
  },
  switch: { position: 'absolute', right: 0 },
});

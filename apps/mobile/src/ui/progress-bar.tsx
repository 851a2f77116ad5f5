import { StyleSheet, View } from 'react-native';

import { RADII, useTheme, type ColorName } from './theme';

type Props = {
  /** The accessible name. It is not drawn. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
};

export function ProgressBar({ label, progress, color = 'ink' }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, alignSelf: 'stretch', borderRadius: RADII.round, overflow: 'hidden' },
});

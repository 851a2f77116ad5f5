import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from './theme';

type Props = { lineCount?: number; label?: string };

/** Reserves the height of `lineCount` lines of reading text while they load. */
export function Skeleton({ lineCount = 3, label = 'Loading' }: Props) {
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: lineCount }, (_line, index) => (
        <View
          key={index}
          style={[
            styles.line,
            { backgroundColor: colors.hairline },
            index === lineCount - 1 && styles.lastLine,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 14, marginVertical: 7, borderRadius: RADII.round },
  lastLine: { width: '60%' },
});

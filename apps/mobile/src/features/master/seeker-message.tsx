import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

export function SeekerMessage({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View
      role="article"
      aria-label="Your message"
      style={[styles.bubble, { backgroundColor: colors.ink }]}
    >
      <Text selectable color="page">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADII.panel,
    borderBottomRightRadius: SPACING.xs,
  },
});

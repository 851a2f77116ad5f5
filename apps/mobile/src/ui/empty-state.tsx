import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { RADII, SPACING, useTheme } from './theme';

type Props = {
  title: string;
  text?: string;
  icon?: IconComponent;
  action: string;
  onPress: () => void;
};

export function EmptyState({ title, text, icon, action, onPress }: Props) {
  const { getTint } = useTheme();

  return (
    <Stack gap="sm" align="center" style={styles.container}>
      {icon && (
        <View style={[styles.disc, { backgroundColor: getTint('earth') }]}>
          <Icon icon={icon} color="earth" size={32} strokeWidth={1.3} />
        </View>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {text ? (
        <Text color="secondary" align="center">
          {text}
        </Text>
      ) : null}
      <Button label={action} onPress={onPress} style={styles.action} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
  disc: { padding: 20, marginBottom: SPACING.sm, borderRadius: RADII.round },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
});

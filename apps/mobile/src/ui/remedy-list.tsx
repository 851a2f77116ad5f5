import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { ShieldIcon, SparklesIcon } from './icons';
import { Row } from './row';
import { Stack } from './stack';
import { Term } from './term';
import { Text } from './text';
import { RADII, SPACING, useTheme } from './theme';

const KINDS = {
  cure: { title: 'Take care', icon: ShieldIcon, color: 'fire' },
  enhancer: { title: 'Make the most of it', icon: SparklesIcon, color: 'wood' },
} as const;

export function RemedyList({ kind, items }: { kind: keyof typeof KINDS; items: string[] }) {
  const { colors } = useTheme();
  const { title, icon, color } = KINDS[kind];

  return (
    <Stack gap="sm" style={[styles.list, { backgroundColor: colors.page }]}>
      <Row justify="space-between">
        <Text variant="label" color={color}>
          {title}
        </Text>
        <Term term={kind} />
      </Row>
      {items.map((item) => (
        <Row key={item} gap="md" align="flex-start">
          <Icon icon={icon} color={color} size={20} />
          <Text>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg, paddingTop: SPACING.md, borderRadius: RADII.card },
});

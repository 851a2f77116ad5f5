import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './row';
import { Text } from './text';
import { SPACING } from './theme';

/** The large title of a tab. */
export function TitleBar({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <Row justify="space-between" wrap style={styles.bar}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs },
  title: { paddingTop: SPACING.md },
});

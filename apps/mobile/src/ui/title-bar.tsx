import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './row';
import { Text } from './text';
import { SPACING } from './theme';
import { usePageTitle } from './use-page-title';

type Props = {
  title: string;
  /** Text, aligned to the gutter. */
  right?: ReactNode;
  /** Icon buttons, whose padding reaches into the gutter as in NavBar. */
  actions?: ReactNode;
};

/** The large title of a tab. */
export function TitleBar({ title, right, actions }: Props) {
  usePageTitle(title);

  return (
    <Row justify="space-between" wrap style={styles.bar}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {right}
      {actions && (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs },
  title: { paddingTop: SPACING.md },
  actions: { marginRight: -SPACING.md },
});

import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { ChevronLeftIcon, XIcon } from './icons';
import { Row } from './row';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING } from './theme';
import { useGoBack } from './use-go-back';
import { useHardwareBack } from './use-hardware-back';
import { usePageTitle } from './use-page-title';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeftIcon, label: 'Back' },
  close: { icon: XIcon, label: 'Close' },
};

type Props = {
  title?: string;
  right?: ReactNode;
  leading?: keyof typeof LEADING_BUTTONS | 'none';
  /** Replaces navigation, for a screen that steps back through its own state. */
  onBack?: () => void;
  fallbackHref?: Href;
};

export function NavBar({ title, right, leading = 'back', onBack, fallbackHref }: Props) {
  const goBack = useGoBack(fallbackHref);
  useHardwareBack(onBack);
  usePageTitle(title);

  return (
    <Row style={styles.bar}>
      <Row style={styles.side}>
        {leading !== 'none' && (
          <IconButton {...LEADING_BUTTONS[leading]} onPress={onBack ?? goBack} />
        )}
      </Row>
      {title ? (
        <Text
          variant="button"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Row gap="none" justify="flex-end" style={styles.side}>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TARGET_SIZE, marginHorizontal: -SPACING.md, marginVertical: SPACING.xs },
  side: { flex: 1, minWidth: MIN_TARGET_SIZE },
  title: { maxWidth: '60%' },
});

import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { XIcon } from './icons';
import { Overlay } from './overlay';
import { Row } from './row';
import { SheetSurface } from './sheet-surface';
import { Text } from './text';
import { GUTTER, RADII, SPACING, useTheme } from './theme';
import { useDragToDismiss } from './use-drag-to-dismiss';
import { useEntrance } from './use-entrance';

type ContentProps = {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to the children, such as a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function Sheet({ isOpen, ...contentProps }: ContentProps & { isOpen: boolean }) {
  return (
    <Overlay
      isOpen={isOpen}
      label={contentProps.title}
      justify="flex-end"
      onClose={contentProps.onClose}
    >
      <SheetContent {...contentProps} />
    </Overlay>
  );
}

function SheetContent({ title, onClose, footer, isFullHeight, children }: ContentProps) {
  const { getTint } = useTheme();
  const entrance = useEntrance({ durationMs: 280, offset: 320 });
  const { dragOffset, panHandlers } = useDragToDismiss(onClose);
  const transform = [...entrance.transform, { translateY: dragOffset }];

  return (
    <Animated.View style={[styles.container, isFullHeight && styles.fill, { transform }]}>
      <SheetSurface style={isFullHeight && styles.fill}>
        <View {...panHandlers}>
          <View style={[styles.handle, { backgroundColor: getTint('outline', 0.5) }]} />
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={XIcon} label="Close" onPress={onClose} />
          </Row>
        </View>
        {isFullHeight ? (
          <View style={[styles.fill, styles.content]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  handle: {
    width: 36,
    height: 5,
    borderRadius: RADII.round,
    alignSelf: 'center',
    marginTop: SPACING.sm,
  },
  header: { paddingLeft: GUTTER, paddingRight: SPACING.sm, paddingTop: SPACING.xs },
  title: { paddingTop: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});

import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { useDisplay } from './display';
import { IconButton } from './icon-button';
import { XIcon } from './icons';
import { Overlay } from './overlay';
import { Row } from './row';
import { SheetSurface } from './sheet-surface';
import { Text } from './text';
import { GUTTER, RADII, SPACING, useTheme } from './theme';
import { useEntrance } from './use-entrance';
import { useScrollEdges } from './use-scroll-edges';
import { useSheetDismissal } from './use-sheet-dismissal';

type Props = {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to the children, such as a virtualized list. */
  isFullHeight?: boolean;
  /** Set it when `onClose` may leave the sheet open, so that the sheet does not slide out. */
  asksBeforeClosing?: boolean;
  children: ReactNode;
};

export function Sheet({ isOpen, ...props }: Props & { isOpen: boolean }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, isFullHeight, asksBeforeClosing, children }: Props) {
  const { colors, getTint } = useTheme();
  const justify = useDisplay().sizeClass === 'wide' ? 'center' : 'flex-end';
  const { edges, scrollProps } = useScrollEdges();
  const entrance = useEntrance({ durationMs: 280, offset: 320 });
  const { offset, panHandlers, dismissSheet } = useSheetDismissal(onClose, asksBeforeClosing);
  const transform = [...entrance.transform, { translateY: offset }];
  const getEdgeStyle = (hasHiddenContent: boolean) => ({
    borderColor: hasHiddenContent ? colors.hairline : colors.card,
  });

  return (
    <Overlay label={title} justify={justify} onClose={dismissSheet}>
      <Animated.View style={[styles.container, isFullHeight && styles.fill, { transform }]}>
        <SheetSurface style={isFullHeight && styles.fill}>
          <View {...panHandlers}>
            <View style={[styles.handle, { backgroundColor: getTint('outline', 0.5) }]} />
            <Row
              justify="space-between"
              style={[styles.header, getEdgeStyle(edges.hasContentAbove)]}
            >
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={XIcon} label="Close" onPress={dismissSheet} />
            </Row>
          </View>
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <View style={[styles.footer, getEdgeStyle(edges.hasContentBelow)]}>{footer}</View>
          )}
        </SheetSurface>
      </Animated.View>
    </Overlay>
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
  header: {
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
  },
  title: { paddingTop: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md, borderTopWidth: 1 },
});

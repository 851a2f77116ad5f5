import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TWO_COLUMN_WIDTH, useDisplay } from './display';
import { Dock } from './dock';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';
import type { ScrollEdges } from './use-scroll-edges';

export type ScreenFrameProps = {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A non-modal sheet, which takes the place of `footer`. */
  dock?: ReactNode;
  /** Stays in view while the dock's content scrolls. */
  dockFooter?: ReactNode;
};

type Props = ScreenFrameProps & ScrollEdges & { children: ReactNode };

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;

/** Owns the safe-area insets and keyboard avoidance of Screen and ListScreen. */
export function ScreenFrame({
  header,
  footer,
  dock,
  dockFooter,
  hasContentAbove,
  hasContentBelow,
  children,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const hasTwoColumns = useDisplay().hasSideDock && Boolean(dock);

  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isAboveTabBar || dock ? 0 : insets.bottom,
      }}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && (
          <View
            style={[
              styles.header,
              { borderColor: hasContentAbove ? colors.hairline : colors.page },
            ]}
          >
            <View style={[CONTENT_COLUMN, hasTwoColumns && styles.twoColumns]}>{header}</View>
          </View>
        )}
        <View style={[styles.fill, hasTwoColumns && [styles.twoColumns, styles.row]]}>
          <View style={styles.fill}>{children}</View>
          {dock && <Dock footer={dockFooter}>{dock}</Dock>}
        </View>
        {footer && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[
              styles.footer,
              { borderColor: hasContentBelow ? colors.hairline : colors.page },
            ]}
            contentContainerStyle={[CONTENT_COLUMN, styles.footerContent]}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  // With large text, a footer that holds a notice could otherwise cover the whole screen.
  footer: { maxHeight: '55%', flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
  twoColumns: { width: TWO_COLUMN_WIDTH, maxWidth: TWO_COLUMN_WIDTH, alignSelf: 'center' },
  row: { flexDirection: 'row' },
});

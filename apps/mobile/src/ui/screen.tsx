import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACING, useTheme } from './theme';
import { useScrollEdges } from './use-scroll-edges';

type Props = ScreenFrameProps & {
  /** Full-width art behind the top of the content. It and the header scroll with the content. */
  background?: ReactNode;
  isScrollable?: boolean;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
};

export function Screen({
  header,
  background,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  scrollRef,
  children,
  ...frameProps
}: Props) {
  const { colors } = useTheme();
  const { edges, scrollProps } = useScrollEdges();

  if (!isScrollable) {
    return (
      <ScreenFrame header={header} {...frameProps}>
        <View style={[CONTENT_COLUMN, styles.fixedContent]}>{children}</View>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame header={background ? undefined : header} {...edges} {...frameProps}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContainer}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={colors.secondary}
            />
          )
        }
      >
        {background && (
          <>
            <View style={styles.background}>{background}</View>
            <View style={CONTENT_COLUMN}>{header}</View>
          </>
        )}
        <View style={[CONTENT_COLUMN, styles.scrollContent]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fixedContent: { flex: 1, gap: SPACING.lg },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  background: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDisplay } from './display';
import { SheetSurface } from './sheet-surface';
import { GUTTER, SIDE_DOCK_WIDTH, SPACING } from './theme';

/** A screen's non-modal sheet: below its content or, in a desktop window, beside it. */
export function Dock({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  return (
    <SheetSurface style={useDisplay().hasSideDock ? styles.sideDock : styles.bottomDock}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  bottomDock: { maxHeight: '50%', flexShrink: 0 },
  sideDock: {
    width: SIDE_DOCK_WIDTH - GUTTER,
    maxHeight: '95%',
    alignSelf: 'flex-start',
    marginRight: GUTTER,
  },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});

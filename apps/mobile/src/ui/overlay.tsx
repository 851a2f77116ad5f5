import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayOutlet } from './overlay-portal';
import { SCRIM_COLOR, SPACING } from './theme';

type Props = {
  isOpen: boolean;
  label: string;
  justify: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
};

/** Tells the enclosing overlay that another one covers it. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);

/** A modal layer that closes on a tap outside, Android's back button, Escape or VoiceOver's scrub. */
export function Overlay({ isOpen, label, justify, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetCoveredContext);

  useEffect(() => {
    if (!isOpen) return;
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [isOpen, setParentCovered]);

  if (!isOpen) return null;
  return (
    <SetCoveredContext value={setIsCovered}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        aria-label={label}
        // A phone hides a covered modal by itself, and there the upper one is its child.
        aria-hidden={Platform.OS === 'web' && isCovered}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // If this view were flattened, the backdrop would sort behind the scrim and get no taps.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.scrim, { justifyContent: justify, paddingTop: insets.top + SPACING.xl }]}
        >
          {children}
          {/* It comes last so that keyboard focus starts in the content. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        </KeyboardAvoidingView>
        <OverlayOutlet />
      </Modal>
    </SetCoveredContext>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  backdrop: { zIndex: -1 },
});

import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStack } from './overlay-stack';
import { SCRIM_COLOR, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

/**
 * On a phone, stacked overlays share one Modal: if two unmount in one update, iOS dismisses only
 * the upper one. In a browser, each needs its own for the keyboard focus.
 */
const SHARES_MODAL = Platform.OS !== 'web';

type ScrimProps = { justify: 'center' | 'flex-end'; onClose: () => void; children: ReactNode };

function Scrim({ justify, isCovered, onClose, children }: ScrimProps & { isCovered: boolean }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // If this view were flattened, the backdrop would sort behind the scrim and get no taps.
      collapsable={false}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { justifyContent: justify, paddingTop: insets.top + SPACING.xl },
      ]}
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
  );
}

/** A modal layer that closes on a tap outside, Android's back button, Escape or VoiceOver's scrub. */
export function Overlay({ label, ...scrimProps }: ScrimProps & { label: string }) {
  const { upperLayer, renderInParent } = useOverlayStack();
  const isInSharedModal = SHARES_MODAL && renderInParent !== undefined;
  const isCovered = upperLayer !== undefined;
  const closeTopmost = upperLayer?.closeTopmost ?? scrimProps.onClose;

  const content = (
    <>
      <Scrim {...scrimProps} isCovered={isCovered} />
      {upperLayer?.element}
    </>
  );
  const modal = (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      aria-hidden={isCovered && !SHARES_MODAL}
      onRequestClose={closeTopmost}
    >
      {content}
    </Modal>
  );

  // Only a new Modal gets a screen reader's attention and closes the keyboard by itself.
  useAnnouncement(isInSharedModal ? label : undefined);
  useLayoutEffect(() => {
    if (isInSharedModal) Keyboard.dismiss();
  }, [isInSharedModal]);

  useLayoutEffect(() => {
    renderInParent?.({ element: SHARES_MODAL ? content : modal, closeTopmost });
    return () => renderInParent?.(undefined);
  });

  return renderInParent ? null : modal;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM_COLOR },
  backdrop: { zIndex: -1 },
});

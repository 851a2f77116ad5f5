import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon, type IconComponent } from './icon';
import { CircleAlertIcon, CircleCheckIcon } from './icons';
import { Row } from './row';
import { Text } from './text';
import { GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from './theme';

const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(text: string, type: keyof typeof VISIBILITY_MS = 'success') {
  Toast.show({ type, text1: text, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast() {
  Toast.hide();
}

function ToastMessage({ icon, text }: { icon: IconComponent; text: string | undefined }) {
  const { colors } = useTheme();
  return (
    <Row role="status" style={[styles.toast, { backgroundColor: colors.ink }]}>
      <Icon icon={icon} color="page" size={20} />
      <Text variant="strong" color="page">
        {text}
      </Text>
    </Row>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still reach it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon={CircleCheckIcon} text={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon={CircleAlertIcon} text={text1} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
  },
});

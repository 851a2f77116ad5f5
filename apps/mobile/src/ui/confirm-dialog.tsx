import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Overlay } from './overlay';
import { Stack } from './stack';
import { Text } from './text';
import { RADII, SPACING, useTheme } from './theme';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: Props) {
  const { colors } = useTheme();

  if (!isOpen) return null;
  return (
    <Overlay label={title} justify="center" onClose={onCancel}>
      <View style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Text variant="heading">{title}</Text>
          <Text color="secondary">{message}</Text>
          <Stack gap="xs" style={styles.actions}>
            <Button
              label={confirmLabel}
              isDestructive={isDestructive}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" isDisabled={isBusy} onPress={onCancel} />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    alignSelf: 'center',
    marginBottom: SPACING.xxl,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  actions: { marginTop: SPACING.md },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { CircleAlertIcon, InfoIcon, WifiOffIcon } from './icons';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { RADII, SPACING, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

const KINDS = {
  info: { icon: InfoIcon, color: 'earth' },
  offline: { icon: WifiOffIcon, color: 'metal' },
  failed: { icon: CircleAlertIcon, color: 'fire' },
} as const;

type Props = {
  kind?: keyof typeof KINDS;
  title?: string;
  text?: string;
  onRetry?: () => void;
  /** For a refused permission. */
  openSettings?: () => Promise<void>;
  children?: ReactNode;
};

export function Notice({ kind = 'info', title, text, onRetry, openSettings, children }: Props) {
  const { getTint } = useTheme();
  const { icon, color } = KINDS[kind];
  const isAlert = kind !== 'info';
  useAnnouncement(isAlert ? (title ?? text) : undefined);

  return (
    <Stack gap="md" style={[styles.notice, { backgroundColor: getTint(color) }]}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon} color={color} />
        <Stack flex role={isAlert ? 'alert' : undefined}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {text ? <Text size={15}>{text}</Text> : null}
        </Stack>
      </Row>
      {onRetry && <Button label="Retry" variant="outline" onPress={onRetry} />}
      {openSettings && (
        <Button label="Open Settings" variant="outline" onPress={() => void openSettings()} />
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.cell },
});

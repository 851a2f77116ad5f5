import { formatLength } from '@fsf/lore/home/labels';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { MinusIcon, PlusIcon } from '../../../ui/icons';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADII, useTheme } from '../../../ui/theme';
import { useHomePlan } from '../home-plan';

type Props = { name: string; length: number; onStep: (direction: 1 | -1) => void };

export function LengthStepper({ name, length, onStep }: Props) {
  const { colors } = useTheme();
  const { plan } = useHomePlan();

  return (
    <Row flex gap="none" style={[styles.stepper, { backgroundColor: colors.page }]}>
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${name.toLowerCase()}`}
        onPress={() => onStep(-1)}
      />
      <Stack flex align="center" aria-live="polite">
        <Text variant="note" size={12}>
          {name}
        </Text>
        <Text variant="strong" size={14}>
          {formatLength(length, plan.unit)}
        </Text>
      </Stack>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${name.toLowerCase()}`}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADII.round },
});

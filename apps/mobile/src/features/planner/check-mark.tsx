import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { CheckIcon } from '../../ui/icons';
import { Stack } from '../../ui/stack';
import { RADII, useTheme } from '../../ui/theme';

/** The picture of a checkbox. The control around it carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const stateStyle = isChecked
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { borderColor: colors.outline };

  return (
    <Stack align="center" justify="center" style={[styles.mark, stateStyle]}>
      {isChecked && <Icon icon={CheckIcon} color="page" size={16} strokeWidth={2.4} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 1.5, borderRadius: RADII.round },
});

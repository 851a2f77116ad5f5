import type { Layout } from '@fsf/metaphysics/home';
import { StyleSheet } from 'react-native';

import { PlanThumbnail } from '../../ui/floor-plan/plan-thumbnail';
import { Icon } from '../../ui/icon';
import { PencilIcon } from '../../ui/icons';
import { Stack } from '../../ui/stack';
import { RADII, useTheme } from '../../ui/theme';

/** A thumbnail of `layout`, or a blank sheet if nothing is drawn yet. */
export function LayoutPicture({ layout, size }: { layout: Layout | undefined; size: number }) {
  const { colors } = useTheme();

  if (layout?.rooms.length) return <PlanThumbnail plan={layout} size={size} />;
  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.blank, { width: size, height: size, borderColor: colors.outline }]}
    >
      <Icon icon={PencilIcon} color="secondary" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADII.cell },
});

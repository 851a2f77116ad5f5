import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useIconSize } from './font-scale';
import { useTheme, type ColorName } from './theme';

export type IconProps = { size: number; color: string; strokeWidth: number };
export type IconComponent = ComponentType<IconProps>;

type Props = { icon: IconComponent; color?: ColorName; size?: number; strokeWidth?: number };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'ink', size = 22, strokeWidth = 1.6 }: Props) {
  const { colors } = useTheme();
  const scaledSize = useIconSize(size);
  return (
    <View aria-hidden>
      <Glyph size={scaledSize} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

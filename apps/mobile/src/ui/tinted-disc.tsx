import { Stack, type StackProps } from './stack';
import { RADII, useTheme, type ColorName } from './theme';

type Props = Omit<StackProps, 'style'> & { color: ColorName; size: number };

export function TintedDisc({ color, size, ...stackProps }: Props) {
  const backgroundColor = useTheme().getTint(color);
  return (
    <Stack
      align="center"
      justify="center"
      {...stackProps}
      style={{ width: size, height: size, borderRadius: RADII.round, backgroundColor }}
    />
  );
}

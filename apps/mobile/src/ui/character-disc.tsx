import { Stack } from './stack';
import { Text } from './text';
import { RADII, useTheme, type ColorName } from './theme';

type Props = { character: string; color: ColorName; size?: number };

/** A Chinese character or a number on a tinted disc. It is decorative. */
export function CharacterDisc({ character, color, size = 48 }: Props) {
  const { getTint } = useTheme();

  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADII.round,
        backgroundColor: getTint(color),
      }}
    >
      <Text variant="characters" size={size / 2} color={color} allowFontScaling={false}>
        {character}
      </Text>
    </Stack>
  );
}

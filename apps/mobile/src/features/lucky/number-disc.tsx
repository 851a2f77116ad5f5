import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, useTheme, type ColorName } from '../../ui/theme';

type Props = { value: number; color: ColorName; size: number };

export function NumberDisc({ value, color, size }: Props) {
  const { getTint } = useTheme();

  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADII.round,
        backgroundColor: getTint(color),
      }}
    >
      {/* Newsreader's numerals sit high in their line box. */}
      <Text
        variant="numeral"
        size={size / 2}
        color={color}
        allowFontScaling={false}
        style={{ paddingTop: size / 7 }}
      >
        {value}
      </Text>
    </Stack>
  );
}

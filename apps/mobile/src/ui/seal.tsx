import { Stack } from './stack';
import { Text } from './text';
import { SEAL_COLORS } from './theme';

export function Seal({ character, size = 28 }: { character: string; size?: number }) {
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.22,
        backgroundColor: SEAL_COLORS.red,
      }}
    >
      <Text
        variant="characters"
        size={size * 0.62}
        allowFontScaling={false}
        style={{ color: SEAL_COLORS.paper }}
      >
        {character}
      </Text>
    </Stack>
  );
}

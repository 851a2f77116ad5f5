import { Text } from './text';
import type { ColorName } from './theme';
import { TintedDisc } from './tinted-disc';

type Props = { character: string; color: ColorName; size?: number };

/** A Chinese character or a number on a tinted disc. It is decorative. */
export function CharacterDisc({ character, color, size = 48 }: Props) {
  return (
    <TintedDisc aria-hidden color={color} size={size}>
      <Text variant="characters" size={size / 2} color={color} allowFontScaling={false}>
        {character}
      </Text>
    </TintedDisc>
  );
}

import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { TintedDisc } from '../../ui/tinted-disc';

type Props = { value: number; color: ColorName; size: number };

export function NumberDisc({ value, color, size }: Props) {
  return (
    <TintedDisc color={color} size={size}>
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
    </TintedDisc>
  );
}

import { Pill } from './pill';
import { Text } from './text';
import { useTheme } from './theme';

export function FactChip({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Pill backgroundColor={colors.track}>
      <Text variant="note">{label}</Text>
    </Pill>
  );
}

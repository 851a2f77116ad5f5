import { Pill } from './pill';
import { Text } from './text';

export function FactChip({ label }: { label: string }) {
  return (
    <Pill color="secondary">
      <Text variant="note">{label}</Text>
    </Pill>
  );
}

import { OracleCard } from './oracle-card';
import { Reading } from './reading';
import { Stack } from './stack';
import { Text } from './text';

type Props = { number: number; label: string; caption: string | undefined };

/** One card as it is shared. */
export function CardPicture({ number, label, caption }: Props) {
  return (
    <Stack gap="lg" align="center">
      <Text variant="label">{label}</Text>
      <OracleCard number={number} width={190} />
      <Reading align="center">{caption}</Reading>
    </Stack>
  );
}

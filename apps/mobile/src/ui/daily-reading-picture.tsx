import type { DailyReading } from '@fsf/contract/readings';
import { formatFullDay } from '@fsf/lore/dates';
import { LUCKY_ITEMS } from '@fsf/lore/lucky-items';

import { FactChip } from './fact-chip';
import { Landscape } from './landscape';
import { Reading } from './reading';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { RADII } from './theme';

const ITEMS_BY_ID: Partial<Record<string, { name: string }>> = LUCKY_ITEMS;
const WHITE_LANDSCAPE_NUMBER = 1;
const LANDSCAPE_NUMBERS_BY_COLOR: Partial<Record<string, number>> = {
  green: 53,
  red: 35,
  yellow: 2,
  blue: 47,
};

/** The hexagram whose landscape is painted in the reading's aura color. */
export function getAuraLandscapeNumber({ auraColor }: DailyReading): number {
  return LANDSCAPE_NUMBERS_BY_COLOR[auraColor] ?? WHITE_LANDSCAPE_NUMBER;
}

/** A daily reading as it is shared, and as History shows it. */
export function DailyReadingPicture({ reading }: { reading: DailyReading }) {
  const itemNames = reading.luckyItems.flatMap((id) => ITEMS_BY_ID[id]?.name ?? []);

  return (
    <Stack gap="md">
      <Landscape
        number={getAuraLandscapeNumber(reading)}
        cropTop={215}
        cropHeight={160}
        style={{ borderRadius: RADII.card }}
      />
      <Text variant="label">{formatFullDay(reading.date)}</Text>
      <Text variant="heading">{reading.headline}</Text>
      <Reading>{reading.forecast}</Reading>
      <Row wrap>
        <FactChip label={`Aura: ${reading.auraColor}`} />
        {itemNames.map((name) => (
          <FactChip key={name} label={name} />
        ))}
      </Row>
    </Stack>
  );
}

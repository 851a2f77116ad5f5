import { formatDayAndMonth } from '@fsf/lore/dates';
import { formatPillar } from '@fsf/lore/names';
import { explainMonthlyCenter } from '@fsf/lore/star-reasons';
import { getMonthlyStars, type CalendarDay, type Kua, type Sector } from '@fsf/metaphysics';
import { useState } from 'react';

import { NineGrid } from '../../ui/nine-grid';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';
import { StarCell } from './star-cell';
import { StarSheet } from './star-sheet';

export function MonthlyStars({ kua, today }: { kua: Kua; today: CalendarDay }) {
  const [openSector, setOpenSector] = useState<Sector>();
  const { pillar, from, to, stars } = getMonthlyStars(today);

  return (
    <Section title="This month" right={<Term term="monthlyStar" />}>
      <Stack>
        <Text variant="heading">{formatPillar(pillar)} month</Text>
        <Text variant="note">
          {formatDayAndMonth(from)} to {formatDayAndMonth(to)}
        </Text>
      </Stack>
      <Stack role="group" aria-label="Stars of the month">
        <NineGrid
          renderCell={(sector) => (
            <StarCell
              kua={kua}
              sector={sector}
              star={stars[sector]}
              onPress={() => setOpenSector(sector)}
            />
          )}
        />
      </Stack>
      {openSector && (
        <StarSheet
          kua={kua}
          sector={openSector}
          stars={stars}
          centerPoint={explainMonthlyCenter(stars.C)}
          onClose={() => setOpenSector(undefined)}
        />
      )}
    </Section>
  );
}

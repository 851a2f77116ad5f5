import { formatDayAndMonth } from '@fsf/lore/dates';
import { formatPillar } from '@fsf/lore/names';
import { explainMonthlyCenter } from '@fsf/lore/star-reasons';
import { getMonthlyStars, type CalendarDay, type Kua, type Sector } from '@fsf/metaphysics';
import { useState } from 'react';

import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';
import { StarGrid } from './star-grid';
import { StarSheet } from './star-sheet';

export function MonthlyStarsSection({ kua, today }: { kua: Kua; today: CalendarDay }) {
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
      <StarGrid
        label="Stars of the month"
        kua={kua}
        stars={stars}
        selectedSector={openSector}
        onSelect={setOpenSector}
      />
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

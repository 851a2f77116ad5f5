import { CONVENTION_LORE, describeChangedPositions } from '@fsf/lore/four-pillars/conventions';
import { listDifferingConventions, type BirthDetails } from '@fsf/metaphysics';

import { Reading } from '../../ui/reading';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { PillarTable } from './pillar-table';

export function ConventionCharts({ person }: { person: BirthDetails }) {
  const charts = listDifferingConventions(person);

  return (
    <>
      <Reading>
        {charts.length > 0
          ? 'Calculators follow different conventions. Only these change this chart.'
          : 'None of the usual conventions changes this chart. If another calculator differs, check the date, time and place that it was given.'}
      </Reading>
      {charts.map(({ convention, pillars, changedPositions }) => {
        const { title, text } = CONVENTION_LORE[convention];
        return (
          <Stack
            key={convention}
            role="group"
            aria-label={title}
            gap="sm"
            style={{ marginBottom: SPACING.md }}
          >
            <Text variant="strong">{title}</Text>
            <Text
              size={15}
              color="secondary"
            >{`${text} ${describeChangedPositions(changedPositions)}`}</Text>
            <PillarTable pillars={pillars} highlightedPositions={changedPositions} />
          </Stack>
        );
      })}
    </>
  );
}

import { formatDateCount, formatRelaxation } from '@fsf/lore/date-search';
import { listRelaxations, type DateQuery, type Relaxation } from '@fsf/metaphysics';
import { router } from 'expo-router';

import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Reading } from '../../ui/reading';
import { Stack } from '../../ui/stack';
import { useGoBack } from '../../ui/use-go-back';
import { toRouteParams } from './search-params';
import type { NamedConditions } from './use-date-conditions';

function getRelaxedValues(relaxation: Relaxation, { people }: NamedConditions) {
  switch (relaxation.rule) {
    case 'weekdays':
      return { weekdays: [] };
    case 'ghostMonth':
      return { avoidGhostMonth: false };
    case 'home':
      return { homeId: '' };
    case 'range':
      return { to: relaxation.to };
    case 'person':
      return {
        personIds: people
          .filter((_, index) => index !== relaxation.personIndex)
          .map(({ id }) => id),
      };
  }
}

export function Relaxations({ query }: { query: DateQuery & NamedConditions }) {
  const goBack = useGoBack('/find-date');
  const relaxations = listRelaxations(query);

  return (
    <Stack gap="lg">
      <Reading align="center">
        {relaxations.length > 0
          ? 'Some traditional rule excludes each of these days. Any one of these changes finds a date.'
          : 'Some traditional rule excludes each of these days. Try a longer range with only the main people.'}
      </Reading>
      {relaxations.length > 0 && (
        <Panel isFlush>
          {relaxations.map((relaxation, index) => (
            <ListRow
              key={index}
              title={formatRelaxation(relaxation, query.people)}
              subtitle={formatDateCount(relaxation.dateCount)}
              hasDivider={index > 0}
              onPress={() => router.setParams(toRouteParams(getRelaxedValues(relaxation, query)))}
            />
          ))}
        </Panel>
      )}
      <Button label="Change the search" variant="outline" onPress={goBack} />
    </Stack>
  );
}

import { daySchema } from '@fsf/contract/text';
import { formatPillarCharacters } from '@fsf/lore/names';
import type { DayFacts } from '@fsf/metaphysics';
import { useEffect, useState } from 'react';

import { useClient } from '../../data/client-context';
import { Horizon } from '../../ui/horizon';

const LAST_ANIMATED_DATE_KEY = 'horizonAnimatedOn';

/** The disc rises on the first visit of each day. */
export function DayHorizon({ day }: { day: DayFacts }) {
  const { cache } = useClient();
  const [isRising] = useState(() => cache.getValue(LAST_ANIMATED_DATE_KEY, daySchema) !== day.date);
  useEffect(() => void cache.setValue(LAST_ANIMATED_DATE_KEY, day.date), [cache, day.date]);

  return (
    <Horizon
      placement="side"
      isRising={isRising}
      discElement={day.dayElement}
      hillElement={day.aura.element}
      characters={formatPillarCharacters(day.almanac.pillar)}
    />
  );
}

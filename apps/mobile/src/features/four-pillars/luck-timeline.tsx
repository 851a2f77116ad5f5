import { describeLuckCycle } from '@fsf/lore/four-pillars/influence';
import {
  getItemAt,
  getLuckCycle,
  getPillarInfluence,
  type CalendarDay,
  type FourPillars,
  type Gender,
} from '@fsf/metaphysics';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { ScrollRow } from '../../ui/scroll-row';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/theme';
import { InfluencePanel } from './influence-panel';
import { LuckDecade } from './luck-decade';

type Props = { pillars: FourPillars; gender: Gender; today: CalendarDay };

export function LuckTimeline({ pillars, gender, today }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const cycle = getLuckCycle(pillars, gender);
  const currentIndex = cycle.pillars.findIndex(({ from, to }) => from <= today && today <= to);
  const selectedIndex = chosenIndex ?? Math.max(currentIndex, 0);
  const selected = getItemAt(cycle.pillars, selectedIndex);

  function scrollToSelection(contentWidth: number) {
    const x = (Math.max(selectedIndex - 1, 0) * (contentWidth - 2 * GUTTER)) / cycle.pillars.length;
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <>
      <ScrollRow
        ref={scrollRef}
        role="radiogroup"
        aria-label="Luck pillars"
        onContentSizeChange={scrollToSelection}
        contentContainerStyle={{ gap: 0 }}
      >
        {cycle.pillars.map((luckPillar, index) => (
          <LuckDecade
            key={index}
            luckPillar={luckPillar}
            rating={getPillarInfluence(pillars, luckPillar.pillar).rating}
            isCurrent={index === currentIndex}
            isSelected={index === selectedIndex}
            onPress={() => setChosenIndex(index)}
          />
        ))}
      </ScrollRow>
      <InfluencePanel
        birth={pillars}
        pillar={selected.pillar}
        subject="this decade"
        range={selected}
      />
      <Text variant="note">{describeLuckCycle(cycle)}</Text>
    </>
  );
}

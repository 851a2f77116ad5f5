import { DAY_MASTER_LORE } from '@fsf/lore/four-pillars/day-master';
import { formatStem, STEM_CHARACTERS } from '@fsf/lore/names';
import {
  createRange,
  getBirthPillars,
  getChineseYear,
  getChineseYearRange,
  getStemElement,
  getYearPillar,
  parseDay,
} from '@fsf/metaphysics';
import { useState } from 'react';

import type { BirthPerson } from '../../data/birth-people';
import { useToday } from '../../data/today';
import { CharacterDisc } from '../../ui/character-disc';
import { Reading } from '../../ui/reading';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BirthNotices } from './birth-notices';
import { CalculationSection } from './calculation-section';
import { ElementSection } from './element-section';
import { InfluencePanel } from './influence-panel';
import { LuckTimeline } from './luck-timeline';
import { PillarTable } from './pillar-table';
import { StrengthSection } from './strength-section';
import { TenGodList } from './ten-god-list';

const VIEWS = [
  { value: 'plain', label: 'Plain words' },
  { value: 'classical', label: 'Classical table' },
] as const;

export function BirthChart({ person }: { person: BirthPerson }) {
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('plain');
  const pillars = getBirthPillars(person);
  const dayMaster = pillars.day.stem;
  const { image, portrait } = DAY_MASTER_LORE[dayMaster];
  // From 1 January to 3 February, "this year" can mean either.
  const years = createRange(getChineseYear(today), parseDay(today).year);

  return (
    <>
      <Stack align="center">
        <CharacterDisc
          character={STEM_CHARACTERS[dayMaster]}
          color={getStemElement(dayMaster)}
          size={72}
        />
        <Text variant="title" align="center" style={{ marginTop: SPACING.lg }}>
          {image}
        </Text>
        <Term term="dayMaster">{`${formatStem(dayMaster)} day master`}</Term>
      </Stack>
      <Reading align="center">{portrait}</Reading>
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      <PillarTable pillars={pillars} isClassical={view === 'classical'} />
      {view === 'classical' && <TenGodList pillars={pillars} />}
      <BirthNotices person={person} pillars={pillars} />
      <StrengthSection person={person} pillars={pillars} />
      <ElementSection pillars={pillars} />
      <Section title={years.length > 1 ? 'This year and next' : 'This year'}>
        {years.map((year) => (
          <InfluencePanel
            key={year}
            birth={pillars}
            pillar={getYearPillar(year)}
            subject={String(year)}
            range={getChineseYearRange(year)}
          />
        ))}
      </Section>
      <Section title="Ten years at a time" right={<Term term="luckPillars" />}>
        {person.gender ? (
          <LuckTimeline pillars={pillars} gender={person.gender} today={today} />
        ) : (
          <Text color="secondary">
            The order of the luck pillars depends on gender. Add it to the birth details below to
            see them.
          </Text>
        )}
      </Section>
      <CalculationSection person={person} />
    </>
  );
}

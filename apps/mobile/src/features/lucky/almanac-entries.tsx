import { formatAvoids, formatSuits, OFFICER_LORE } from '@fsf/lore/almanac';
import { formatLunarDate } from '@fsf/lore/dates';
import { explainGoodHours, formatGoodHours } from '@fsf/lore/day-reasons';
import type { GlossaryTerm } from '@fsf/lore/glossary';
import { formatPillar, formatPillarCharacters } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import type { DayFacts } from '@fsf/metaphysics';
import type { ReactNode } from 'react';

import { Divider } from '../../ui/divider';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { WhyLink } from '../../ui/why-link';

export function AlmanacEntries({ facts: { almanac, goodHours } }: { facts: DayFacts }) {
  const officer = OFFICER_LORE[almanac.officer];
  const solarTerm = SOLAR_TERM_LORE[almanac.term];

  return (
    <>
      <ListEntry
        label="Good hours"
        text={formatGoodHours(goodHours)}
        link={<WhyLink explanation={explainGoodHours(goodHours)} />}
      />
      <ListEntry label="Good for" text={formatSuits(almanac)} link={<Term term="almanac" />} />
      <ListEntry label="Avoid" text={formatAvoids(almanac)} />
      <Divider />
      <TermEntry
        term="pillar"
        characters={formatPillarCharacters(almanac.pillar)}
        text={formatPillar(almanac.pillar)}
      />
      <TermEntry term="dayOfficer" characters={officer.character} text={officer.name} />
      <TermEntry
        term="solarTerm"
        characters={solarTerm.characters}
        text={almanac.isTermStart ? `${solarTerm.name}, first day` : solarTerm.name}
      />
      <TermEntry term="lunarDate" text={formatLunarDate(almanac.lunar)} />
    </>
  );
}

function ListEntry({ label, text, link }: { label: string; text: string; link?: ReactNode }) {
  return (
    <>
      <Divider />
      <Stack style={{ paddingVertical: SPACING.md }}>
        <Row justify="space-between" style={{ zIndex: 1 }}>
          <Text variant="strong">{label}</Text>
          {link}
        </Row>
        <Text>{text}</Text>
      </Stack>
    </>
  );
}

type TermEntryProps = { term: GlossaryTerm; characters?: string; text: string };

function TermEntry({ term, characters, text }: TermEntryProps) {
  return (
    <Row style={{ minHeight: MIN_TARGET_SIZE }}>
      <Term term={term} />
      <Row flex wrap justify="flex-end" style={{ rowGap: 0 }}>
        {characters ? (
          <Text variant="characters" size={16} color="secondary" aria-hidden>
            {characters}
          </Text>
        ) : null}
        <Text>{text}</Text>
      </Row>
    </Row>
  );
}

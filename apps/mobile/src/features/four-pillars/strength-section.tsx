import { explainStrength, getElementRole, STRENGTH_LORE } from '@fsf/lore/four-pillars/day-master';
import { describeHourComparison } from '@fsf/lore/four-pillars/unknown-hour';
import { ELEMENT_CHARACTERS, ELEMENT_NAMES } from '@fsf/lore/names';
import {
  analyzeDayMaster,
  compareBirthHours,
  type BirthDetails,
  type FourPillars,
} from '@fsf/metaphysics';

import { CharacterDisc } from '../../ui/character-disc';
import { ExplanationPoints } from '../../ui/explanation-points';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Reading } from '../../ui/reading';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';

export function StrengthSection({
  person,
  pillars,
}: {
  person: BirthDetails;
  pillars: FourPillars;
}) {
  const dayMaster = analyzeDayMaster(pillars);
  const { headline, reading } = STRENGTH_LORE[dayMaster.strength];

  return (
    <>
      <Section title="Strength">
        <Stack gap="xs">
          <Text variant="heading">{headline}</Text>
          <Reading why={explainStrength(dayMaster, pillars.month.branch)}>{reading}</Reading>
        </Stack>
      </Section>
      <Section title="What helps" right={<Term term="helpfulElements" />}>
        <Panel isFlush>
          {dayMaster.helpfulElements.map((element, index) => (
            <ListRow
              key={element}
              title={ELEMENT_NAMES[element]}
              subtitle={getElementRole(dayMaster, element)}
              hasDivider={index > 0}
              leading={
                <CharacterDisc character={ELEMENT_CHARACTERS[element]} color={element} size={40} />
              }
            />
          ))}
        </Panel>
        {!pillars.hour && (
          <Text variant="note">
            This is judged from three pillars. The hour may change it, as below.
          </Text>
        )}
      </Section>
      {!pillars.hour && (
        <Section title="Without the hour" right={<Term term="doubleHour" />}>
          <ExplanationPoints points={describeHourComparison(compareBirthHours(person), pillars)} />
        </Section>
      )}
    </>
  );
}

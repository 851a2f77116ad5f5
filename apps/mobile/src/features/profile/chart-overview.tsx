import { ANIMAL_LORE } from '@fsf/lore/animals';
import { getBirthYearNotes } from '@fsf/lore/birth-year-notes';
import {
  describeAllies,
  describeUsualAura,
  explainYearElement,
  explainZodiac,
} from '@fsf/lore/chart-reasons';
import { formatDay } from '@fsf/lore/dates';
import type { Explanation } from '@fsf/lore/explanation';
import { explainKua } from '@fsf/lore/kua-reasons';
import {
  addArticle,
  ANIMAL_CHARACTERS,
  ANIMAL_NAMES,
  BRANCH_CHARACTERS,
  ELEMENT_CHARACTERS,
  formatSector,
  formatStem,
  formatYearSign,
  KUA_GROUP_NAMES,
} from '@fsf/lore/names';
import {
  deriveChart,
  getBestDirection,
  getBranchElement,
  getChineseYear,
  getRelatedElement,
  getYearPillar,
} from '@fsf/metaphysics';
import { useState, type ComponentProps, type ReactNode } from 'react';

import type { ProfileDetails } from '../../data/profile';
import { CharacterDisc } from '../../ui/character-disc';
import { Horizon, HORIZON_HEIGHTS } from '../../ui/horizon';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CONTROL_HEIGHT } from '../../ui/theme';
import { WhySheet } from '../../ui/why-sheet';

function ChartRow({
  explanation,
  ...rowProps
}: ComponentProps<typeof ListRow> & { explanation: Explanation }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <WhySheet explanation={explanation} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

type Props = { details: ProfileDetails; footer: ReactNode; onBack?: () => void };

export function ChartOverview({ details, footer, onBack }: Props) {
  const { birthDate, gender } = details;
  const chart = deriveChart(details);
  const { zodiac, yearElement, kua } = chart;
  const chineseYear = getChineseYear(birthDate);

  return (
    <Screen
      header={<NavBar title="Your chart" onBack={onBack} />}
      footer={footer}
      background={
        <Horizon
          isRising
          placement="center"
          discElement={yearElement}
          hillElement={getRelatedElement(yearElement, 'generatedBy')}
          characters={ANIMAL_CHARACTERS[zodiac]}
        />
      }
    >
      <Stack gap="xs" align="center" style={{ marginTop: HORIZON_HEIGHTS.center - CONTROL_HEIGHT }}>
        <Text variant="label">{`Born ${formatDay(birthDate)}`}</Text>
        <Text variant="title" align="center">{`You are ${addArticle(formatYearSign(chart))}`}</Text>
        <Text variant="reading" color="secondary" align="center">
          {ANIMAL_LORE[zodiac].epithet}
        </Text>
      </Stack>
      {getBirthYearNotes(birthDate).map(({ title, text }) => (
        <Notice key={title} title={title} text={text} />
      ))}
      <Panel isFlush>
        <ChartRow
          leading={
            <CharacterDisc character={BRANCH_CHARACTERS[zodiac]} color={getBranchElement(zodiac)} />
          }
          title={ANIMAL_NAMES[zodiac]}
          subtitle={describeAllies(zodiac)}
          explanation={explainZodiac(birthDate)}
        />
        <ChartRow
          hasDivider
          leading={
            <CharacterDisc character={ELEMENT_CHARACTERS[yearElement]} color={yearElement} />
          }
          title={formatStem(getYearPillar(chineseYear).stem)}
          subtitle={describeUsualAura(yearElement)}
          explanation={explainYearElement(birthDate)}
        />
        <ChartRow
          hasDivider
          leading={<CharacterDisc character={String(kua)} color="water" />}
          title={`Kua ${kua}, ${KUA_GROUP_NAMES[chart.kuaGroup]}`}
          subtitle={`Your best direction is ${formatSector(getBestDirection(kua))}`}
          explanation={explainKua(chineseYear, gender)}
        />
      </Panel>
    </Screen>
  );
}

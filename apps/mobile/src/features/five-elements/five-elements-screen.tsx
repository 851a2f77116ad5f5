import { getBirthYearNotes } from '@fsf/lore/birth-year-notes';
import { formatElementBalance } from '@fsf/lore/element-reasons';

import { useSeeker } from '../../data/seeker';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { ElementBars } from './element-bars';
import { ElementSources } from './element-sources';
import { StrengtheningAdvice } from './strengthening-advice';

export function FiveElementsScreen() {
  const { profile, chart } = useSeeker();

  return (
    <Screen
      header={
        <NavBar
          title="Five Elements"
          fallbackHref="/tools"
          right={<TermButton term="fiveElements" />}
        />
      }
    >
      <Stack>
        <Text variant="title" align="center">
          {formatElementBalance(chart.elementScores)}
        </Text>
        <Text variant="note" align="center">
          From your birth year and season
        </Text>
      </Stack>
      <ElementBars scores={chart.elementScores} />
      <StrengtheningAdvice scores={chart.elementScores} />
      <ElementSources birthDate={profile.birthDate} />
      {getBirthYearNotes(profile.birthDate).map(({ title, text }) => (
        <Notice key={title} title={title} text={text} />
      ))}
    </Screen>
  );
}

import { ELEMENT_NAMES } from '@fsf/lore/names';
import { analyzeDayMaster, ELEMENTS, type Pillars } from '@fsf/metaphysics';

import { Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function ElementSection({ pillars }: { pillars: Pillars }) {
  const { elementPercents } = analyzeDayMaster(pillars);

  return (
    <Section title="Around the day master" right={<Term term="fiveElements" />}>
      <Panel style={{ gap: SPACING.md }}>
        {ELEMENTS.map((element) => (
          <Stack key={element} gap="xs">
            <Row justify="space-between">
              <Text variant="strong">{ELEMENT_NAMES[element]}</Text>
              <Text>{`${elementPercents[element]}%`}</Text>
            </Row>
            <ProgressBar
              label={ELEMENT_NAMES[element]}
              progress={elementPercents[element] / 100}
              color={element}
            />
          </Stack>
        ))}
      </Panel>
      <Text variant="note">
        The Five Elements tool counts only the year and season of birth, and advises on what is
        missing. This chart counts every pillar and asks what the day master needs, so its shares
        and advice can differ. Use that tool for your home, and this one for yourself.
      </Text>
    </Section>
  );
}

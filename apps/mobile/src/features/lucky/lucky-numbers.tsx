import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { explainLuckyNumbers } from '@fsf/lore/lucky-numbers';
import { ELEMENT_NAMES } from '@fsf/lore/names';
import { getLuckyNumbers, STAR_ELEMENTS, type CalendarDay } from '@fsf/metaphysics';

import { useSeeker } from '../../data/seeker';
import { Panel } from '../../ui/panel';
import { Reading } from '../../ui/reading';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { NumberDisc } from './number-disc';

export function LuckyNumbers({ today }: { today: CalendarDay }) {
  const { birthDate } = useSeeker().profile;

  return (
    <>
      <Stack align="center" style={{ marginTop: SPACING.md }}>
        <Text variant="title">Today’s numbers</Text>
        <Text variant="note">{formatWeekdayAndDay(today)}</Text>
      </Stack>
      <Panel style={{ gap: SPACING.lg }}>
        <Row wrap justify="space-evenly" role="list" aria-label="Lucky numbers">
          {getLuckyNumbers(birthDate, today).map((value) => (
            <Stack key={value} gap="xs" align="center" role="listitem">
              <NumberDisc value={value} color={STAR_ELEMENTS[value]} size={76} />
              <Text variant="note">{ELEMENT_NAMES[STAR_ELEMENTS[value]]}</Text>
            </Stack>
          ))}
        </Row>
        <Reading align="center" why={explainLuckyNumbers(birthDate, today)}>
          Let them settle a small choice: a seat, a page, how many stems in the vase.
        </Reading>
      </Panel>
    </>
  );
}

import { formatDayRange } from '@fsf/lore/dates';
import {
  explainInfluence,
  INFLUENCE_RATING_NAMES,
  summarizeInfluence,
} from '@fsf/lore/four-pillars/influence';
import { formatPillar } from '@fsf/lore/names';
import { getPillarInfluence, type CalendarDay, type Pillar, type Pillars } from '@fsf/metaphysics';

import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Reading } from '../../ui/reading';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type Props = {
  birth: Pillars;
  pillar: Pillar;
  /** Names the period in the "Why?" sheet. */
  subject: string;
  range: { from: CalendarDay; to: CalendarDay };
};

export function InfluencePanel({ birth, pillar, subject, range }: Props) {
  const influence = getPillarInfluence(birth, pillar);

  return (
    <Panel style={{ gap: SPACING.md }}>
      <Row wrap justify="space-between">
        <Stack>
          <Text variant="row">{formatPillar(pillar)}</Text>
          <Text variant="note">{formatDayRange(range)}</Text>
        </Stack>
        <RatingChip rating={influence.rating} label={INFLUENCE_RATING_NAMES[influence.rating]} />
      </Row>
      <Reading why={explainInfluence(influence, subject)}>{summarizeInfluence(influence)}</Reading>
    </Panel>
  );
}

import { DAY_RATING_NAMES } from '@fsf/lore/day-reasons';
import { RATINGS } from '@fsf/metaphysics';
import type { ReactNode } from 'react';

import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { Icon } from '../../ui/icon';
import { BookmarkIcon, FlagIcon } from '../../ui/icons';
import { RatingMark } from '../../ui/rating-mark';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function CalendarLegend() {
  return (
    <Row wrap gap="md" justify="center" style={{ rowGap: 0 }}>
      {RATINGS.map((rating) => (
        <LegendItem key={rating} label={DAY_RATING_NAMES[rating]}>
          <RatingMark rating={rating} size={9} color={DAY_RATING_COLORS[rating]} />
        </LegendItem>
      ))}
      <LegendItem label="Holiday">
        <Icon icon={FlagIcon} size={12} color="water" />
      </LegendItem>
      <LegendItem label="Kept">
        <Icon icon={BookmarkIcon} size={12} />
      </LegendItem>
    </Row>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      {children}
      <Text variant="note">{label}</Text>
    </Row>
  );
}

import { MANSION_LORE } from '@fsf/lore/directions';
import { formatSector } from '@fsf/lore/names';
import { getDirectionAtBearing, rateDirection, type Kua } from '@fsf/metaphysics';

import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

export function FacingPanel({ kua, heading }: { kua: Kua; heading: number }) {
  const { direction, mansion, rating } = rateDirection(kua, getDirectionAtBearing(heading));
  const { keyword, advice } = MANSION_LORE[mansion];
  const title = `You are facing ${formatSector(direction)}`;
  useAnnouncement(title);

  return (
    <Panel>
      <Row justify="space-between" wrap>
        <Text variant="row">{title}</Text>
        <RatingChip rating={rating} label={keyword} />
      </Row>
      <Text color="secondary">{advice}</Text>
    </Panel>
  );
}

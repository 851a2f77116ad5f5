import {
  describeSectorStar,
  explainAnnualCenter,
  explainSectorStar,
  formatSectorStar,
} from '@fsf/lore/star-reasons';
import { getAnnualStars, type Kua, type SectorStar } from '@fsf/metaphysics';

import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WhyLink } from '../../ui/why-link';

type Props = { kua: Kua; year: number; luckiest: SectorStar };

export function LuckiestSectorPanel({ kua, year, luckiest }: Props) {
  const explanation = explainSectorStar(
    kua,
    luckiest.sector,
    getAnnualStars(year),
    explainAnnualCenter(year),
  );

  return (
    <Panel>
      <Row justify="space-between">
        <Text variant="label" color="wood">
          Your luckiest sector
        </Text>
        <WhyLink explanation={explanation} />
      </Row>
      <Text variant="heading">{formatSectorStar(luckiest)}</Text>
      <Text variant="reading">{describeSectorStar(kua, luckiest.sector, luckiest.star)}</Text>
    </Panel>
  );
}

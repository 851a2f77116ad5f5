import {
  explainCompatibility,
  formatAnimalPair,
  formatElementRelation,
  formatPoints,
  ratePoints,
  ZODIAC_RELATION_NAMES,
} from '@fsf/lore/compatibility';
import type { Compatibility } from '@fsf/metaphysics';

import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Text } from '../../ui/text';
import { WhyLink } from '../../ui/why-link';

function PointsChip({ points }: { points: number }) {
  return <RatingChip rating={ratePoints(points)} label={formatPoints(points)} />;
}

export function ScoreBreakdown({ compatibility }: { compatibility: Compatibility }) {
  const { score, basePoints, zodiac, element } = compatibility;
  return (
    <Panel isFlush>
      <ListRow title="Every pair starts at" trailing={<Text variant="strong">{basePoints}</Text>} />
      <ListRow
        hasDivider
        title={ZODIAC_RELATION_NAMES[zodiac.relation]}
        subtitle={formatAnimalPair(zodiac)}
        trailing={<PointsChip points={zodiac.points} />}
      />
      <ListRow
        hasDivider
        title={formatElementRelation(element)}
        subtitle="Your year elements"
        trailing={<PointsChip points={element.points} />}
      />
      <ListRow
        hasDivider
        title={`Together, ${score}`}
        trailing={<WhyLink explanation={explainCompatibility(compatibility)} />}
      />
    </Panel>
  );
}

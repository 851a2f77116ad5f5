import type { ExplanationPoint } from '@fsf/lore/explanation';
import { explainSectorStar, formatSectorStar } from '@fsf/lore/star-reasons';
import { STAR_LORE, STAR_RATING_NAMES } from '@fsf/lore/stars';
import { rateStar, type Kua, type Sector, type StarChart } from '@fsf/metaphysics';

import { RatingChip } from '../../ui/rating-chip';
import { Reading } from '../../ui/reading';
import { RemedyList } from '../../ui/remedy-list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

type Props = {
  kua: Kua;
  sector: Sector;
  stars: StarChart;
  centerPoint: ExplanationPoint;
  onClose: () => void;
};

export function StarSheet({ kua, sector, stars, centerPoint, onClose }: Props) {
  const star = stars[sector];
  const rating = rateStar(star);
  const { name, theme, meaning, cure, enhancer } = STAR_LORE[star];

  return (
    <Sheet isOpen title={formatSectorStar({ sector, star })} onClose={onClose}>
      <Row wrap>
        <RatingChip rating={rating} label={STAR_RATING_NAMES[rating]} />
        <Text variant="note">
          {name}, the star of {theme}
        </Text>
      </Row>
      <Reading why={explainSectorStar(kua, sector, stars, centerPoint)}>{meaning}</Reading>
      <RemedyList kind="cure" items={[cure]} />
      <RemedyList kind="enhancer" items={[enhancer]} />
    </Sheet>
  );
}

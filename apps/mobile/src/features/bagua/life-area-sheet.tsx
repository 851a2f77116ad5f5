import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { getBaguaAdvice } from '@fsf/lore/bagua-advice';
import { ELEMENT_NAMES, SECTOR_NAMES } from '@fsf/lore/names';
import {
  SECTOR_ELEMENTS,
  SECTOR_LIFE_AREAS,
  getAnnualStars,
  rateStar,
  type Sector,
} from '@fsf/metaphysics';

import { useSeeker } from '../../data/seeker';
import { FactChip } from '../../ui/fact-chip';
import { RatingChip } from '../../ui/rating-chip';
import { Reading } from '../../ui/reading';
import { RemedyList } from '../../ui/remedy-list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

type Props = { sector: Sector; chineseYear: number; onClose: () => void };

export function LifeAreaSheet({ sector, chineseYear, onClose }: Props) {
  const { chart } = useSeeker();
  const { name, meaning } = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];
  const { cures, enhancers, explanation } = getBaguaAdvice(chart, sector, chineseYear);
  const star = getAnnualStars(chineseYear)[sector];

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <Row wrap>
        <FactChip label={SECTOR_NAMES[sector]} />
        <FactChip label={ELEMENT_NAMES[SECTOR_ELEMENTS[sector]]} />
        <RatingChip rating={rateStar(star)} label={`Star ${star} in ${chineseYear}`} />
      </Row>
      <Reading why={explanation}>{meaning}</Reading>
      <RemedyList kind="cure" items={cures} />
      <RemedyList kind="enhancer" items={enhancers} />
    </Sheet>
  );
}

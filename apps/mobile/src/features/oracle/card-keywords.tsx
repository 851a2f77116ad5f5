import { getHexagram } from '@fsf/lore/hexagrams';

import { FactChip } from '../../ui/fact-chip';
import { Row } from '../../ui/row';

export function CardKeywords({ number }: { number: number }) {
  return (
    <Row wrap>
      {getHexagram(number).keywords.map((keyword) => (
        <FactChip key={keyword} label={keyword} />
      ))}
    </Row>
  );
}

import { getHexagram } from '@fsf/lore/hexagrams';

import { Row } from './row';
import { Text } from './text';

export function CardHeading({ number }: { number: number }) {
  const { name, chinese, pinyin } = getHexagram(number);
  return (
    <Row wrap gap="xs" justify="space-between" align="baseline">
      <Text variant="heading">{`${number} · ${name}`}</Text>
      <Text variant="note">
        <Text variant="characters" size={14} color="secondary">
          {chinese}
        </Text>
        {` ${pinyin}`}
      </Text>
    </Row>
  );
}

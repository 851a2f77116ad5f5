import { SECTOR_NAMES } from '@fsf/lore/names';
import type { Direction } from '@fsf/metaphysics';

import { Icon } from '../../ui/icon';
import { ArrowUpIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** Names the compass direction of a plan's top edge. */
export function TopDirection({ direction }: { direction: Direction }) {
  return (
    <Row gap="xs" justify="center">
      <Icon icon={ArrowUpIcon} color="fire" size={13} strokeWidth={2.4} />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {SECTOR_NAMES[direction]}
      </Text>
    </Row>
  );
}

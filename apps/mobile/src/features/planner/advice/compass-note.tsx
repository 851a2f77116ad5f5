import { COMPASS_SENSITIVE_TEXT, COMPASS_STABLE_TEXT } from '@fsf/lore/home/placement';

import { Icon } from '../../../ui/icon';
import { CompassIcon } from '../../../ui/icons';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';

export function CompassNote({ isSensitive }: { isSensitive: boolean }) {
  const color = isSensitive ? 'earth' : 'secondary';

  return (
    <Row>
      <Icon icon={CompassIcon} color={color} size={16} />
      <Text variant="note" color={color}>
        {isSensitive ? COMPASS_SENSITIVE_TEXT : COMPASS_STABLE_TEXT}
      </Text>
    </Row>
  );
}

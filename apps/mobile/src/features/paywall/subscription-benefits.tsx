import { DAILY_CEILINGS } from '@fsf/contract/limits';
import { SPREADS } from '@fsf/lore/spreads';

import { Icon } from '../../ui/icon';
import { EyeOffIcon, HandIcon, LayersIcon, MessageCircleIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

const BENEFITS = [
  { icon: LayersIcon, text: `All ${SPREADS.length} spreads` },
  { icon: HandIcon, text: 'Palm and room readings' },
  { icon: MessageCircleIcon, text: `Up to ${DAILY_CEILINGS.chat} messages a day to the master` },
  { icon: EyeOffIcon, text: 'No ads' },
];

export function SubscriptionBenefits() {
  return (
    <Stack gap="sm">
      <Text variant="label">The subscription includes</Text>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon icon={icon} color="wood" size={20} />
          <Text>{text}</Text>
        </Row>
      ))}
      <Text variant="note">{`Daily limits: ${DAILY_CEILINGS.spread} spreads, ${DAILY_CEILINGS.palm} palms and ${DAILY_CEILINGS.room} rooms.`}</Text>
    </Stack>
  );
}

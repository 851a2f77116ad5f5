import { getHexagram } from '@fsf/lore/hexagrams';
import { useRouter } from 'expo-router';

import { useDailyCard } from '../../data/daily-card';
import { Icon } from '../../ui/icon';
import { ChevronRightIcon } from '../../ui/icons';
import { OracleCard, OracleCardBack } from '../../ui/oracle-card';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const CARD_WIDTH = 48;

export function CardTile() {
  const { cardNumber, reading } = useDailyCard();
  const router = useRouter();
  const { name, keywords } = getHexagram(cardNumber);

  return (
    <Panel onPress={() => router.push('/card')} style={{ paddingVertical: SPACING.md }}>
      <Row gap="lg">
        {reading ? (
          <OracleCard number={cardNumber} width={CARD_WIDTH} />
        ) : (
          <OracleCardBack width={CARD_WIDTH} />
        )}
        <Stack flex>
          <Text variant="label">{reading ? 'Today’s card' : 'Free today'}</Text>
          <Text variant="row" style={{ marginTop: SPACING.xs }}>
            {reading ? name : 'Your card is waiting'}
          </Text>
          <Text variant="note">
            {reading ? keywords.join(' · ') : 'Hold a question, then turn it.'}
          </Text>
        </Stack>
        <Icon icon={ChevronRightIcon} color="outline" size={18} />
      </Row>
    </Panel>
  );
}

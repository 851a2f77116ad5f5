import type { Spread } from '@fsf/lore/spreads';
import { useWindowDimensions } from 'react-native';

import { CardFan } from '../../ui/card-fan';
import { OracleCard } from '../../ui/oracle-card';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** On a shorter screen the cards would push the prices out of view. */
const MIN_HEIGHT_FOR_CARDS = 700;

function getTitle(spread: Spread | undefined, isUnlocked: boolean): string {
  if (spread) return isUnlocked ? `${spread.title} is yours` : spread.title;
  return isUnlocked ? 'Everything is yours' : 'Open everything';
}

export function PaywallHeading({
  spread,
  isUnlocked,
}: {
  spread: Spread | undefined;
  isUnlocked: boolean;
}) {
  const { height } = useWindowDimensions();
  return (
    <Stack gap="xl">
      {height >= MIN_HEIGHT_FOR_CARDS && (
        <CardFan
          left={<OracleCard number={11} width={96} />}
          right={<OracleCard number={42} width={96} />}
          offset={92}
        >
          <OracleCard number={spread?.coverCardNumber ?? 31} width={112} />
        </CardFan>
      )}
      <Text variant="title" align="center">
        {getTitle(spread, isUnlocked)}
      </Text>
    </Stack>
  );
}

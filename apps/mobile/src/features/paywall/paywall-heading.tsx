import { FREE_ALLOWANCES } from '@fsf/contract/limits';
import type { Spread } from '@fsf/lore/spreads';
import { useWindowDimensions } from 'react-native';

import { CardFan } from '../../ui/card-fan';
import { OracleCard } from '../../ui/oracle-card';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-large-text';

/** On a shorter screen the cards would push the prices out of view. */
const MIN_HEIGHT_FOR_CARDS = 700;

const ALLOWANCE_NOTES = new Map([
  [
    'chat',
    `You have sent today’s ${FREE_ALLOWANCES.chat} free messages. Subscribe to carry on, or wait until midnight.`,
  ],
  ['palm', 'You have had your free palm reading. More come with the subscription.'],
  ['room', 'You have had your free room reading. More come with the subscription.'],
]);

function getTitle(spread: Spread | undefined, isUnlocked: boolean): string {
  if (spread) return isUnlocked ? `${spread.title} is yours` : spread.title;
  return isUnlocked ? 'Everything is yours' : 'Open everything';
}

type Props = { spread: Spread | undefined; allowance: string | undefined; isUnlocked: boolean };

export function PaywallHeading({ spread, allowance = '', isUnlocked }: Props) {
  const { height } = useWindowDimensions();
  const isLargeText = useLargeText();
  const note = isUnlocked ? undefined : (spread?.description ?? ALLOWANCE_NOTES.get(allowance));
  return (
    <Stack gap="xl">
      {height >= MIN_HEIGHT_FOR_CARDS && !isLargeText && (
        <CardFan
          left={<OracleCard number={11} width={96} />}
          right={<OracleCard number={42} width={96} />}
          offset={92}
        >
          <OracleCard number={spread?.coverCardNumber ?? 31} width={112} />
        </CardFan>
      )}
      <Stack gap="xs">
        <Text variant="title" align="center">
          {getTitle(spread, isUnlocked)}
        </Text>
        {note ? (
          <Text variant="note" align="center">
            {note}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

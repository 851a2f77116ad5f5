import type { Spread } from '@fsf/lore/spreads';
import { getItemAt } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { getErrorMessage, hasErrorCode } from '../../data/api-error';
import { useEntitlements } from '../../data/entitlements';
import type { SpreadDraw } from '../../data/spread-draft';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ArrowRightIcon, RotateCwIcon } from '../../ui/icons';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { SpreadFailureNotice } from '../../ui/spread-failure-notice';
import { SpreadHeading } from '../../ui/spread-heading';
import { SpreadLayout } from '../../ui/spread-layout';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TurnableCard } from './turnable-card';

type ReadActionProps = {
  spread: Spread;
  isWriting: boolean;
  error: Error | null;
  onRead: () => void;
};

function ReadAction({ spread: { productId }, isWriting, error, onRead }: ReadActionProps) {
  const isLocked = useEntitlements().getAccess(productId) === 'locked';
  const hasSincePurchased = hasErrorCode(error, 'purchase_required') && !isLocked;

  if (error && !hasSincePurchased) {
    return (
      <SpreadFailureNotice
        message={getErrorMessage(error)}
        lockedProductId={isLocked ? productId : undefined}
        onRetry={onRead}
      />
    );
  }
  if (isWriting) return <Button label="Writing your reading" isBusy onPress={onRead} />;
  return <Button label="Read the cards" trailingIcon={ArrowRightIcon} onPress={onRead} />;
}

type Props = ReadActionProps & {
  question: string;
  draw: SpreadDraw;
  onTurn: (turnedIndexes: number[]) => void;
  onRestart: () => void;
};

export function TurnStep({ question, draw, onTurn, onRestart, ...readActionProps }: Props) {
  const router = useRouter();
  const { haptics } = useServices().device;
  const { spread, isWriting } = readActionProps;
  const { cardNumbers, turnedIndexes } = draw;
  const isEveryCardTurned = turnedIndexes.length === cardNumbers.length;

  function turnAllCards() {
    haptics.playEffect('impact');
    onTurn([...cardNumbers.keys()]);
  }

  return (
    <Screen
      header={
        <NavBar
          title={spread.topic}
          fallbackHref="/oracle"
          right={
            <IconButton
              icon={RotateCwIcon}
              label="Start again"
              isDisabled={isWriting}
              onPress={onRestart}
            />
          }
        />
      }
      footer={
        <>
          <Text variant="note" align="center">
            {isEveryCardTurned ? 'Tap a card to look closer.' : 'Tap a card to turn it.'}
          </Text>
          {isEveryCardTurned ? (
            <ReadAction {...readActionProps} />
          ) : (
            <Button
              label={spread.cardCount > 1 ? 'Turn them all' : 'Turn it'}
              variant="outline"
              onPress={turnAllCards}
            />
          )}
        </>
      }
    >
      <SpreadHeading title={spread.title} question={question} />
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <SpreadLayout
          positions={spread.positions}
          renderCard={({ name }, index, width) => (
            <TurnableCard
              name={name}
              number={getItemAt(cardNumbers, index)}
              width={width}
              isFaceUp={turnedIndexes.includes(index)}
              onTurn={() => onTurn([...turnedIndexes, index])}
              onOpen={() => router.push(`/cards/${getItemAt(cardNumbers, index)}`)}
            />
          )}
        />
      </Stack>
    </Screen>
  );
}

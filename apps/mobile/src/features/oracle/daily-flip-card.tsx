import { useDailyCard } from '../../data/daily-card';
import { useTurnDailyCard } from '../../data/daily-card-turn';
import { showToast } from '../../ui/toast';
import { TurnableCard } from './turnable-card';

export function DailyFlipCard({ width, onOpen }: { width: number; onOpen: () => void }) {
  const { date, cardNumber, reading } = useDailyCard();
  const turn = useTurnDailyCard(date, cardNumber);
  const showFailure = () => showToast('The card couldn’t be turned. Try again.', 'error');

  return (
    <TurnableCard
      key={date}
      name="today’s card"
      number={cardNumber}
      width={width}
      isFaceUp={reading !== null || turn.isPending}
      onTurn={() => turn.mutate(undefined, { onError: showFailure })}
      onOpen={onOpen}
    />
  );
}

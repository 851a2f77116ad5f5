import { getHexagram } from '@fsf/lore/hexagrams';

import { useServices } from '../../services';
import { FlipCard } from '../../ui/flip-card';
import { Touchable } from '../../ui/touchable';

type Props = {
  /** Completes the accessible names "Turn …" and "Open …". */
  name: string;
  number: number;
  width: number;
  isFaceUp: boolean;
  onTurn: () => void;
  onOpen: () => void;
};

export function TurnableCard({ name, onTurn, onOpen, ...cardProps }: Props) {
  const { haptics } = useServices().device;
  const { isFaceUp, number } = cardProps;

  function turnCard() {
    haptics.playEffect('impact');
    onTurn();
  }

  return (
    <Touchable
      label={isFaceUp ? `Open ${name}: ${getHexagram(number).name}` : `Turn ${name}`}
      onPress={isFaceUp ? onOpen : turnCard}
    >
      <FlipCard {...cardProps} />
    </Touchable>
  );
}

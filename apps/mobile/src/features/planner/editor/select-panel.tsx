import { formatRoomName } from '@fsf/lore/home/labels';
import { FURNITURE_NAMES, OPENING_NAMES } from '@fsf/lore/plan-names';

import { ChoiceChips } from '../../../ui/choice-chips';
import { Notice } from '../../../ui/notice';
import { useHomePlan } from '../home-plan';

type Props = { selectedId: string | undefined; onSelect: (itemId: string) => void };

/** Lists every item by room, for selecting without touching the drawing. */
export function SelectPanel({ selectedId, onSelect }: Props) {
  const { plan } = useHomePlan();

  if (plan.rooms.length === 0) return <Notice text="Add a room first." />;
  return plan.rooms.map((room) => (
    <ChoiceChips
      key={room.id}
      label={formatRoomName(plan, room.id)}
      value={selectedId}
      onChange={onSelect}
      options={[
        { value: room.id, label: 'The room' },
        ...plan.furniture
          .filter(({ roomId }) => roomId === room.id)
          .map(({ id, kind }) => ({ value: id, label: FURNITURE_NAMES[kind] })),
        ...plan.openings
          .filter(({ roomId }) => roomId === room.id)
          .map(({ id, kind, side }) => ({ value: id, label: `${OPENING_NAMES[kind]}, ${side}` })),
      ]}
    />
  ));
}

import { formatItemName, formatRoomName } from '@fsf/lore/home/labels';
import { PLAN_ROOM_NAMES } from '@fsf/lore/plan-names';
import { PLAN_ROOM_TYPES, getRoom, type FloorPlan } from '@fsf/metaphysics/home';
import {
  BED_SIZES,
  getItemRoom,
  moveItemToRoom,
  replaceRoom,
  resizePiece,
  type PlanItem,
} from '@fsf/metaphysics/home/editing';

import { ChoiceChips } from '../../../ui/choice-chips';
import { Sheet } from '../../../ui/sheet';
import { useHomePlan } from '../home-plan';
import { PieceUsersField } from '../piece-users-field';

const BED_SIZE_OPTIONS = [
  { value: 'single', label: 'Single' },
  { value: 'double', label: 'Double' },
  { value: 'queen', label: 'Queen' },
  { value: 'king', label: 'King' },
] as const;

type Props = { item: PlanItem; onEdit: (plan: FloorPlan) => void; onClose: () => void };

export function ItemOptionsSheet({ item, onEdit, onClose }: Props) {
  const { plan } = useHomePlan();
  const piece = item.category === 'furniture' ? item.piece : undefined;

  return (
    <Sheet isOpen title={formatItemName(plan, item)} onClose={onClose}>
      {piece?.kind === 'bed' && (
        <ChoiceChips
          label="Size"
          options={BED_SIZE_OPTIONS}
          value={
            BED_SIZE_OPTIONS.find(({ value }) => BED_SIZES[value].width === piece.width)?.value
          }
          onChange={(size) => onEdit(resizePiece(plan, piece, BED_SIZES[size]))}
        />
      )}
      {(piece?.kind === 'bed' || piece?.kind === 'desk') && (
        <PieceUsersField label="Used by" piece={piece} onEdit={onEdit} />
      )}
      {item.category === 'room' ? (
        <ChoiceChips
          label="Kind of room"
          options={PLAN_ROOM_TYPES.map((type) => ({ value: type, label: PLAN_ROOM_NAMES[type] }))}
          value={item.room.type}
          onChange={(type) => onEdit(replaceRoom(plan, { ...item.room, type }))}
        />
      ) : (
        <ChoiceChips
          label="Room"
          options={plan.rooms.map(({ id }) => ({ value: id, label: formatRoomName(plan, id) }))}
          value={getItemRoom(plan, item).id}
          onChange={(roomId) => onEdit(moveItemToRoom(plan, item, getRoom(plan, roomId)))}
        />
      )}
    </Sheet>
  );
}

import { formatResidentName } from '@fsf/lore/home/labels';
import type { FloorPlan, Furniture } from '@fsf/metaphysics/home';
import { setPieceUsers } from '@fsf/metaphysics/home/editing';

import { MultiChoiceChips } from '../../ui/multi-choice-chips';
import { useHomePlan } from './home-plan';

type Props = { label: string; piece: Furniture; onEdit: (plan: FloorPlan) => void };

export function PieceUsersField({ label, piece, onEdit }: Props) {
  const { plan, residents } = useHomePlan();

  return (
    <MultiChoiceChips
      label={label}
      options={residents.map((resident) => ({
        value: resident.id,
        label: formatResidentName(resident),
      }))}
      value={piece.userIds}
      onChange={(userIds) => onEdit(setPieceUsers(plan, piece, userIds))}
    />
  );
}

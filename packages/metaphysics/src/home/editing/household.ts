import { replacePiece, type FloorPlan, type Furniture, type FurnitureKind } from '../plan';
import { isDoubleBed } from '../shapes';

function getCapacity(piece: Furniture): number {
  if (isDoubleBed(piece)) return 2;
  return piece.kind === 'bed' || piece.kind === 'desk' ? 1 : 0;
}

/** Gives the resident the first piece of `kind` that has space, unless they have one already. */
export function assignFurniture(
  plan: FloorPlan,
  residentId: string,
  kind: FurnitureKind,
): FloorPlan {
  const pieces = plan.furniture.filter((piece) => piece.kind === kind);
  if (pieces.some(({ userIds }) => userIds.includes(residentId))) return plan;
  const freePiece = pieces.find((piece) => piece.userIds.length < getCapacity(piece));
  return freePiece
    ? replacePiece(plan, { ...freePiece, userIds: [...freePiece.userIds, residentId] })
    : plan;
}

export function addResident(plan: FloorPlan, residentId: string): FloorPlan {
  if (plan.residentIds.includes(residentId)) return plan;
  const withResident = { ...plan, residentIds: [...plan.residentIds, residentId] };
  return assignFurniture(assignFurniture(withResident, residentId, 'bed'), residentId, 'desk');
}

function removeUser(piece: Furniture, residentId: string): Furniture {
  return { ...piece, userIds: piece.userIds.filter((id) => id !== residentId) };
}

export function removeResident(plan: FloorPlan, residentId: string): FloorPlan {
  return {
    ...plan,
    residentIds: plan.residentIds.filter((id) => id !== residentId),
    priorityResidentId:
      plan.priorityResidentId === residentId ? undefined : plan.priorityResidentId,
    furniture: plan.furniture.map((piece) => removeUser(piece, residentId)),
  };
}

/** A resident has one bed and one desk, so taking `piece` gives up their other piece of its kind. */
export function setPieceUsers(plan: FloorPlan, piece: Furniture, userIds: string[]): FloorPlan {
  const furniture = plan.furniture.map((other) =>
    other.kind === piece.kind ? userIds.reduce(removeUser, other) : other,
  );
  return replacePiece({ ...plan, furniture }, { ...piece, userIds });
}

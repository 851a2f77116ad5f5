import { SECTORS } from '../../../directions';
import { containsPoint, getArea, getOverlapArea } from '../../geometry';
import type { Furniture, FurnitureKind, Room } from '../../plan';
import type { SectorGrid } from '../../sector-grid';
import { getFootprint } from '../../shapes';
import type { RoomContext } from '../room-context';
import { BED_CHECKS } from './bed-checks';
import { checkDoors } from './door-checks';
import type { Finding } from './finding';
import type { PieceCheck } from './piece-check';
import { DESK_CHECKS, SOFA_CHECKS } from './seat-checks';
import { STOVE_CHECKS } from './stove-checks';

const PIECE_CHECKS: Partial<Record<FurnitureKind, PieceCheck[]>> = {
  bed: BED_CHECKS,
  desk: DESK_CHECKS,
  sofa: SOFA_CHECKS,
  stove: STOVE_CHECKS,
};

export function checkPiece(piece: Furniture, context: RoomContext, grid: SectorGrid): Finding[] {
  const findings: Finding[] = [];
  for (const { check, findCause } of PIECE_CHECKS[piece.kind] ?? []) {
    const cause = findCause(piece, context, grid);
    if (cause)
      findings.push({
        check,
        subjectId: piece.id,
        roomId: piece.roomId,
        areas: [getFootprint(piece), cause],
      });
  }
  return findings;
}

function isCentralRoom(room: Room, { centroid, cells }: SectorGrid): boolean {
  return (
    containsPoint(room, centroid) ||
    cells.some(
      (cell) => cell.sector === 'C' && Math.round(getOverlapArea(room, cell) * 2) >= getArea(room),
    )
  );
}

/** Runs all 30 layout checks. */
export function checkLayout(contexts: readonly RoomContext[], grid: SectorGrid): Finding[] {
  const centralBathrooms = contexts
    .filter(({ room }) => room.type === 'bathroom' && isCentralRoom(room, grid))
    .map(({ room }): Finding => ({
      check: 'central_bathroom',
      subjectId: room.id,
      roomId: room.id,
      areas: [room],
    }));
  const missingCorners = grid.cells
    .filter(({ isMissing }) => isMissing)
    .sort((first, second) => SECTORS.indexOf(first.sector) - SECTORS.indexOf(second.sector))
    .map((cell): Finding => ({
      check: 'missing_corner',
      subjectId: cell.sector,
      sector: cell.sector,
      areas: [cell],
    }));

  return [
    ...contexts.flatMap((context) =>
      context.furniture.flatMap((piece) => checkPiece(piece, context, grid)),
    ),
    ...checkDoors(contexts),
    ...centralBathrooms,
    ...missingCorners,
  ];
}

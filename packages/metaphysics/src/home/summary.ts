import type { Direction, Sector } from '../directions';
import { getCenter } from './geometry';
import { SEEKER_RESIDENT_ID, type FloorPlan, type FurnitureKind, type PlanRoomType } from './plan';
import { createSectorGrid, getSectorAt, getSideDirection } from './sector-grid';
import { getFootprint, getRoom } from './shapes';

interface PieceSummary {
  roomType: PlanRoomType;
  sector: Sector;
  /** Where the sleeper's crown points, or where the desk's user looks. */
  heading: Direction;
}

/** All that an engine may know of a home: no names, sizes, people or exact bearings. */
export interface PlanSummary {
  facing: Direction;
  doorDirection: Direction;
  rooms: { type: PlanRoomType; sector: Sector }[];
  /** The seeker's own bed and desk. */
  bed?: PieceSummary;
  desk?: PieceSummary;
}

/** Read from inside, looking out. Until a front door is drawn, this is the facing. */
export function getDoorDirection({ facing, openings }: FloorPlan): Direction {
  const frontDoor = openings.find(({ kind }) => kind === 'front_door');
  return getSideDirection(facing, frontDoor?.side ?? facing.side);
}

export function summarizePlan(plan: FloorPlan): PlanSummary {
  const grid = createSectorGrid(plan);

  function summarizePiece(kind: FurnitureKind): PieceSummary | undefined {
    const piece = plan.furniture.find(
      (candidate) => candidate.kind === kind && candidate.userIds.includes(SEEKER_RESIDENT_ID),
    );
    return (
      piece && {
        roomType: getRoom(plan, piece.roomId).type,
        sector: getSectorAt(grid, getCenter(getFootprint(piece))),
        heading: getSideDirection(plan.facing, piece.backSide),
      }
    );
  }

  return {
    facing: getSideDirection(plan.facing, plan.facing.side),
    doorDirection: getDoorDirection(plan),
    rooms: plan.rooms.map((room) => ({
      type: room.type,
      sector: getSectorAt(grid, getCenter(room)),
    })),
    bed: summarizePiece('bed'),
    desk: summarizePiece('desk'),
  };
}

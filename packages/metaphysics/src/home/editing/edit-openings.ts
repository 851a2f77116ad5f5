import { clamp, createRange } from '../../cycle';
import {
  CLOCKWISE_SIDE,
  EDGE_AXIS,
  OPPOSITE_SIDE,
  SIDES,
  containsPoint,
  containsRect,
  getCenter,
  getEdge,
  getGap,
  getLength,
  inflateRect,
  isIntersecting,
  projectEdge,
  type Point,
} from '../geometry';
import type { FloorPlan, Opening, OpeningKind, PlanRoomType, Room } from '../plan';
import { getDoorSwing, getFootprint, getOpeningSegment, getRoom } from '../shapes';
import { GRID_STEP, getNextItemId, snapToGrid } from './items';

const MIN_OPENING_WIDTH = 40;
const DEFAULT_OPENING_WIDTHS: Record<OpeningKind, number> = {
  front_door: 90,
  door: 80,
  archway: 140,
  window: 120,
};
const CIRCULATION_ROOM_TYPES: PlanRoomType[] = ['hall', 'living_room', 'dining_room'];

export function clampOpeningToWall(opening: Opening, room: Room): Opening {
  const wallLength = getLength(room, EDGE_AXIS[opening.side]);
  const width = clamp(opening.width, MIN_OPENING_WIDTH, wallLength);
  return { ...opening, width, offset: clamp(opening.offset, 0, wallLength - width) };
}

export function replaceOpening(plan: FloorPlan, opening: Opening): FloorPlan {
  const clamped = clampOpeningToWall(opening, getRoom(plan, opening.roomId));
  return {
    ...plan,
    openings: plan.openings.map((other) => (other.id === opening.id ? clamped : other)),
  };
}

/** The room on the far side of the whole of `opening`. */
function findAdjacentRoom(plan: FloorPlan, opening: Opening): Room | undefined {
  const segment = getOpeningSegment(opening, getRoom(plan, opening.roomId));
  return plan.rooms.find((room) =>
    containsRect(getEdge(room, OPPOSITE_SIDE[opening.side]), segment),
  );
}

/** Scores a position for a new opening; lower is better. Each term outweighs all that follow it. */
function getPlacementCost(plan: FloorPlan, opening: Opening, room: Room): number {
  const segment = getOpeningSegment(opening, room);
  const isInterior = opening.kind === 'door' || opening.kind === 'archway';
  const adjacentRoom = findAdjacentRoom(plan, opening);
  const isOutsideWall = !plan.rooms.some((other) =>
    isIntersecting(other, projectEdge(segment, opening.side, 1)),
  );
  const slack = getLength(room, EDGE_AXIS[opening.side]) - opening.width;
  const penalties = [
    plan.openings.some((other) =>
      isIntersecting(
        inflateRect(segment, GRID_STEP),
        getOpeningSegment(other, getRoom(plan, other.roomId)),
      ),
    ),
    isInterior ? !adjacentRoom : !isOutsideWall,
    opening.kind === 'front_door' && opening.side !== plan.facing.side,
    isInterior && !CIRCULATION_ROOM_TYPES.some((type) => type === adjacentRoom?.type),
    plan.furniture.some((piece) =>
      isIntersecting(getFootprint(piece), getDoorSwing(opening, room)),
    ),
  ];
  const preferredOffset = opening.kind === 'door' ? GRID_STEP : slack / 2;
  const offsetCost = Math.abs(opening.offset - preferredOffset) / (slack + 2 * GRID_STEP);
  return penalties.reduce((cost, isPenalized) => cost * 2 + Number(isPenalized), 0) + offsetCost;
}

/** Adds a door on a wall shared with another room, and a window or front door on an outside wall. */
export function addOpening(plan: FloorPlan, room: Room, kind: OpeningKind): FloorPlan {
  const id = getNextItemId(plan);
  const { opening } = SIDES.flatMap((side) =>
    createRange(0, Math.floor(getLength(room, EDGE_AXIS[side]) / GRID_STEP)).map((index) => {
      const width = DEFAULT_OPENING_WIDTHS[kind];
      const candidate = clampOpeningToWall(
        { id, kind, roomId: room.id, side, offset: index * GRID_STEP, width, hinge: 'start' },
        room,
      );
      return { opening: candidate, cost: getPlacementCost(plan, candidate, room) };
    }),
  ).reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
  return { ...plan, openings: [...plan.openings, opening] };
}

/** Moves the opening's midpoint by `delta`, then onto the nearest wall of any room. */
export function moveOpening(plan: FloorPlan, opening: Opening, delta: Point): FloorPlan {
  const currentRoom = getRoom(plan, opening.roomId);
  const midpoint = getCenter(getOpeningSegment(opening, currentRoom));
  const target = { x: midpoint.x + delta.x, y: midpoint.y + delta.y, width: 0, height: 0 };
  // Two rooms tie for a shared wall. The earlier entry wins, so a door keeps its swing.
  const { room, side } = [
    currentRoom,
    ...plan.rooms.filter((other) => containsPoint(other, target)),
    ...plan.rooms,
  ]
    .flatMap((candidate) =>
      SIDES.map((wall) => ({
        room: candidate,
        side: wall,
        gap: getGap(getEdge(candidate, wall), target),
      })),
    )
    .reduce((nearest, wall) => (wall.gap < nearest.gap ? wall : nearest));
  const axis = EDGE_AXIS[side];
  const offset = snapToGrid(target[axis] - opening.width / 2 - room[axis]);
  return replaceOpening(plan, { ...opening, roomId: room.id, side, offset });
}

export function moveOpeningToNextWall(plan: FloorPlan, opening: Opening): FloorPlan {
  return replaceOpening(plan, { ...opening, side: CLOCKWISE_SIDE[opening.side] });
}

/** Steps through a door's swings: the other hinge, then into the room on the far side. */
export function flipDoor(plan: FloorPlan, door: Opening): FloorPlan {
  if (door.hinge === 'start') return replaceOpening(plan, { ...door, hinge: 'end' });
  const adjacentRoom = door.kind === 'door' ? findAdjacentRoom(plan, door) : undefined;
  if (!adjacentRoom) return replaceOpening(plan, { ...door, hinge: 'start' });

  const axis = EDGE_AXIS[door.side];
  return replaceOpening(plan, {
    ...door,
    hinge: 'start',
    roomId: adjacentRoom.id,
    side: OPPOSITE_SIDE[door.side],
    offset: door.offset + getRoom(plan, door.roomId)[axis] - adjacentRoom[axis],
  });
}

/** A facing that was measured through the front door stays with that door when it changes walls. */
export function alignFacingWithDoor(plan: FloorPlan): FloorPlan {
  const frontDoor = plan.openings.find(({ kind }) => kind === 'front_door');
  if (!frontDoor || plan.facing.basis !== 'door') return plan;
  return { ...plan, facing: { ...plan.facing, side: frontDoor.side } };
}

import {
  EDGE_AXIS,
  OPPOSITE_SIDE,
  SIDES,
  containsPoint,
  getCenter,
  getDistanceToward,
  getEdge,
  getInterval,
  inflateRect,
  isIntersecting,
  replaceInterval,
  subtractIntervals,
  type Rect,
  type Side,
} from '../geometry';
import type { Furniture, FurnitureKind, Layout, Opening, Room } from '../plan';
import { getFootprint, getOpeningSegment } from '../shapes';
import { isHitByStrip, type Face } from './lines';
import { listProjectingCorners, type ProjectingCorner } from './projecting-corners';

/** An opening as seen from one room: `toward` points into that room. */
export interface Portal extends Face {
  opening: Opening;
  /** The room on the other side; absent on an outside wall. */
  adjacentRoom?: Room;
}

/** A room and what adjoins it. Checks read only this, so their cost does not grow with the plan. */
export interface RoomContext {
  room: Room;
  neighbors: RoomContext[];
  furniture: Furniture[];
  /** Doors and archways. */
  doorways: Portal[];
  windows: Portal[];
  /** The doorway that is reached first from the front door. */
  entrance?: Portal;
  /** This room's walls, cut only by doorways. */
  walls: Rect[];
  /** This room's walls and tall furniture. */
  blockers: Rect[];
  /** The doorways, here or next door, that look into this room, each with what can block it. */
  incomingViews: { doorway: Portal; blockers: Rect[] }[];
  projectingCorners: ProjectingCorner[];
  overlappingRooms: Room[];
}

const TALL_FURNITURE: FurnitureKind[] = ['wardrobe', 'bookcase'];
/** Just over the 30 cm that the checks look through a wall. */
const NEIGHBOR_DISTANCE = 31;

function cutWall(room: Room, side: Side, portals: readonly Portal[]): Rect[] {
  const axis = EDGE_AXIS[side];
  const cuts = portals
    .filter(({ toward }) => toward === OPPOSITE_SIDE[side])
    .map(({ segment }) => getInterval(segment, axis));
  return subtractIntervals(getInterval(room, axis), cuts).map((interval) =>
    replaceInterval(getEdge(room, side), axis, interval),
  );
}

/** The parts of the wall on `side` that have no door and no window. */
export function getSolidWalls({ room, doorways, windows }: RoomContext, side: Side): Rect[] {
  return cutWall(room, side, [...doorways, ...windows]);
}

function listBlockers({ walls, furniture }: RoomContext): Rect[] {
  const tallPieces = furniture.filter(({ kind }) => TALL_FURNITURE.includes(kind));
  return [...walls, ...tallPieces.map(getFootprint)];
}

function addPortals(context: RoomContext, opening: Opening): void {
  const segment = getOpeningSegment(opening, context.room);
  const inward = OPPOSITE_SIDE[opening.side];
  const adjacent = context.neighbors.find(
    ({ room }) =>
      getDistanceToward(segment, getEdge(room, inward), inward) === 0 &&
      containsPoint(room, getCenter(segment)),
  );
  const list = opening.kind === 'window' ? 'windows' : 'doorways';
  context[list].push({ opening, segment, toward: inward, adjacentRoom: adjacent?.room });
  adjacent?.[list].push({ opening, segment, toward: opening.side, adjacentRoom: context.room });
}

/** Reduces the neighbours to the few features that can affect a piece in this room. */
function addSurroundings(context: RoomContext): void {
  const interior = inflateRect(context.room, -1);
  const nearbyContexts = [context, ...context.neighbors];
  const neighborRooms = context.neighbors.map(({ room }) => room);
  context.incomingViews = nearbyContexts.flatMap((source) => {
    const blockers =
      source === context ? context.blockers : [...source.blockers, ...context.blockers];
    return source.doorways
      .filter((doorway) => isHitByStrip(interior, doorway, Infinity, blockers))
      .map((doorway) => ({ doorway, blockers }));
  });
  context.projectingCorners = listProjectingCorners(
    context.room,
    neighborRooms,
    nearbyContexts.flatMap(({ walls }) => walls),
  );
  context.overlappingRooms = neighborRooms.filter((room) => isIntersecting(room, context.room));
}

/** Breadth-first search from the front door. An unreachable room keeps `entrance` undefined. */
function assignEntrances(contexts: readonly RoomContext[]): void {
  for (const context of contexts) {
    context.entrance = context.doorways.find(({ opening }) => opening.kind === 'front_door');
  }
  const queue = contexts.filter(({ entrance }) => entrance);
  for (const current of queue) {
    for (const neighbor of current.neighbors.filter(({ entrance }) => !entrance)) {
      neighbor.entrance = neighbor.doorways.find(
        ({ adjacentRoom }) => adjacentRoom === current.room,
      );
      if (neighbor.entrance) queue.push(neighbor);
    }
  }
}

export function createRoomContexts(layout: Layout): Map<string, RoomContext> {
  const contexts = layout.rooms.map((room): RoomContext => ({
    room,
    neighbors: [],
    furniture: [],
    doorways: [],
    windows: [],
    walls: [],
    blockers: [],
    incomingViews: [],
    projectingCorners: [],
    overlappingRooms: [],
  }));
  const contextsById = new Map(contexts.map((context) => [context.room.id, context]));

  for (const context of contexts) {
    const surroundings = inflateRect(context.room, NEIGHBOR_DISTANCE);
    context.neighbors = contexts.filter(
      (other) => other !== context && isIntersecting(surroundings, other.room),
    );
  }
  for (const piece of layout.furniture)
    getRoomContext(contextsById, piece.roomId).furniture.push(piece);
  for (const opening of layout.openings)
    addPortals(getRoomContext(contextsById, opening.roomId), opening);
  for (const context of contexts) {
    context.walls = SIDES.flatMap((side) => cutWall(context.room, side, context.doorways));
    context.blockers = listBlockers(context);
  }
  contexts.forEach(addSurroundings);
  assignEntrances(contexts);
  return contextsById;
}

export function getRoomContext(
  contexts: ReadonlyMap<string, RoomContext>,
  roomId: string,
): RoomContext {
  const context = contexts.get(roomId);
  if (!context) throw new Error(`No room context has id "${roomId}"`);
  return context;
}

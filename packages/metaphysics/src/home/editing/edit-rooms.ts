import { clamp } from '../../cycle';
import {
  CLOCKWISE_SIDE,
  EDGE_AXIS,
  getBounds,
  getInterval,
  getLength,
  isIntersecting,
  replaceInterval,
  type Axis,
  type Point,
  type Rect,
  type Side,
} from '../geometry';
import { PLAN_LIMITS, type FloorPlan, type PlanRoomType, type Room } from '../plan';
import { clampPieceToRoom } from './edit-furniture';
import { clampOpeningToWall } from './edit-openings';
import { getNextItemId, snapToGrid } from './items';

type Size = Pick<Rect, 'width' | 'height'>;

const DEFAULT_ROOM_SIZES: Record<PlanRoomType, Size> = {
  bedroom: { width: 360, height: 360 },
  living_room: { width: 480, height: 360 },
  kitchen: { width: 300, height: 240 },
  bathroom: { width: 180, height: 240 },
  study: { width: 300, height: 240 },
  dining_room: { width: 300, height: 360 },
  hall: { width: 180, height: 240 },
  storage: { width: 120, height: 120 },
  balcony: { width: 300, height: 120 },
};

const { maxCoordinate, minRoomSize, maxRoomSize } = PLAN_LIMITS;

/** The free position beside an existing room that keeps the plan most compact. */
function findFreePosition(rooms: readonly Room[], size: Size): Point {
  const getExtentCost = (position: Point) => {
    const { width, height } = getBounds([...rooms, { ...position, ...size }]);
    return width + height + Math.max(width, height);
  };
  const [position = { x: 0, y: 0 }] = rooms
    .flatMap(({ x, y, width, height }) => [
      { x: x + width, y },
      { x, y: y - size.height },
      { x: x - size.width, y },
      { x, y: y + height },
    ])
    .filter(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) <= maxCoordinate - maxRoomSize)
    .filter((candidate) => !rooms.some((room) => isIntersecting(room, { ...candidate, ...size })))
    .sort((first, second) => getExtentCost(first) - getExtentCost(second));
  return position;
}

export function addRoom(plan: FloorPlan, type: PlanRoomType): FloorPlan {
  const size = DEFAULT_ROOM_SIZES[type];
  const room = { id: getNextItemId(plan), type, ...findFreePosition(plan.rooms, size), ...size };
  return { ...plan, rooms: [...plan.rooms, room] };
}

export function replaceRoom(plan: FloorPlan, room: Room): FloorPlan {
  return { ...plan, rooms: plan.rooms.map((other) => (other.id === room.id ? room : other)) };
}

/** Adjusts `shift` to put one of `edges` in line with another room's wall, or else on the grid. */
function snapShift(
  edges: readonly number[],
  shift: number,
  walls: readonly number[],
  snapDistance: number,
): number {
  const [nearest] = edges
    .flatMap((edge) => walls.map((wall) => wall - edge))
    .filter((candidate) => Math.abs(candidate - shift) <= snapDistance)
    .sort((first, second) => Math.abs(first - shift) - Math.abs(second - shift));
  return nearest ?? snapToGrid(shift);
}

function getWallCoordinates(rooms: readonly Room[], axis: Axis): number[] {
  return rooms.flatMap((room) => [room[axis], room[axis] + getLength(room, axis)]);
}

/** Moves a room with its furniture. Walls within `snapDistance` of another room's wall line up. */
export function moveRoom(plan: FloorPlan, room: Room, delta: Point, snapDistance = 0): FloorPlan {
  const others = plan.rooms.filter(({ id }) => id !== room.id);
  const getShift = (axis: Axis) => {
    const shift = snapShift(
      getWallCoordinates([room], axis),
      delta[axis],
      getWallCoordinates(others, axis),
      snapDistance,
    );
    return clamp(room[axis] + shift, -maxCoordinate, maxCoordinate - maxRoomSize) - room[axis];
  };
  const shift = { x: getShift('x'), y: getShift('y') };
  const translateShape = <Shape extends Point>(shape: Shape) => ({
    ...shape,
    x: shape.x + shift.x,
    y: shape.y + shift.y,
  });
  return {
    ...replaceRoom(plan, translateShape(room)),
    furniture: plan.furniture.map((piece) =>
      piece.roomId === room.id ? translateShape(piece) : piece,
    ),
  };
}

/** Moves the wall on `side` by `delta`. Openings and furniture stay put unless the wall pushes them. */
export function moveWall(
  plan: FloorPlan,
  room: Room,
  side: Side,
  delta: Point,
  snapDistance = 0,
): FloorPlan {
  const axis = EDGE_AXIS[CLOCKWISE_SIDE[side]];
  const { start, end } = getInterval(room, axis);
  const walls = getWallCoordinates(
    plan.rooms.filter(({ id }) => id !== room.id),
    axis,
  );
  const moveEdge = (edge: number) =>
    clamp(
      edge + snapShift([edge], delta[axis], walls, snapDistance),
      -maxCoordinate,
      maxCoordinate,
    );
  const interval =
    side === 'top' || side === 'left'
      ? { start: clamp(moveEdge(start), end - maxRoomSize, end - minRoomSize), end }
      : { start, end: clamp(moveEdge(end), start + minRoomSize, start + maxRoomSize) };
  const resized = { ...room, ...replaceInterval(room, axis, interval) };

  return {
    ...replaceRoom(plan, resized),
    openings: plan.openings.map((opening) => {
      if (opening.roomId !== room.id) return opening;
      const wallAxis = EDGE_AXIS[opening.side];
      return clampOpeningToWall(
        { ...opening, offset: opening.offset + room[wallAxis] - resized[wallAxis] },
        resized,
      );
    }),
    furniture: plan.furniture.map((piece) =>
      piece.roomId === room.id ? clampPieceToRoom(piece, resized) : piece,
    ),
  };
}

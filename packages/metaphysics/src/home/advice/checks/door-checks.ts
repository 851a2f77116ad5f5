import { OPPOSITE_SIDE, getCenter, getDistance, type Rect } from '../../geometry';
import type { FurnitureKind, PlanRoomType } from '../../plan';
import { getFootprint, isIndoorRoom } from '../../shapes';
import { getStrip, isAligned, isHitByStrip, isLineClear, type Face } from '../lines';
import type { Portal, RoomContext } from '../room-context';
import type { LayoutCheck } from './catalog';
import type { Finding } from './finding';
import { getFrontFace } from './piece-check';

interface Subject extends Face {
  subjectId: string;
  roomId: string;
}

/** The doorways of the rooms of the given `types`, facing out of those rooms. */
function getRoomDoors(contexts: readonly RoomContext[], types: readonly PlanRoomType[]): Subject[] {
  return contexts
    .filter(({ room }) => types.includes(room.type))
    .flatMap(({ room, doorways }) =>
      doorways.map(({ opening, segment, toward }) => ({
        subjectId: opening.id,
        roomId: room.id,
        segment,
        toward: OPPOSITE_SIDE[toward],
      })),
    );
}

/** The doors and windows that lead outdoors, facing inwards. */
function getOutsideOpenings(contexts: readonly RoomContext[]): Subject[] {
  return contexts
    .filter(({ room }) => isIndoorRoom(room))
    .flatMap(({ room, doorways, windows }) =>
      [...doorways, ...windows]
        .filter(({ adjacentRoom }) => !adjacentRoom || !isIndoorRoom(adjacentRoom))
        .map(({ opening, segment, toward }) => ({
          subjectId: opening.id,
          roomId: room.id,
          segment,
          toward,
        })),
    );
}

function getPieces(contexts: readonly RoomContext[], kind: FurnitureKind) {
  return contexts.flatMap(({ furniture }) => furniture.filter((piece) => piece.kind === kind));
}

function findAlignments(
  check: LayoutCheck,
  source: Face,
  subjects: readonly Subject[],
  maxDistance: number,
  blockers: readonly Rect[],
): Finding[] {
  return subjects
    .filter((subject) => isAligned(source, subject, maxDistance, blockers))
    .map(({ subjectId, roomId, segment }) => ({
      check,
      subjectId,
      roomId,
      areas: [segment, source.segment],
    }));
}

function findExposedStoves(
  frontDoor: Portal,
  contexts: readonly RoomContext[],
  blockers: readonly Rect[],
): Finding[] {
  const doorCenter = getCenter(frontDoor.segment);
  return getPieces(contexts, 'stove')
    .filter((stove) => {
      const stoveCenter = getCenter(getFootprint(stove));
      return (
        getDistance(doorCenter, stoveCenter) < 600 && isLineClear(doorCenter, stoveCenter, blockers)
      );
    })
    .map((stove) => ({
      check: 'exposed_stove',
      subjectId: stove.id,
      roomId: stove.roomId,
      areas: [getFootprint(stove), frontDoor.segment],
    }));
}

function findCrampedEntrance(frontDoor: Portal, contexts: readonly RoomContext[]): Finding[] {
  const obstacles = contexts.flatMap(({ walls, furniture }) => [
    ...walls,
    ...furniture.map(getFootprint),
  ]);
  // A wall at exactly 120 cm touches the end of the strip without overlapping it.
  if (!obstacles.some((obstacle) => isHitByStrip(obstacle, frontDoor, 119, []))) return [];
  const { id, roomId } = frontDoor.opening;
  return [{ check: 'cramped_entrance', subjectId: id, roomId, areas: [getStrip(frontDoor, 120)] }];
}

/** The checks that follow a line from the front door or a bathroom door, through any rooms. */
export function checkDoors(contexts: readonly RoomContext[]): Finding[] {
  const blockers = contexts.flatMap((context) => context.blockers);
  const frontDoors = contexts.flatMap(({ room, doorways }) =>
    doorways.filter(({ opening }) => opening.kind === 'front_door' && opening.roomId === room.id),
  );
  const bathroomDoors = getRoomDoors(contexts, ['bathroom']);
  const bedroomAndKitchenDoors = getRoomDoors(contexts, ['bedroom', 'kitchen']);
  const mirrors = getPieces(contexts, 'mirror').map((mirror) => ({
    subjectId: mirror.id,
    roomId: mirror.roomId,
    ...getFrontFace(mirror),
  }));

  return [
    ...frontDoors.flatMap((door) => [
      ...findAlignments('straight_through', door, getOutsideOpenings(contexts), 1200, blockers),
      ...findAlignments('entrance_faces_bathroom', door, bathroomDoors, 500, blockers),
      ...findAlignments(
        'entrance_faces_bedroom',
        door,
        getRoomDoors(contexts, ['bedroom']),
        500,
        blockers,
      ),
      ...findAlignments('mirror_faces_entrance', door, mirrors, 400, blockers),
      ...findExposedStoves(door, contexts, blockers),
      ...findCrampedEntrance(door, contexts),
    ]),
    ...bathroomDoors.flatMap((door) =>
      findAlignments('bathroom_faces_room', door, bedroomAndKitchenDoors, 250, blockers),
    ),
  ];
}

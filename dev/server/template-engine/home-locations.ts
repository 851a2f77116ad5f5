import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { formatSector } from '@fsf/lore/names';
import { PLAN_ROOM_NAMES } from '@fsf/lore/plan-names';
import type { Sector } from '@fsf/metaphysics';
import type { PlanRoomType } from '@fsf/metaphysics/home';

/** Rooms in which advice about lamps, books and ornaments makes sense, in order of preference. */
const LIVED_IN_ROOM_TYPES: readonly PlanRoomType[] = [
  'living_room',
  'study',
  'dining_room',
  'bedroom',
  'kitchen',
  'hall',
];

export function formatRoomType(type: PlanRoomType): string {
  return PLAN_ROOM_NAMES[type].toLowerCase();
}

/** "your study", or "your north bedroom" where there are two. Undefined without such a room. */
export function findRoomName({ home }: SeekerFacts, sector: Sector): string | undefined {
  const rooms = home?.rooms ?? [];
  const type = LIVED_IN_ROOM_TYPES.find((candidate) =>
    rooms.some((room) => room.type === candidate && room.sector === sector),
  );
  if (!type) return undefined;
  const isOnlyRoomOfType = rooms.filter((room) => room.type === type).length === 1;
  return isOnlyRoomOfType
    ? `your ${formatRoomType(type)}`
    : `your ${formatSector(sector)} ${formatRoomType(type)}`;
}

export function formatLocation(facts: SeekerFacts, sector: Sector): string {
  return findRoomName(facts, sector) ?? `the ${formatSector(sector)} of your home`;
}

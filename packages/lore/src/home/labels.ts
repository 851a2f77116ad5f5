import { getMountainAtBearing } from '@fsf/metaphysics';
import { getRoom, type Furniture, type Layout, type LengthUnit } from '@fsf/metaphysics/home';
import type { Orientation, Resident } from '@fsf/metaphysics/home/advice';
import type { PlanItem } from '@fsf/metaphysics/home/editing';

import type { NamedPerson } from '../named-person';
import { SECTOR_NAMES, formatList } from '../names';
import { FURNITURE_NAMES, OPENING_NAMES, PLAN_ROOM_NAMES } from '../plan-names';

export type NamedResident = Resident & NamedPerson;

const CENTIMETERS_PER_INCH = 2.54;

/** "80 cm", "3.6 m" or "11′ 10″". */
export function formatLength(centimeters: number, unit: LengthUnit): string {
  if (unit === 'meters') return centimeters < 100 ? `${centimeters} cm` : `${centimeters / 100} m`;
  const inches = Math.round(centimeters / CENTIMETERS_PER_INCH);
  return inches < 12 ? `${inches}″` : `${Math.floor(inches / 12)}′ ${inches % 12}″`;
}

/** "South, 172° (S1)". */
export function formatBearing(degrees: number): string {
  const { direction, code } = getMountainAtBearing(degrees);
  return `${SECTOR_NAMES[direction]}, ${degrees}° (${code})`;
}

/** "South, 172° (S1) · Period 8", or the bearing alone if the home has no year. */
export function formatFacing({ facing, chart }: Orientation): string {
  const bearing = formatBearing(facing.degrees);
  return chart ? `${bearing} · Period ${chart.period}` : bearing;
}

/** "Kitchen", or "Bedroom 2" if the plan has several rooms of the type. */
export function formatRoomName(layout: Layout, roomId: string): string {
  const room = getRoom(layout, roomId);
  const sameType = layout.rooms.filter(({ type }) => type === room.type);
  const name = PLAN_ROOM_NAMES[room.type];
  return sameType.length > 1 ? `${name} ${sameType.indexOf(room) + 1}` : name;
}

/** For the middle of a sentence: "the kitchen" or "bedroom 2". */
export function formatRoom(layout: Layout, roomId: string): string {
  const name = formatRoomName(layout, roomId).toLowerCase();
  return /\d$/.test(name) ? name : `the ${name}`;
}

export function formatItemName(layout: Layout, item: PlanItem): string {
  if (item.category === 'room') return formatRoomName(layout, item.room.id);
  return item.category === 'opening'
    ? OPENING_NAMES[item.opening.kind]
    : FURNITURE_NAMES[item.piece.kind];
}

/** "You" or "Mei". */
export function formatResidentName({ name, isSeeker }: NamedPerson): string {
  return isSeeker ? 'You' : name;
}

export function getResident(
  residents: readonly NamedResident[],
  residentId: string,
): NamedResident {
  const resident = residents.find(({ id }) => id === residentId);
  if (!resident) throw new Error(`The household has no resident with id "${residentId}"`);
  return resident;
}

export function listUserNames(piece: Furniture, residents: readonly NamedResident[]): string[] {
  return residents.filter(({ id }) => piece.userIds.includes(id)).map(formatResidentName);
}

/** "You and Mei", or "Spare bed" if nobody uses the piece. */
export function formatPieceUsers(piece: Furniture, residents: readonly NamedResident[]): string {
  return (
    formatList(listUserNames(piece, residents)) ||
    `Spare ${FURNITURE_NAMES[piece.kind].toLowerCase()}`
  );
}

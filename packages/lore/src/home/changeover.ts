import type { Layout } from '@fsf/metaphysics/home';
import type { AfflictedRoom, CureMove, SectorLocation } from '@fsf/metaphysics/home/advice';

import type { Explanation } from '../explanation';
import { formatList, formatSector } from '../names';
import { describeSectorAfflictions } from './afflictions';
import { formatRoom, formatRoomName } from './labels';
import { STAR_CURES } from './star-cures';

export const NO_CHANGEOVER_DAY_TEXT =
  'No day that is left suits everyone. These are small moves, so any quiet morning will do.';
export const AFFLICTED_ROOMS_TEXT = 'Finish any drilling or building work here by 3 February.';

function formatCureRoute({ star, from, to }: CureMove, layout: Layout): string {
  const formatLocation = ({ roomId, sector }: SectorLocation) =>
    roomId && `${formatRoom(layout, roomId)} in the ${formatSector(sector)}`;

  if (to.roomId === undefined)
    return `Take it from ${formatLocation(from)}, and put it away: star ${star} moves outside your walls.`;
  if (from.roomId === undefined) return `Bring it out for ${formatLocation(to)}.`;
  if (from.roomId !== to.roomId) return `From ${formatLocation(from)} to ${formatLocation(to)}.`;
  return `Within ${formatRoom(layout, to.roomId)}, from the ${formatSector(from.sector)} to the ${formatSector(to.sector)} of the home.`;
}

export function describeCureMove(move: CureMove, layout: Layout): { title: string; text: string } {
  return {
    title: `Star ${move.star}: ${STAR_CURES[move.star].name}`,
    text: formatCureRoute(move, layout),
  };
}

export function describeAfflictedRoom(
  { sector, roomId }: AfflictedRoom,
  layout: Layout,
  chineseYear: number,
): { title: string; text: string; explanation: Explanation } {
  const { names, explanation } = describeSectorAfflictions(sector, chineseYear);
  return {
    title: formatList(names),
    text: `${formatRoomName(layout, roomId)}, ${formatSector(sector)}`,
    explanation,
  };
}

import type { Sector } from '../../directions';
import { getOverlapArea, type Rect } from '../geometry';
import type { Room } from '../plan';
import type { SectorGrid } from '../sector-grid';
import { isIndoorRoom } from '../shapes';

export interface SectorLocation {
  sector: Sector;
  /** The main room of the sector; absent if the sector lies outside the home. */
  roomId?: string;
  areas: Rect[];
}

/** Objects for the stars belong in rooms that are lived in, wherever the sector has one. */
function getWeight({ type }: Room): number {
  return type === 'bathroom' || type === 'storage' ? 0.125 : 1;
}

export function locateSector(
  rooms: readonly Room[],
  grid: SectorGrid,
  sector: Sector,
): SectorLocation {
  const areas = grid.cells.filter((cell) => cell.sector === sector);
  const [largest] = areas
    .flatMap((cell) =>
      rooms
        .filter(isIndoorRoom)
        .map((room) => ({ room, area: Math.round(getOverlapArea(room, cell)) * getWeight(room) })),
    )
    .filter(({ area }) => area > 0)
    .sort((first, second) => second.area - first.area);
  return { sector, roomId: largest?.room.id, areas };
}

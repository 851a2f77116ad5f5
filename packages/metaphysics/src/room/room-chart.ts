import type { DerivedChart } from '../chart';
import { createRange } from '../cycle';
import { getDirectionAtBearing, SECTOR_ELEMENTS, SECTORS, type Direction } from '../directions';
import { getAnnualStars, rateStar } from '../flying-stars';
import { rateDirection } from '../kua';
import { getRoomPriorities } from './priorities';
import type { PhotographedRoom, RoomChart, RoomItem, RoomSector } from './room';

/** A phone's main camera covers about 66° along the long side of a photo. */
const HALF_FIELD_OF_VIEW_TANGENT = Math.tan((33 * Math.PI) / 180);
const VIEW_COLUMN_COUNT = 100;

/** The direction from the camera to column `x`, which is a fraction of the photo's width. */
function getDirectionAtColumn(facing: number, aspectRatio: number, x: number): Direction {
  const tangent = (2 * x - 1) * HALF_FIELD_OF_VIEW_TANGENT * Math.min(1, aspectRatio);
  return getDirectionAtBearing(facing + (Math.atan(tangent) * 180) / Math.PI);
}

function getView(facing: number, aspectRatio: number): RoomChart['view'] {
  const columns = createRange(0, VIEW_COLUMN_COUNT - 1).map((column) =>
    getDirectionAtColumn(facing, aspectRatio, (column + 0.5) / VIEW_COLUMN_COUNT),
  );
  return [...new Set(columns)].map((direction) => ({
    direction,
    from: columns.indexOf(direction) / VIEW_COLUMN_COUNT,
    to: (columns.lastIndexOf(direction) + 1) / VIEW_COLUMN_COUNT,
  }));
}

function findItemDirection(view: RoomChart['view'], { box }: RoomItem): Direction | undefined {
  return box && view.find(({ to }) => box.x + box.width / 2 <= to)?.direction;
}

/** Lays the nine sectors over a room that was photographed from near its center. */
export function getRoomChart(chart: DerivedChart, year: number, room: PhotographedRoom): RoomChart {
  const { facing, contents } = room;
  const stars = getAnnualStars(year);
  const view = facing === undefined ? [] : getView(facing, contents.aspectRatio);
  const sectors = SECTORS.map((sector): RoomSector => ({
    sector,
    element: SECTOR_ELEMENTS[sector],
    star: stars[sector],
    starRating: rateStar(stars[sector]),
    isGoodDirection:
      sector === 'C' ? undefined : rateDirection(chart.kua, sector).rating === 'good',
    furnishings: contents.items
      .filter((item) => findItemDirection(view, item) === sector)
      .map(({ furnishing }) => furnishing),
  }));
  const layout = { ...room, year, view, sectors };
  return { ...layout, priorities: getRoomPriorities(chart, layout) };
}

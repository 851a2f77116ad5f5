import { getElementBalance, type DerivedChart } from '../chart';
import { getItemAt } from '../cycle';
import { getElementRelation } from '../elements';
import { getLuckiestSectors, getSectorsOfConcern, STAR_ELEMENTS } from '../flying-stars';
import { getMansionDirection } from '../kua';
import type { Furnishing, PhotoRoomType, RoomChart, RoomPriority } from './room';

const PRIORITY_COUNT = 3;

type Room = Omit<RoomChart, 'priorities'>;
type PriorityOfRule<Rule extends RoomPriority['rule']> = Extract<RoomPriority, { rule: Rule }>;
type MainFurnishing = Pick<PriorityOfRule<'face_direction'>, 'furnishing' | 'mansion'>;

/** The piece whose direction matters most. The room type implies it, even if it is out of view. */
const MAIN_FURNISHINGS: Partial<Record<PhotoRoomType, MainFurnishing>> = {
  bedroom: { furnishing: 'bed', mansion: 'tianYi' },
  living_room: { furnishing: 'sofa', mansion: 'yanNian' },
  kitchen: { furnishing: 'stove', mansion: 'tianYi' },
  dining_room: { furnishing: 'table', mansion: 'tianYi' },
  office: { furnishing: 'desk', mansion: 'shengQi' },
};

function getDirectionPriority({ kua }: DerivedChart, main: MainFurnishing): RoomPriority {
  return { rule: 'face_direction', ...main, direction: getMansionDirection(kua, main.mansion) };
}

/** Rules about what is in the room. None fires on an absence, since the detector misses things. */
function getFormPriorities({ roomType, contents }: Room): RoomPriority[] {
  const hasItem = (furnishing: Furnishing) =>
    contents.items.some((item) => item.furnishing === furnishing);
  const priorities: RoomPriority[] = [];

  const reflector = (['mirror', 'screen'] as const).find(hasItem);
  if (reflector && (roomType === 'bedroom' || hasItem('bed')))
    priorities.push({ rule: 'cover_at_night', furnishing: reflector });
  const seat = (['bed', 'desk', 'sofa'] as const).find(hasItem);
  if (seat && hasItem('door')) priorities.push({ rule: 'see_door', furnishing: seat });
  if (hasItem('stove') && hasItem('sink')) priorities.push({ rule: 'separate_fire_and_water' });
  if (roomType === 'bathroom') priorities.push({ rule: 'close_drains' });
  return priorities;
}

/** The caution star that has furniture in it, or else one in view, or else the worse of the two. */
function getStarPriority({ year, sectors, view }: Room): PriorityOfRule<'calm_star'> {
  const priorities = getSectorsOfConcern(year).map(({ sector, star }) => ({
    rule: 'calm_star' as const,
    sector,
    star,
    furnishing: sectors.find((candidate) => candidate.sector === sector)?.furnishings[0],
  }));
  return (
    priorities.find(({ furnishing }) => furnishing !== undefined) ??
    priorities.find(({ sector }) => view.some(({ direction }) => direction === sector)) ??
    getItemAt(priorities, 0)
  );
}

/** Of the elements that the chart lacks, the scarcest in the room, for a sector that it supports. */
function getElementPriority(chart: DerivedChart, { contents, sectors }: Room): RoomPriority {
  const { missing } = getElementBalance(chart.elementScores);
  const element = getItemAt(
    [...missing].sort((left, right) => contents.palette[left] - contents.palette[right]),
    0,
  );
  const suitableSectors = sectors.filter(
    (sector) =>
      sector.starRating !== 'caution' &&
      getElementRelation(element, STAR_ELEMENTS[sector.star]) !== 'controls' &&
      ['same', 'generates'].includes(getElementRelation(element, sector.element)),
  );
  const { sector } =
    suitableSectors.find(({ isGoodDirection }) => isGoodDirection) ?? getItemAt(suitableSectors, 0);
  return { rule: 'add_element', element, sector };
}

/** The three things to do first: what was seen in the room comes before what the chart alone says. */
export function getRoomPriorities(chart: DerivedChart, room: Room): RoomPriority[] {
  const { sector, star } = getItemAt(getLuckiestSectors(chart.kua, room.year), 0);
  const mainFurnishing = MAIN_FURNISHINGS[room.roomType];
  const starPriority = getStarPriority(room);
  const isStarInView = room.view.some(({ direction }) => direction === starPriority.sector);

  const priorities: RoomPriority[] = [];
  if (room.contents.clutter === 'crowded') priorities.push({ rule: 'clear_clutter', sector });
  if (isStarInView) priorities.push(starPriority);
  priorities.push(...getFormPriorities(room));
  if (mainFurnishing) priorities.push(getDirectionPriority(chart, mainFurnishing));
  priorities.push(getElementPriority(chart, room), { rule: 'use_lucky_sector', sector, star });
  if (!isStarInView) priorities.push(starPriority);
  return priorities.slice(0, PRIORITY_COUNT);
}

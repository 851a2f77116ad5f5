import {
  getItemAt,
  getKuaDirections,
  type Furnishing,
  type Kua,
  type PhotoRoomType,
  type RoomChart,
  type RoomSector,
  type Star,
} from '@fsf/metaphysics';
import { STAR_LORE } from './stars';

interface RoomUses {
  /** The piece whose position matters most, in a room where it can be moved. */
  mainPiece?: Furnishing;
  /** For the seeker's four good directions, best first. */
  good: string[];
  /** For the other four. */
  poor: string[];
}

const ROOM_USES: Record<PhotoRoomType, RoomUses> = {
  bedroom: {
    mainPiece: 'bed',
    good: ['the bed', 'a reading chair', 'getting dressed', 'a picture to wake up to'],
    poor: [
      'the wardrobe',
      'a chest of drawers',
      'the laundry basket',
      'suitcases and spare bedding',
    ],
  },
  living_room: {
    mainPiece: 'sofa',
    good: ['the sofa', 'your own armchair', 'family photographs', 'a quiet place to read'],
    poor: ['a bookcase', 'a cabinet', 'cables and chargers', 'things that you seldom use'],
  },
  kitchen: {
    good: ['the chopping board', 'the kettle', 'a stool for company', 'your recipe books'],
    poor: ['pots and pans', 'tins and dry stores', 'cleaning things', 'the bin'],
  },
  dining_room: {
    good: ['your own chair', 'the fruit bowl', 'family photographs', 'the tea things'],
    poor: ['the sideboard', 'spare chairs', 'table linen', 'dishes that you seldom use'],
  },
  office: {
    mainPiece: 'desk',
    good: ['the desk', 'a chair to think in', 'taking calls', 'the books that you use most'],
    poor: ['the printer', 'old files', 'stationery', 'the waste-paper basket'],
  },
  bathroom: {
    good: ['what you use each morning', 'fresh towels', 'your dressing gown', 'a small plant'],
    poor: ['the laundry basket', 'spare supplies', 'cleaning things', 'the bin'],
  },
  entrance: {
    good: ['your keys', 'a bench', 'something that welcomes guests', 'the day’s post'],
    poor: ['coats', 'shoes', 'umbrellas', 'bags and boxes'],
  },
};

/** An enhancer of `STAR_LORE` is an activity that not every room allows. These suit any room. */
const LUCKY_STAR_TOUCHES: Partial<Record<Star, string>> = {
  1: 'Something in polished metal feeds the star’s Water.',
  4: 'A touch of blue waters the star’s Wood.',
  6: 'A piece of stone or pottery backs the star’s Metal.',
  8: 'Warm light feeds the star’s Earth.',
  9: 'Something green gives the star’s Fire its fuel.',
};

function isUsable({ isGoodDirection, starRating }: RoomSector): boolean {
  return isGoodDirection === true && starRating !== 'caution';
}

/** Every sector gets a different use, so that no two claim the same piece. */
function describeUse(kua: Kua, { roomType, sectors }: RoomChart, roomSector: RoomSector): string {
  if (roomSector.sector === 'C') return 'Leave the middle of the floor open.';
  const { mainPiece, good, poor } = ROOM_USES[roomType];
  const holdsMainPiece = ({ furnishings }: RoomSector) =>
    furnishings.some((furnishing) => furnishing === mainPiece);
  const rankedSectors = getKuaDirections(kua).flatMap(({ direction }) =>
    sectors.filter(({ sector }) => sector === direction),
  );

  if (!roomSector.isGoodDirection) {
    const poorSectors = rankedSectors.filter(({ isGoodDirection }) => !isGoodDirection);
    const use = getItemAt(poor, poorSectors.indexOf(roomSector));
    return holdsMainPiece(roomSector)
      ? `It isn’t one of your directions, so if you ever rearrange, use it for ${use}.`
      : `It isn’t one of your directions, so use it for ${use}.`;
  }
  if (!isUsable(roomSector)) return 'The direction suits you, but its star needs calming.';
  if (holdsMainPiece(roomSector))
    return `The direction suits you, so ${getItemAt(good, 0)} is well placed.`;

  // A main piece that is already well placed keeps the first use.
  const usableSectors = rankedSectors
    .filter(isUsable)
    .sort((first, second) => Number(holdsMainPiece(second)) - Number(holdsMainPiece(first)));
  return `The direction suits you, so it’s a place for ${getItemAt(good, usableSectors.indexOf(roomSector))}.`;
}

/** What to put in one sector of the room, and what to do about its star. */
export function describePlacement(kua: Kua, room: RoomChart, roomSector: RoomSector): string {
  const { star } = roomSector;
  return `${describeUse(kua, room, roomSector)} ${LUCKY_STAR_TOUCHES[star] ?? STAR_LORE[star].cure}`;
}

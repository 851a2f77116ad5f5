import {
  getElementBalance,
  getElementRelation,
  getItemAt,
  getRelatedElement,
  SECTOR_LIFE_AREAS,
  type ClutterLevel,
  type DerivedChart,
  type RoomChart,
  type RoomSector,
} from '@fsf/metaphysics';
import { LIFE_AREA_LORE } from './bagua';
import { ELEMENT_LORE } from './elements';
import { addArticle, ELEMENT_NAMES, formatList, formatSector, SECTOR_NAMES } from './names';
import { PHOTO_ROOM_NAMES, PRIORITY_SECTIONS } from './room';
import { describePlacement } from './room-placements';
import { describeRoomPriority } from './room-priorities';
import { STAR_LORE } from './stars';

const CLUTTER_DESCRIPTIONS: Record<ClutterLevel, string> = {
  tidy: 'It looks calm, with space for qi to move.',
  lived_in: 'It looks lived-in, with a few places where qi lingers.',
  crowded: 'It looks busy, so qi has to pick its way through.',
};

function describeOverview({ contents, view }: RoomChart): string {
  const items = contents.items.map(({ furnishing }) => addArticle(furnishing));
  const directions = view.map(({ direction }) => formatSector(direction));
  return [
    items.length > 0
      ? `This room has ${formatList(items)}.`
      : 'No furniture could be made out in this room.',
    CLUTTER_DESCRIPTIONS[contents.clutter],
    directions.length > 0
      ? `The photo looks into the ${formatList(directions)}.`
      : 'Without a facing, nothing in the photo is placed in a sector.',
  ].join(' ');
}

function describePalette(
  { yearElement }: DerivedChart,
  { contents: { palette } }: RoomChart,
): string {
  const { strongest } = getElementBalance(palette);
  const room = ELEMENT_NAMES[strongest];
  const own = ELEMENT_NAMES[yearElement];
  const support = getRelatedElement(yearElement, 'generatedBy');
  const remedy = `A little ${getItemAt(ELEMENT_LORE[support].colors, 0).name} brings in ${ELEMENT_NAMES[support]}, which feeds you.`;
  const verdicts = {
    same: 'That is your own element, so the room already feels like you.',
    generates: `${room} feeds your ${own}, so keep these colours.`,
    generatedBy: `${room} draws on your ${own}. ${remedy}`,
    controls: `${room} checks your ${own}. ${remedy}`,
    controlledBy: `Your ${own} works to hold ${room} in check. ${remedy}`,
  };
  const verdict = verdicts[getElementRelation(strongest, yearElement)];
  return `${room} colours fill ${palette[strongest]}% of the photo, and bring ${ELEMENT_LORE[strongest].quality}. ${verdict}`;
}

function composeSectorSection({ kua }: DerivedChart, room: RoomChart, roomSector: RoomSector) {
  const { sector, element, star, furnishings } = roomSector;
  const lifeArea = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]].name;
  const occupants = [
    ...furnishings.map((furnishing) => `the ${furnishing}`),
    `star ${star}, the star of ${STAR_LORE[star].theme}`,
  ];
  return {
    key: sector,
    title: `${SECTOR_NAMES[sector]} · ${lifeArea}`,
    text: `This ${ELEMENT_NAMES[element]} sector holds ${formatList(occupants)}. ${describePlacement(kua, room, roomSector)}`,
  };
}

/** What tradition says of this room for this seeker, keyed like `ROOM_SECTIONS`. */
export function composeRoomSections(chart: DerivedChart, room: RoomChart) {
  const leadingElement = ELEMENT_NAMES[getElementBalance(room.contents.palette).strongest];
  const prioritySections = room.priorities.map((priority, index) => {
    const { title, text } = describeRoomPriority(priority);
    return { key: getItemAt(PRIORITY_SECTIONS, index).key, title, text };
  });
  return [
    {
      key: 'overview',
      title: `A ${PHOTO_ROOM_NAMES[room.roomType].toLowerCase()} led by ${leadingElement}`,
      text: describeOverview(room),
    },
    ...prioritySections,
    { key: 'palette', title: 'Colours and elements', text: describePalette(chart, room) },
    ...room.sectors.map((sector) => composeSectorSection(chart, room, sector)),
  ];
}

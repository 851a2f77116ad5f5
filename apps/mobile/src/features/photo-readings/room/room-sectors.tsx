import type { RoomFacts } from '@fsf/contract/room';
import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { formatDayRange } from '@fsf/lore/dates';
import { ELEMENT_NAMES, SECTOR_NAMES } from '@fsf/lore/names';
import { STAR_RATING_NAMES } from '@fsf/lore/stars';
import {
  getChineseYearRange,
  getItemAt,
  SECTOR_LIFE_AREAS,
  SECTORS,
  type RoomSector,
  type Sector,
} from '@fsf/metaphysics';

import { GridCell } from '../../../ui/grid-cell';
import { Icon } from '../../../ui/icon';
import { CameraIcon } from '../../../ui/icons';
import { NineGrid } from '../../../ui/nine-grid';
import { RatingLabel } from '../../../ui/rating-label';
import { Row } from '../../../ui/row';
import { SectorHeading } from '../../../ui/sector-heading';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useIsNarrowScreen } from '../../../ui/use-is-narrow-screen';

type Props = { facts: RoomFacts; onSelect: (sector: RoomSector) => void };

export function RoomSectors({ facts: { sectors, view, year }, onSelect }: Props) {
  const isNarrow = useIsNarrowScreen();

  function renderCell(sector: Sector) {
    const roomSector = getItemAt(sectors, SECTORS.indexOf(sector));
    const { element, star, starRating } = roomSector;
    const lifeArea = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]].name;
    const isInView = view.some(({ direction }) => direction === sector);
    const label = `${SECTOR_NAMES[sector]}, ${lifeArea}, ${ELEMENT_NAMES[element]}, star ${star}, ${STAR_RATING_NAMES[starRating]}`;
    return (
      <GridCell
        label={isInView ? `${label}, in the photo` : label}
        rating={starRating}
        onPress={() => onSelect(roomSector)}
      >
        <Row justify="space-between">
          <SectorHeading sector={sector} />
          {isInView && <Icon icon={CameraIcon} size={isNarrow ? 14 : 17} />}
        </Row>
        <Stack align="center">
          <Text variant="row" size={isNarrow ? 16 : 18} align="center">
            {lifeArea}
          </Text>
          <Text variant="note" align="center">
            {[ELEMENT_NAMES[element], `star ${star}`].join(isNarrow ? '\n' : ' · ')}
          </Text>
        </Stack>
        <RatingLabel rating={starRating} label={STAR_RATING_NAMES[starRating]} />
      </GridCell>
    );
  }

  return (
    <>
      <Text color="secondary">Tap a sector for what to place there.</Text>
      <NineGrid renderCell={renderCell} />
      <Stack>
        <Text variant="note">{`South is at the top. Stars for ${formatDayRange(getChineseYearRange(year))}.`}</Text>
        {view.length > 0 && <Text variant="note">A camera marks each sector in your photo.</Text>}
      </Stack>
    </>
  );
}

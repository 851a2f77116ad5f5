import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { formatSector } from '@fsf/lore/names';
import { STAR_RATING_NAMES } from '@fsf/lore/stars';
import {
  SECTOR_ELEMENTS,
  SECTOR_LIFE_AREAS,
  rateStar,
  type LifeArea,
  type Sector,
  type Star,
} from '@fsf/metaphysics';

import { GridCell } from '../../ui/grid-cell';
import { Icon, type IconComponent } from '../../ui/icon';
import {
  BookOpenIcon,
  CoinsIcon,
  FlameIcon,
  HandshakeIcon,
  HeartIcon,
  OrigamiIcon,
  SailboatIcon,
  SunIcon,
  TreeIcon,
} from '../../ui/icons';
import { RatingLabel } from '../../ui/rating-label';
import { SectorHeading } from '../../ui/sector-heading';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';

const LIFE_AREA_ICONS: Record<LifeArea, IconComponent> = {
  career: SailboatIcon,
  knowledge: BookOpenIcon,
  family: TreeIcon,
  wealth: CoinsIcon,
  fame: FlameIcon,
  love: HeartIcon,
  children: OrigamiIcon,
  helpfulPeople: HandshakeIcon,
  health: SunIcon,
};

type Props = {
  sector: Sector;
  star: Star;
  hasDoor: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function LifeAreaCell({ sector, star, hasDoor, isSelected, onPress }: Props) {
  const isNarrow = useIsNarrowScreen();
  const lifeArea = SECTOR_LIFE_AREAS[sector];
  const { name } = LIFE_AREA_LORE[lifeArea];
  const rating = rateStar(star);

  return (
    <GridCell
      label={`${name}, ${formatSector(sector)}, ${STAR_RATING_NAMES[rating]}`}
      rating={rating}
      isSelected={isSelected}
      onPress={onPress}
    >
      <SectorHeading sector={sector} badge={hasDoor ? 'Door' : undefined} />
      <Stack align="center" gap="sm" style={{ flexGrow: 1, paddingVertical: SPACING.xs }}>
        <Icon
          icon={LIFE_AREA_ICONS[lifeArea]}
          color={SECTOR_ELEMENTS[sector]}
          size={26}
          strokeWidth={1.3}
        />
        <Text variant="row" size={isNarrow ? 14 : 17} align="center">
          {name}
        </Text>
      </Stack>
      <RatingLabel rating={rating} label={STAR_RATING_NAMES[rating]} />
    </GridCell>
  );
}

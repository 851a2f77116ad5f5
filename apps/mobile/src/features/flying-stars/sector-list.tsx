import { SECTOR_NAMES } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { rateStar, type Sector, type SectorStar } from '@fsf/metaphysics';

import { CharacterDisc } from '../../ui/character-disc';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { RATING_COLORS } from '../../ui/theme';

type Props = { title: string; sectors: SectorStar[]; onSelect: (sector: Sector) => void };

export function SectorList({ title, sectors, onSelect }: Props) {
  return (
    <Section title={title}>
      <Panel isFlush>
        {sectors.map(({ sector, star }, index) => (
          <ListRow
            key={sector}
            leading={
              <CharacterDisc character={String(star)} color={RATING_COLORS[rateStar(star)]} />
            }
            title={SECTOR_NAMES[sector]}
            subtitle={`The star of ${STAR_LORE[star].theme}`}
            hasDivider={index > 0}
            onPress={() => onSelect(sector)}
          />
        ))}
      </Panel>
    </Section>
  );
}

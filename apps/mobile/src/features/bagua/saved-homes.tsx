import { formatSector } from '@fsf/lore/names';

import type { StoredRecord } from '../../data/record-store';
import { CharacterDisc } from '../../ui/character-disc';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';

type Props = { homes: StoredRecord<'home'>[]; onOpen: (homeId: string) => void };

export function SavedHomes({ homes, onOpen }: Props) {
  return (
    <Section title="Your homes">
      <Panel isFlush>
        {homes.map(({ id, data }, index) => (
          <ListRow
            key={id}
            leading={<CharacterDisc character="家" color="earth" />}
            title={data.name}
            subtitle={`Front door faces ${formatSector(data.doorDirection)}`}
            hasDivider={index > 0}
            onPress={() => onOpen(id)}
          />
        ))}
      </Panel>
    </Section>
  );
}

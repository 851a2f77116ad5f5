import { TEN_GOD_LORE } from '@fsf/lore/four-pillars/ten-gods';
import { listTenGods, type Pillars } from '@fsf/metaphysics';

import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';

export function TenGodList({ pillars }: { pillars: Pillars }) {
  return (
    <>
      <Row wrap gap="xl" justify="center">
        <Term term="stem">Stems</Term>
        <Term term="branch">Branches</Term>
        <Term term="hiddenStems" />
      </Row>
      <Section title="Roles in this chart" right={<Term term="tenGods" />}>
        <Panel isFlush>
          {listTenGods(pillars).map((tenGod, index) => {
            const { name, characters, theme } = TEN_GOD_LORE[tenGod];
            return (
              <ListRow
                key={tenGod}
                title={name}
                subtitle={`Stands for ${theme}`}
                hasDivider={index > 0}
                trailing={
                  <Text variant="characters" size={18} color="secondary" aria-hidden>
                    {characters}
                  </Text>
                }
              />
            );
          })}
        </Panel>
      </Section>
    </>
  );
}

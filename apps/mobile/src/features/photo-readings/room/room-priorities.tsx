import type { Section } from '@fsf/contract/sections';
import { PRIORITY_SECTIONS } from '@fsf/lore/room';
import { Fragment } from 'react';

import { CharacterDisc } from '../../../ui/character-disc';
import { Divider } from '../../../ui/divider';
import { Panel } from '../../../ui/panel';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { getSection } from '../result/get-section';

export function RoomPriorities({ sections }: { sections: readonly Section[] }) {
  return (
    <Panel style={{ gap: SPACING.md }}>
      {PRIORITY_SECTIONS.map(({ key }) => getSection(sections, key)).map(
        ({ key, title, text }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <Row gap="md" align="flex-start">
              <CharacterDisc character={String(index + 1)} color="fire" size={32} />
              <Stack flex gap="xs" style={{ paddingTop: 6 }}>
                <Text variant="row" role="heading" aria-level={3}>
                  {title}
                </Text>
                <Text color="secondary">{text}</Text>
              </Stack>
            </Row>
          </Fragment>
        ),
      )}
    </Panel>
  );
}

import { describeElementShare } from '@fsf/lore/element-reasons';
import type { GlossaryTerm } from '@fsf/lore/glossary';
import { ELEMENT_CHARACTERS, ELEMENT_NAMES } from '@fsf/lore/names';
import { getElementShares, type CalendarDay } from '@fsf/metaphysics';
import { useState } from 'react';

import { CharacterDisc } from '../../ui/character-disc';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { TermSheet } from '../../ui/term-sheet';

export function ElementSources({ birthDate }: { birthDate: CalendarDay }) {
  const [openTerm, setOpenTerm] = useState<GlossaryTerm>();

  return (
    <Section title="Where each share comes from">
      <Panel isFlush>
        {getElementShares(birthDate).map((share, index) => {
          const { text, term } = describeElementShare(share, birthDate);
          return (
            <ListRow
              key={share.rule}
              leading={
                <CharacterDisc
                  character={ELEMENT_CHARACTERS[share.element]}
                  color={share.element}
                />
              }
              title={`${share.weight}% ${ELEMENT_NAMES[share.element]}`}
              subtitle={text}
              hasDivider={index > 0}
              onPress={() => setOpenTerm(term)}
            />
          );
        })}
      </Panel>
      {openTerm && <TermSheet isOpen term={openTerm} onClose={() => setOpenTerm(undefined)} />}
    </Section>
  );
}

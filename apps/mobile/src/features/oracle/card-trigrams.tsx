import type { Hexagram } from '@fsf/lore/hexagrams';
import { ELEMENT_NAMES } from '@fsf/lore/names';
import { TRIGRAM_LORE } from '@fsf/lore/trigrams';
import { TRIGRAM_FACTS, type Trigram } from '@fsf/metaphysics';

import { HexagramLines } from '../../ui/hexagram-lines';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

function TrigramRow({ trigram, position }: { trigram: Trigram; position: 'above' | 'below' }) {
  const { colors } = useTheme();
  const { image, chinese, pinyin, quality } = TRIGRAM_LORE[trigram];
  const { lines, element } = TRIGRAM_FACTS[trigram];

  return (
    <ListRow
      title={`${image} ${position}`}
      subtitle={`${pinyin} · ${quality} · ${ELEMENT_NAMES[element]}`}
      leading={<HexagramLines lines={lines} width={36} color={colors[element]} />}
      trailing={
        <Text variant="characters" color="secondary">
          {chinese}
        </Text>
      }
      hasDivider={position === 'below'}
    />
  );
}

export function CardTrigrams({ hexagram }: { hexagram: Hexagram }) {
  return (
    <Section title="Its two trigrams" right={<TermButton term="trigram" />}>
      <Panel isFlush>
        <TrigramRow trigram={hexagram.trigramUpper} position="above" />
        <TrigramRow trigram={hexagram.trigramLower} position="below" />
      </Panel>
    </Section>
  );
}

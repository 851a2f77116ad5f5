import { CRYSTALS } from '@fsf/lore/crystals';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { ELEMENT_NAMES } from '@fsf/lore/names';
import { ELEMENTS } from '@fsf/metaphysics';
import { useState } from 'react';

import { matchesQuery } from '../../ui/match-query';
import { SearchScreen } from '../../ui/search-screen';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { CrystalGrid } from './crystal-grid';

export function CrystalLibraryScreen() {
  const [query, setQuery] = useState('');
  const groups = ELEMENTS.map((element) => ({
    element,
    crystals: CRYSTALS.filter(
      (crystal) => crystal.element === element && matchesQuery(crystal.name, query),
    ),
  })).filter(({ crystals }) => crystals.length > 0);

  return (
    <SearchScreen
      title="Choose a crystal"
      fallbackHref="/crystals"
      query={query}
      onQueryChange={setQuery}
      data={groups}
      keyExtractor={({ element }) => element}
      initialNumToRender={2}
      contentContainerStyle={{ gap: SPACING.lg }}
      renderItem={({ item: { element, crystals } }) => (
        <Section title={`${ELEMENT_NAMES[element]} · ${ELEMENT_LORE[element].quality}`}>
          <CrystalGrid crystals={crystals} />
        </Section>
      )}
    />
  );
}

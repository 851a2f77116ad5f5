import { GLOSSARY, GLOSSARY_TERMS, type GlossaryTerm } from '@fsf/lore/glossary';
import { useState } from 'react';

import { ListRow } from '../../ui/list-row';
import { matchesQuery } from '../../ui/match-query';
import { SearchScreen } from '../../ui/search-screen';
import { TermSheet } from '../../ui/term-sheet';
import { Text } from '../../ui/text';

/** Terms whose title matches come first, then those whose text does. Each group is alphabetical. */
function searchGlossary(query: string): GlossaryTerm[] {
  const terms = [...GLOSSARY_TERMS].sort((first, second) =>
    GLOSSARY[first].title < GLOSSARY[second].title ? -1 : 1,
  );
  const titleMatches = terms.filter((term) => matchesQuery(GLOSSARY[term].title, query));
  const textMatches = terms.filter(
    (term) => !titleMatches.includes(term) && matchesQuery(GLOSSARY[term].text, query),
  );
  return [...titleMatches, ...textMatches];
}

/** Every entry opens with its definition, which ends at the first colon or full stop. */
function getDefinition(text: string): string {
  return text.replace(/[.:].*/, '');
}

export function GlossaryScreen() {
  const [query, setQuery] = useState('');
  const [openTerm, setOpenTerm] = useState<GlossaryTerm>();

  return (
    <>
      <SearchScreen
        title="Glossary"
        fallbackHref="/tools"
        query={query}
        onQueryChange={setQuery}
        data={searchGlossary(query)}
        keyExtractor={(term) => term}
        initialNumToRender={10}
        renderItem={({ item: term, index }) => {
          const { title, characters, text } = GLOSSARY[term];
          return (
            <ListRow
              title={title}
              subtitle={getDefinition(text)}
              hasDivider={index > 0}
              trailing={
                <Text variant="characters" size={17} color="secondary" aria-hidden>
                  {characters}
                </Text>
              }
              onPress={() => setOpenTerm(term)}
            />
          );
        }}
      />
      {openTerm && <TermSheet isOpen term={openTerm} onClose={() => setOpenTerm(undefined)} />}
    </>
  );
}

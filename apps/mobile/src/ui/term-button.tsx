import { GLOSSARY, type GlossaryTerm } from '@fsf/lore/glossary';
import { useState } from 'react';

import { IconButton } from './icon-button';
import { InfoIcon } from './icons';
import { TermSheet } from './term-sheet';

export function TermButton({ term }: { term: GlossaryTerm }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={InfoIcon}
        label={`About ${GLOSSARY[term].title}`}
        onPress={() => setIsOpen(true)}
      />
      <TermSheet term={term} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

import { GLOSSARY, type GlossaryTerm } from '@fsf/lore/glossary';

import { Sheet } from './sheet';
import { Text } from './text';

type Props = { term: GlossaryTerm; isOpen: boolean; onClose: () => void };

export function TermSheet({ term, isOpen, onClose }: Props) {
  const { title, characters, text } = GLOSSARY[term];

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {characters ? (
        <Text variant="characters" color="fire">
          {characters}
        </Text>
      ) : null}
      <Text variant="reading">{text}</Text>
    </Sheet>
  );
}

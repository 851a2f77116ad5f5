import { GLOSSARY, type GlossaryTerm } from '@fsf/lore/glossary';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { INLINE_TARGET } from './inline-target';
import { TermSheet } from './term-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

/** A link to a glossary entry. It is a view: place it beside a Text, not inside one. */
export function Term({ term, children }: { term: GlossaryTerm; children?: string }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint="Explains this term"
        onPress={() => setIsOpen(true)}
        style={[INLINE_TARGET, styles.link]}
      >
        <Text variant="note" style={styles.text}>
          {children ?? GLOSSARY[term].title}
        </Text>
      </Touchable>
      <TermSheet term={term} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
  text: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});

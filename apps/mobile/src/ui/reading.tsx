import type { Explanation } from '@fsf/lore/explanation';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text as NativeText } from 'react-native';

import { Text } from './text';
import { MIN_TARGET_SIZE } from './theme';
import { WhySheet } from './why-sheet';

// TalkBack exposes nested text only as a link. A browser gives keyboard activation only to a button.
const INLINE_ROLE = Platform.OS === 'web' ? 'button' : 'link';
// These keep the link with the last word. A browser would wrap a button despite the space.
const NO_BREAK_SPACE = '\u00A0';
const NO_WRAP_STYLE = Platform.select<object>({ web: { whiteSpace: 'nowrap' } });
const LINE_HEIGHT = 28;
/** Makes a paragraph of one line a full-size touch target. */
const TARGET_PADDING = (MIN_TARGET_SIZE - LINE_HEIGHT) / 2;

type Props = { why?: Explanation; align?: 'left' | 'center'; children: ReactNode };

/** A paragraph of guidance. With `why` it ends in a link, whose touch target is the paragraph. */
export function Reading({ why, align, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);

  if (!why) {
    return (
      <Text variant="reading" align={align}>
        {children}
      </Text>
    );
  }

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={openSheet} style={styles.target}>
        {({ pressed }) => (
          <Text variant="reading" align={align}>
            {children}
            <NativeText style={NO_WRAP_STYLE}>
              {NO_BREAK_SPACE}
              <Text
                variant="strong"
                color={pressed ? 'ink' : 'fire'}
                role={INLINE_ROLE}
                aria-label={why.title}
                onPress={openSheet}
                style={styles.link}
              >
                Why?
              </Text>
            </NativeText>
          </Text>
        )}
      </Pressable>
      <WhySheet explanation={why} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -TARGET_PADDING, paddingVertical: TARGET_PADDING },
  link: { lineHeight: LINE_HEIGHT, textDecorationLine: 'underline' },
});

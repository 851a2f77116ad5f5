import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { LIST_KEYBOARD_PROPS } from './list-keyboard-props';
import { CONTENT_COLUMN, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACING } from './theme';
import { useScrollEdges } from './use-scroll-edges';

type Props<Item> = Pick<ScreenFrameProps, 'header' | 'footer'> & FlatListProps<Item>;

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const { edges, scrollProps } = useScrollEdges();

  return (
    <ScreenFrame header={header} footer={footer} {...(!listProps.inverted && edges)}>
      <FlatList
        {...LIST_KEYBOARD_PROPS}
        {...scrollProps}
        {...listProps}
        contentContainerStyle={[CONTENT_COLUMN, styles.content, contentContainerStyle]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});

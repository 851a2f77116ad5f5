import { memo } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ListRenderItemInfo } from 'react-native';

import { LIST_KEYBOARD_PROPS } from './list-keyboard-props';
import { CONTENT_COLUMN, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACING } from './theme';
import { useScrollEdges } from './use-scroll-edges';

type Props<Item> = Pick<ScreenFrameProps, 'header' | 'footer'> & FlatListProps<Item>;

function ListCell<Item>({
  renderItem,
  ...info
}: Pick<FlatListProps<Item>, 'renderItem'> & ListRenderItemInfo<Item>) {
  return renderItem?.(info);
}

/** A list renders its mounted cells again with every batch that it adds. */
const MemoizedListCell = memo(ListCell) as typeof ListCell;

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  contentContainerStyle,
  renderItem,
  ...listProps
}: Props<Item>) {
  const { edges, scrollProps } = useScrollEdges();

  return (
    <ScreenFrame header={header} footer={footer} {...(!listProps.inverted && edges)}>
      <FlatList
        {...LIST_KEYBOARD_PROPS}
        {...scrollProps}
        windowSize={5}
        {...listProps}
        renderItem={(info) => <MemoizedListCell renderItem={renderItem} {...info} />}
        contentContainerStyle={[CONTENT_COLUMN, styles.content, contentContainerStyle]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});

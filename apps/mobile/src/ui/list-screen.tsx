import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { CONTENT_COLUMN, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACING } from './theme';

type Props<Item> = Pick<ScreenFrameProps, 'header' | 'footer'> & FlatListProps<Item>;

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        {...listProps}
        contentContainerStyle={[CONTENT_COLUMN, styles.content, contentContainerStyle]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});

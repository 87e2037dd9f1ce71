import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, type ScreenSlots } from './ScreenFrame';
import { SIZE, SPACING } from './tokens';
import { useContentOverflow } from './useContentOverflow';

type ListScreenProps<Item> = ScreenSlots &
  Pick<
    FlashListProps<Item>,
    | 'data'
    | 'renderItem'
    | 'keyExtractor'
    | 'onEndReached'
    | 'ListHeaderComponent'
    | 'ListEmptyComponent'
  >;

/** A screen whose content is a virtualized list. Rows are recycled, so they must be stateless. */
export function ListScreen<Item>({
  header,
  footer,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const { isOverflowing, scrollViewProps } = useContentOverflow();

  return (
    <ScreenFrame header={header} footer={footer} hasFooterDivider={isOverflowing}>
      <View onLayout={scrollViewProps.onLayout} style={styles.list}>
        <FlashList
          {...listProps}
          onContentSizeChange={scrollViewProps.onContentSizeChange}
          // The default keeps the scroll position, which hides a row that is inserted at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={RowSeparator}
          ListHeaderComponentStyle={styles.listHeader}
          contentContainerStyle={styles.content}
        />
      </View>
    </ScreenFrame>
  );
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  listHeader: { paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
});

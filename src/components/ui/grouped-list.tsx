import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { GroupSlice } from './row-group';
import { ScreenInsetsContext } from './screen';
import { InputScrollView } from './scroll-content';
import { SectionHeader } from './section';

interface GroupedListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderRow(item: Item, index: number): ReactNode;
  /** Starts a new titled card wherever the title changes. */
  getGroupTitle?(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?(): void;
  /** Scrolls a focused input clear of the keyboard. */
  hasInputs?: boolean;
  /** A change of this value, such as a new search or sort, scrolls back to the top. */
  resetKey?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualized list drawn as cards. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const {
    items,
    getKey,
    renderRow,
    getGroupTitle,
    header,
    footer,
    empty,
    onEndReached,
    hasInputs,
    resetKey,
    ref,
  } = props;
  const { bottomInset } = use(ScreenInsetsContext);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [listRef, resetKey]);

  function isGroupBoundary(item: Item, neighbor: Item | undefined): boolean {
    return neighbor === undefined || getGroupTitle?.(neighbor) !== getGroupTitle?.(item);
  }

  function renderItem({ item, index }: { item: Item; index: number }) {
    const isFirst = isGroupBoundary(item, items[index - 1]);
    return (
      <>
        {isFirst && getGroupTitle && (
          <View style={index > 0 && styles.groupGap}>
            <SectionHeader title={getGroupTitle(item)} />
          </View>
        )}
        <GroupSlice isFirst={isFirst} isLast={isGroupBoundary(item, items[index + 1])}>
          {renderRow(item, index)}
        </GroupSlice>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderScrollComponent={hasInputs ? InputScrollView : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={hasInputs ? 'none' : 'on-drag'}
      // Otherwise a row added at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  groupGap: { marginTop: SPACING.sm },
});

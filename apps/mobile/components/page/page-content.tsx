import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export type RefreshHandler = () => Promise<unknown>;

/** A fraction of the list's height: above a toast, yet low enough to keep most of a header in view. */
const REVEALED_VIEW_POSITION = 0.7;

/**
 * FlashList mounts the items within twice its `drawDistance` below the viewport. A list opens with a short distance, so
 * that opening costs little more than the visible items, and takes FlashList's native default at the first scroll.
 */
const DRAW_DISTANCES = { initial: 75, scrolled: 250 };

/** Padding that keeps scrolled content clear of the home bar and the tab bar's raised action. */
export function usePagePadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: spacing.screenPadding, paddingTop: spacing.md, paddingBottom: bottom + spacing.xxl };
}

export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}

/** Scrolling page content, with the standard gap between its children. */
export function PageScrollView({ onRefresh, children }: { onRefresh?: RefreshHandler; children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, usePagePadding()]}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

interface PageListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'testID'
> {
  header?: ReactNode;
  footer?: ReactNode;
  /** Removes the gap between items, for rows in a RowCardSegment. */
  isContiguous?: boolean;
  /** The item of `data` to scroll into view when the list loads. */
  revealedItem?: Item;
  onRefresh?: RefreshHandler;
}

/** Virtualised page content. Items are recycled, so their state belongs in the parent. */
export function PageList<Item>({
  header,
  footer,
  isContiguous,
  revealedItem,
  onRefresh,
  ...props
}: PageListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCES.initial);
  const footerStyle = [styles.content, !!props.data?.length && styles.footer];
  return (
    <FlashList
      {...props}
      ref={listRef}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_DISTANCES.scrolled)}
      onLoad={() => {
        if (revealedItem) listRef.current?.scrollToItem({ item: revealedItem, viewPosition: REVEALED_VIEW_POSITION });
      }}
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible item, which hides an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={usePagePadding()}
      refreshControl={useRefreshControl(onRefresh)}
      ItemSeparatorComponent={isContiguous ? undefined : ItemGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={footerStyle}>{footer}</View> : null}
    />
  );
}

function ItemGap() {
  return <View style={styles.itemGap} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  itemGap: { height: spacing.md },
});

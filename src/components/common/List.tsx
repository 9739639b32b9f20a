import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { useHasLayout } from '@/hooks/useHasLayout';
import { usePull } from './Screen';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  onRefresh?: () => Promise<unknown>;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A list of cards whose end scrolls clear of a floating button. */
export function List<Item>({ onRefresh, ...rest }: Props<Item>): ReactElement | null {
  const paddingBottom = useSafeAreaInsets().bottom + size.rideTarget + space.xxl;
  const refreshControl = usePull(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  // Rows that measure nothing all fit on the screen, and the list would draw every one of them.
  if (!useHasLayout()) return null;
  return (
    <FlashList
      {...rest}
      ref={list}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLoad={() => list.current?.scrollToOffset({ offset: offset.current, animated: false })}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new first row should come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
  gap: { height: space.md },
});

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { usePull } from './Screen';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  onRefresh?: () => Promise<unknown>;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A list of cards whose end scrolls clear of a floating button. */
export function List<Item>({ onRefresh, ...rest }: Props<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + size.rideTarget + space.xxl;
  return (
    <FlashList
      {...rest}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new first row should come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePull(onRefresh)}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
  gap: { height: space.md },
});

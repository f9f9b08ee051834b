import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaps } from '../theme';
import type { PullToRefresh } from './ScrollPage';

type PageListProps<Item> = FlashListProps<Item> & { pullToRefresh?: PullToRefresh };

/** The virtualized counterpart of `ScrollPage`. The header and the rows set their own top spacing. */
export default function PageList<Item>({ pullToRefresh, ...listProps }: PageListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // By default the list scrolls to follow a row that a filter or a sync moves.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pullToRefresh?.isRefreshing}
      onRefresh={pullToRefresh?.refresh}
      contentContainerStyle={{
        paddingHorizontal: gaps.page,
        paddingBottom: gaps.page + insets.bottom,
      }}
      {...listProps}
    />
  );
}

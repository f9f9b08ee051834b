import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaps } from '../theme';

export type PullToRefresh = { isRefreshing: boolean; refresh: () => void };

type ScrollPageProps = { children: ReactNode; pullToRefresh?: PullToRefresh };

/** A screen's padded, scrolling content, clear of the home bar. */
export default function ScrollPage({ children, pullToRefresh }: ScrollPageProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: gaps.page + insets.bottom }]}
      refreshControl={
        pullToRefresh && (
          <RefreshControl
            refreshing={pullToRefresh.isRefreshing}
            onRefresh={pullToRefresh.refresh}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: gaps.large, padding: gaps.page } });

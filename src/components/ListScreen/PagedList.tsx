import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View, type RefreshControlProps } from 'react-native';

import type { PagedQuery } from '@/hooks/queries/pagination';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyles, shadows, sizes, spacing } from '@/theme';

import { OfflineBanner } from '../Banner/Banner';
import { Button, type ButtonProps } from '../Button/Button';
import { EmptyState, ErrorState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { Skeleton } from '../Skeleton/Skeleton';

export type PagedListProps<Item> = {
  query: PagedQuery<Item>;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem(item: Item, index: number): ReactElement;
  /** Null shows nothing, for a list whose `children` already have content. */
  emptyState: EmptyStateProps | null;
  /** The current search text. It replaces `emptyState` with "Nothing found". */
  searchText?: string;
  offlineMessage?: string;
  floatingAction?: ButtonProps | false;
  /** Filters and other content above the rows. */
  children?: ReactNode;
};

type LayoutProps = {
  top: ReactNode;
  bottomInset: number;
  refreshAppearance: Partial<RefreshControlProps>;
};

function ListPlaceholder<Item>({
  query,
  emptyState,
  searchText,
}: PagedListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    );
  }
  if (searchText) {
    return (
      <EmptyState
        icon="search"
        title={t('common.noResultsTitle')}
        message={t('common.noResultsMessage', { searchText })}
      />
    );
  }
  return emptyState && <EmptyState {...emptyState} />;
}

export function PagedList<Item extends { id: string }>(
  props: PagedListProps<Item> & LayoutProps,
): ReactElement {
  const { query, renderItem, offlineMessage, floatingAction, children, top, bottomInset } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [buttonHeight, setButtonHeight] = useState(sizes.control);
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  useScrollToTop(listRef);

  // Rows of a hidden screen measure 0, and rounding can then make FlashList's average row height
  // negative. With that estimate an empty list would never mount its next rows.
  const isEmpty = !query.data?.length;
  useLayoutEffect(() => {
    if (isEmpty) {
      listRef.current?.clearLayoutCacheOnUpdate();
    }
  }, [isEmpty]);

  const buttonPosition = { bottom: bottomInset + spacing.lg };
  const footerSize = {
    minHeight: buttonPosition.bottom + (floatingAction ? buttonHeight + spacing.lg : 0),
  };

  return (
    <View style={styles.screen}>
      <FlashList
        ref={listRef}
        refreshControl={<RefreshControl {...refreshProps} {...props.refreshAppearance} />}
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
        // A new first row must appear, not stay hidden above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() =>
          query.hasNextPage &&
          void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
        }
        ListHeaderComponent={
          <View>
            {top}
            {(Boolean(children) || !isOnline) && (
              <View style={styles.row}>
                <OfflineBanner message={offlineMessage} />
                {children}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.row}>
            <ListPlaceholder {...props} />
          </View>
        }
        ListFooterComponent={
          <View style={footerSize}>
            {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} />}
          </View>
        }
      />
      {floatingAction && (
        <View
          style={[styles.floatingArea, buttonPosition]}
          onLayout={({ nativeEvent }) => setButtonHeight(nativeEvent.layout.height)}
        >
          <Button icon="add" {...floatingAction} style={styles.floatingButton} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  row: { gap: sizes.cardGap, paddingHorizontal: sizes.gutter, paddingBottom: sizes.cardGap },
  floatingArea: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: { boxShadow: shadows.floating },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, useTheme } from '@/theme';

import {
  DetailHeader,
  HeaderOverlap,
  OVERLAP_REFRESH_PROPS,
  type DetailHeaderProps,
} from '../DetailHeader/DetailHeader';
import { Column } from '../Layout/Layout';
import { TabHeader, type TabHeaderProps } from '../TabHeader/TabHeader';
import { PagedList, type PagedListProps } from './PagedList';

/** The list of a tab. Its header scrolls away with the rows. */
export function TabListScreen<Item extends { id: string }>({
  header,
  ...listProps
}: PagedListProps<Item> & { header: TabHeaderProps }): ReactElement {
  const statusBarSize = { height: useSafeAreaInsets().top };
  const refreshAppearance = {
    progressViewOffset: statusBarSize.height,
    tintColor: useTheme().colors.muted,
  };
  // Filters and a floating button leave little height between them.
  const compact = Boolean(listProps.children && listProps.floatingAction);
  return (
    <Column fill>
      <PagedList
        {...listProps}
        emptyState={listProps.emptyState && { compact, ...listProps.emptyState }}
        top={<TabHeader {...header} />}
        bottomInset={0}
        refreshAppearance={refreshAppearance}
      />
      <View style={[styles.statusBarBackground, statusBarSize]} />
    </Column>
  );
}

/** A list under a DetailHeader. Its first child or row overlaps the header. */
export function DetailListScreen<Item extends { id: string }>({
  header,
  ...listProps
}: PagedListProps<Item> & { header: DetailHeaderProps }): ReactElement {
  return (
    <Column fill>
      <DetailHeader {...header} />
      <PagedList
        {...listProps}
        top={<HeaderOverlap />}
        bottomInset={useSafeAreaInsets().bottom}
        refreshAppearance={OVERLAP_REFRESH_PROPS}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: brandColors.navy,
  },
});

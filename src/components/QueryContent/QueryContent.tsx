import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

import { ErrorState } from '../EmptyState/EmptyState';
import { Skeleton } from '../Skeleton/Skeleton';

type QueryContentProps<Data> = {
  query: UseQueryResult<Data>;
  unavailableMessage?: string;
  children(data: Data): ReactNode;
};

/** Renders a query's data, also when its refetch failed, and otherwise its error or a skeleton. */
export function QueryContent<Data>({
  query,
  unavailableMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <View style={styles.error}>
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          unavailableMessage={unavailableMessage}
        />
      </View>
    );
  }
  return <Skeleton cardCount={3} />;
}

const styles = StyleSheet.create({
  error: { paddingTop: sizes.headerOverlap },
});

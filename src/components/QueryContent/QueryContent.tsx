import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '../EmptyState/EmptyState';
import { Skeleton } from '../Skeleton/Skeleton';

type QueryContentProps<Data> = {
  query: UseQueryResult<Data>;
  unavailableMessage?: string;
  /** Omit it on a screen that renders something else once it has the data. */
  children?(data: Data): ReactNode;
};

/** Renders a query's data, also when its refetch failed, and otherwise its error or a skeleton. */
export function QueryContent<Data>({
  query,
  unavailableMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children?.(query.data);
  }
  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        unavailableMessage={unavailableMessage}
      />
    );
  }
  return <Skeleton cardCount={3} />;
}

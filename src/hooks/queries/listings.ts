import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { deleteListing, getListing, listListings, reserveListing } from '@/api/services/listings';
import type { Listing, QueryParams } from '@/api/types';

import { showErrorToast } from '../toast';
import { useDetailQuery } from './detail';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';

const LIST_KEY = ['listings', 'list'];

function getDetailKey(id: string): QueryKey {
  return ['listings', 'detail', id];
}

export function useListings(filters: QueryParams<'listListings'>): PagedQuery<Listing> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (cursor) => listListings({ ...filters, cursor }),
    offlinePriority: filters.q ? undefined : 'normal',
  });
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useDetailQuery({
    queryKey: getDetailKey(id),
    queryFn: () => getListing(id),
    findCachedItem: (queryClient) => findListItem<Listing>(queryClient, LIST_KEY, id),
    meta: { offlinePriority: 'low' },
  });
}

/** Returns a function that shows the result of a write on every screen and refetches the lists. */
export function useCacheListing(): (listing: Listing) => void {
  const queryClient = useQueryClient();
  return (listing) => {
    queryClient.setQueryData(getDetailKey(listing.id), listing);
    updateListItem(queryClient, LIST_KEY, listing.id, listing);
    void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
}

export function useReserveListing(listing: Listing): UseMutationResult<Listing, Error, boolean> {
  const queryClient = useQueryClient();
  const queryKey = getDetailKey(listing.id);
  return useMutation({
    mutationFn: (reserved) => reserveListing(listing.id, { reserved }),
    scope: { id: listing.id },
    async onMutate(reserved) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { ...listing, reserved });
    },
    onSuccess: useCacheListing(),
    onError(error, reserved) {
      queryClient.setQueryData(queryKey, { ...listing, reserved: !reserved });
      showErrorToast(error);
    },
  });
}

export function useDeleteListing(id: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteListing(id),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['listings'] }),
  });
}

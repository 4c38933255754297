import { useMutation, useQueryClient } from '@tanstack/react-query';
import type {
  QueryClient,
  QueryKey,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import {
  closeListing,
  createListing,
  deleteListing,
  getListing,
  listListings,
  removeListing,
  reopenListing,
  reserveListing,
  updateListing,
} from '@/api/services/listings';
import type { Listing, QueryParams } from '@/api/types';

import { showErrorToast } from '../toast';
import { useDetailQuery } from './detail';
import { refetchFlags } from './flags';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';
import { createWriteHook } from './writes';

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

/** Shows the result of a write on every screen and refetches the lists. */
function storeListing(queryClient: QueryClient, listing: Listing): void {
  queryClient.setQueryData(getDetailKey(listing.id), listing);
  updateListItem(queryClient, LIST_KEY, listing.id, listing);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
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
    onSuccess: (saved) => storeListing(queryClient, saved),
    onError(error, reserved) {
      queryClient.setQueryData(queryKey, { ...listing, reserved: !reserved });
      showErrorToast(error);
    },
  });
}

export const useCreateListing = createWriteHook(createListing, storeListing);
export const useUpdateListing = createWriteHook(updateListing, storeListing);
export const useCloseListing = createWriteHook(closeListing, storeListing);
export const useReopenListing = createWriteHook(reopenListing, storeListing);

export const useRemoveListing = createWriteHook(removeListing, (queryClient, listing) => {
  storeListing(queryClient, listing);
  refetchFlags(queryClient);
});

export const useDeleteListing = createWriteHook(deleteListing, (queryClient) =>
  queryClient.invalidateQueries({ queryKey: ['listings'] }),
);

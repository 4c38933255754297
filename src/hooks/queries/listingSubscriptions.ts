import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';

import { listListingSubscriptions, setListingSubscription } from '@/api/services/listings';
import type { ListingSubscription, SetListingSubscriptionRequest } from '@/api/types';

import { showErrorToast } from '../toast';

const subscriptionsQuery = queryOptions({
  queryKey: ['listings', 'subscriptions'],
  queryFn: async () => (await listListingSubscriptions()).items,
  meta: { offlinePriority: 'low' },
});

type ListingSubscriptions = {
  isSubscribed(topic: ListingSubscription): boolean;
  setSubscribed(topic: ListingSubscription, subscribed: boolean): void;
};

/** A change shows at once, and is rolled back with an error toast when its request fails. */
export function useListingSubscriptions(): ListingSubscriptions {
  const queryClient = useQueryClient();
  const { queryKey } = subscriptionsQuery;
  const { data: topics = [] } = useQuery(subscriptionsQuery);

  function updateCache({ subscribed, ...topic }: SetListingSubscriptionRequest): void {
    queryClient.setQueryData(queryKey, (cachedTopics = []) => [
      ...cachedTopics.filter((cachedTopic) => !isEqual(cachedTopic, topic)),
      ...(subscribed ? [topic] : []),
    ]);
  }

  const { mutate } = useMutation({
    mutationFn: setListingSubscription,
    mutationKey: queryKey,
    scope: { id: 'listingSubscriptions' },
    async onMutate(request) {
      await queryClient.cancelQueries({ queryKey });
      updateCache(request);
    },
    onSuccess({ items }) {
      // An earlier response lacks the changes that are still queued behind it.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        queryClient.setQueryData(queryKey, items);
      }
    },
    onError(error, request) {
      updateCache({ ...request, subscribed: !request.subscribed });
      showErrorToast(error);
    },
  });

  return {
    isSubscribed: (topic) => topics.some((subscribedTopic) => isEqual(subscribedTopic, topic)),
    setSubscribed: (topic, subscribed) => mutate({ ...topic, subscribed }),
  };
}

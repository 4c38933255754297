import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingSubscription } from '@/api/types';
import { Card, SwitchRow } from '@/components';
import { useListingSubscriptions } from '@/hooks/queries/listingSubscriptions';

import { formatTopic } from './appearance';

export function SubscriptionCard({ topic }: { topic: ListingSubscription }): ReactElement {
  const { t } = useTranslation();
  const { isSubscribed, setSubscribed } = useListingSubscriptions();
  return (
    <Card>
      <SwitchRow
        title={t('listings.follow.topic', { topicName: formatTopic(topic) })}
        subtitle={t('listings.follow.hint')}
        value={isSubscribed(topic)}
        onChange={(subscribed) => setSubscribed(topic, subscribed)}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingSubscription } from '@/api/types';
import { Card, SwitchRow } from '@/components';
import { useListingSubscriptions } from '@/hooks/queries/listingSubscriptions';

export function SubscriptionCard({ topic }: { topic: ListingSubscription }): ReactElement {
  const { t } = useTranslation();
  const { isSubscribed, setSubscribed } = useListingSubscriptions();
  const topicName = t(`listings.topics.${topic.kind}.${topic.category}`);
  return (
    <Card>
      <SwitchRow
        title={t('listings.follow.topic', { topicName })}
        subtitle={t('listings.follow.hint')}
        value={isSubscribed(topic)}
        onChange={(subscribed) => setSubscribed(topic, subscribed)}
      />
    </Card>
  );
}

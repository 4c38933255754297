import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listingCategoryValues } from '@/api/generated/schema';
import type { ListingSubscription } from '@/api/types';
import { AppText, Card, ListRow, Sheet, SwitchRow } from '@/components';
import { useListingSubscriptions } from '@/hooks/queries/listingSubscriptions';
import { joinCaption } from '@/i18n/formatters';

import { CATEGORY_APPEARANCES, formatTopic, KINDS_IN_DISPLAY_ORDER } from './appearance';

const TOPICS: ListingSubscription[] = KINDS_IN_DISPLAY_ORDER.flatMap((kind) =>
  listingCategoryValues.map((category) => ({ kind, category })),
);

/** Names the user's subscriptions and opens a sheet with a switch for each kind and category. */
export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { isSubscribed, setSubscribed } = useListingSubscriptions();
  const summary = joinCaption(...TOPICS.filter(isSubscribed).map(formatTopic));

  return (
    <>
      <Card>
        <ListRow
          icon="notifications"
          title={t('listings.follow.title')}
          subtitle={summary || t('listings.follow.hint')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <Sheet visible={isOpen} title={t('listings.follow.title')} onClose={() => setIsOpen(false)}>
        <AppText color="secondary">{t('listings.follow.explanation')}</AppText>
        {TOPICS.map((topic) => (
          <SwitchRow
            key={`${topic.kind}:${topic.category}`}
            {...CATEGORY_APPEARANCES[topic.category]}
            title={formatTopic(topic)}
            value={isSubscribed(topic)}
            onChange={(subscribed) => setSubscribed(topic, subscribed)}
          />
        ))}
      </Sheet>
    </>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listingCategoryValues } from '@/api/generated/schema';
import type { Listing } from '@/api/types';
import { useConfirm } from '@/components';
import { useCreateListing } from '@/hooks/queries/listings';
import { useListingSubscriptions } from '@/hooks/queries/listingSubscriptions';
import { showToast } from '@/hooks/toast';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { formatTopic } from './appearance';
import { ListingForm } from './ListingForm';
import { getMatchingTopic } from './listingRules';

/** The parameters `kind` and `category` preselect those fields. */
export function NewListingScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string; category?: string }>();
  const building = useActiveBuilding();
  const createListing = useCreateListing();
  const requestConfirmation = useConfirm();
  const { isSubscribed, setSubscribed } = useListingSubscriptions();

  async function openPostedListing(listing: Listing): Promise<void> {
    router.replace(`/listings/${listing.id}`);
    const topic = getMatchingTopic(listing);
    if (isSubscribed(topic)) {
      showToast(t('listings.posted'));
      return;
    }
    const isConfirmed = await requestConfirmation({
      icon: 'checkmark-circle',
      tone: 'success',
      title: t('listings.posted'),
      message: t(`listings.follow.suggestion.${topic.kind}`, {
        topicName: formatTopic(topic),
      }),
      confirmLabel: t('listings.follow.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      setSubscribed(topic, true);
    }
  }

  return (
    <ListingForm
      key={building.id}
      title={t('listings.newListing')}
      subtitle={building.name}
      hint={t('listings.form.newHint', { buildingName: building.name })}
      submitLabel={t('listings.post')}
      draftKey={`listing:new:${building.id}`}
      initialValues={{
        kind: params.kind === 'wanted' ? 'wanted' : 'offered',
        category: listingCategoryValues.find((value) => value === params.category) ?? null,
        title: '',
        body: '',
        price: '',
        photos: [],
      }}
      saveListing={(content, clientId) =>
        createListing({ ...content, clientId, buildingId: building.id })
      }
      onSaved={openPostedListing}
    />
  );
}

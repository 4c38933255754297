import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState, goBack, QueryContent } from '@/components';
import { useListing, useUpdateListing } from '@/hooks/queries/listings';
import { showToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ListingForm } from './ListingForm';

export function EditListingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useCurrentUser().id;
  const query = useListing(id);
  const updateListing = useUpdateListing();
  const listing = query.data;

  if (listing?.authorId !== userId || listing.status === 'removed') {
    return (
      <DetailScreen title={t('listings.editListing')}>
        <QueryContent query={query} unavailableMessage={t('listings.unavailable')}>
          {({ authorId }) => (
            <EmptyState
              icon="lock-closed"
              title={t('common.unavailableTitle')}
              message={t(
                authorId === userId ? 'listings.errors.listing_removed' : 'listings.authorOnly',
              )}
            />
          )}
        </QueryContent>
      </DetailScreen>
    );
  }

  return (
    <ListingForm
      title={t('listings.editListing')}
      subtitle={listing.title}
      hint={t('listings.form.editHint')}
      submitLabel={t('common.save')}
      draftKey={`listing:${id}`}
      initialValues={{
        ...pick(listing, ['kind', 'category', 'title', 'body', 'price']),
        photos: listing.photoKeys,
      }}
      saveListing={(content) => updateListing(id, content)}
      onSaved={() => {
        goBack();
        showToast(t('common.saved'));
      }}
    />
  );
}

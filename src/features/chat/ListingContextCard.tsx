import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingContext } from '@/api/types';
import { Card, Chevron, ListRow } from '@/components';
import { ListingThumbnail } from '@/features/listings/ListingThumbnail';
import { joinCaption } from '@/i18n/formatters';

/** The listing that a conversation is about. */
export function ListingContextCard({ listing }: { listing: ListingContext }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/listings/${listing.id}`)} style={styles.card}>
      <ListRow
        leading={
          <ListingThumbnail category={listing.category} photoKey={listing.photoKey} size={48} />
        }
        title={listing.title}
        subtitle={joinCaption(t(`listings.kinds.${listing.kind}`), listing.price)}
        trailing={<Chevron />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 10 } });

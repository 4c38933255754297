import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingContext } from '@/api/types';
import { AppText, Card, Chevron, Column, Row } from '@/components';
import { ListingThumbnail } from '@/features/listings/ListingThumbnail';
import { joinCaption } from '@/i18n/formatters';

/** The listing that a conversation is about. It does not scroll away, so its texts do not wrap. */
export function ListingContextCard({ listing }: { listing: ListingContext }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/listings/${listing.id}`)} style={styles.card}>
      <Row gap="md">
        <ListingThumbnail category={listing.category} photoKey={listing.photoKey} size={48} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {listing.title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {joinCaption(t(`listings.kinds.${listing.kind}`), listing.price)}
          </AppText>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 10 } });

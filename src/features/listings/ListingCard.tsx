import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Listing } from '@/api/types';
import { AppText, Card, Column, Row } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatRelativeTime, joinCaption } from '@/i18n/formatters';

import { ListingBadges } from './ListingBadges';
import { ListingThumbnail } from './ListingThumbnail';

export function ListingCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const isAuthor = useCurrentUser().id === listing.authorId;
  return (
    <Card onPress={() => router.push(`/listings/${listing.id}`)} style={styles.card}>
      <Row gap="md" align="flex-start">
        <ListingThumbnail category={listing.category} photoKey={listing.photoKeys[0]} size={92} />
        <Column fill gap="xs">
          <ListingBadges listing={listing} />
          <AppText variant="title" numberOfLines={2}>
            {listing.title}
          </AppText>
          {listing.price !== '' && <AppText variant="bodyStrong">{listing.price}</AppText>}
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {joinCaption(
              t(`listings.categories.${listing.category}`),
              isAuthor ? t('listings.you') : listing.author.displayName,
              formatRelativeTime(listing.createdAt),
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 10 } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/types';
import { AppText, Avatar, Badge, Card, Column, ListRow, Row } from '@/components';
import { countDaysFromToday, formatRelativeTime, joinCaption } from '@/i18n/formatters';
import { createStyles, spacing } from '@/theme';

import { ListingBadges } from './ListingBadges';
import { ListingGallery } from './ListingGallery';
import { getCurrentStatus } from './listingRules';

const EXPIRY_WARNING_DAYS = 3;

export function ListingSummary({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author } = listing;
  const remainingDayCount = countDaysFromToday(listing.expiresAt);

  return (
    <Card>
      <ListingGallery listing={listing} />
      <Row wrap justify="space-between">
        <ListingBadges listing={listing} />
        {getCurrentStatus(listing) === 'open' && (
          <Badge
            icon="time-outline"
            tone={remainingDayCount <= EXPIRY_WARNING_DAYS ? 'warning' : 'neutral'}
            label={t('listings.daysLeft', { count: remainingDayCount })}
          />
        )}
      </Row>
      <Column gap="xs">
        <AppText role="heading" variant="headlineSmall">
          {listing.title}
        </AppText>
        {listing.price !== '' && (
          <AppText variant="titleMedium" color="primary">
            {listing.price}
          </AppText>
        )}
      </Column>
      {listing.body !== '' && (
        <AppText selectable variant="reading">
          {listing.body}
        </AppText>
      )}
      <Column style={styles.author}>
        <ListRow
          leading={<Avatar name={author.displayName} />}
          title={author.displayName}
          subtitle={joinCaption(
            author.role ? t(`common.roles.${author.role}`) : t('common.formerMember'),
            formatRelativeTime(listing.createdAt),
          )}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  author: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));

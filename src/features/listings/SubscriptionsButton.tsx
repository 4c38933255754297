import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listingCategoryValues } from '@/api/generated/schema';
import { AppText, Chip, Column, IconButton, Row, SectionHeader, Sheet } from '@/components';
import { useListingSubscriptions } from '@/hooks/queries/listingSubscriptions';
import { createStyles, spacing } from '@/theme';

import { CATEGORY_APPEARANCE, KINDS_IN_DISPLAY_ORDER } from './appearance';

/** Opens a sheet with a checkbox for each kind and category. */
export function SubscriptionsButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { isSubscribed, setSubscribed } = useListingSubscriptions();

  return (
    <>
      <IconButton
        icon="notifications-outline"
        color="link"
        label={t('listings.follow.title')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet visible={isOpen} title={t('listings.follow.title')} onClose={() => setIsOpen(false)}>
        <AppText color="secondary">{t('listings.follow.explanation')}</AppText>
        {KINDS_IN_DISPLAY_ORDER.map((kind) => (
          <Column key={kind} gap="xs" style={styles.section}>
            <SectionHeader title={t(`listings.kinds.${kind}`)} />
            <Row wrap role="group" aria-label={t(`listings.kinds.${kind}`)} style={styles.chips}>
              {listingCategoryValues.map((category) => {
                const selected = isSubscribed({ kind, category });
                return (
                  <Chip
                    key={category}
                    role="checkbox"
                    icon={selected ? 'checkmark' : CATEGORY_APPEARANCE[category].icon}
                    label={t(`listings.categories.${category}`)}
                    selected={selected}
                    onPress={() => setSubscribed({ kind, category }, !selected)}
                  />
                );
              })}
            </Row>
          </Column>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: { marginVertical: -spacing.xs, backgroundColor: tones.primary.tint },
  section: { marginTop: spacing.sm },
  chips: { rowGap: 0 },
}));

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flag, FlagTargetType } from '@/api/types';
import { AppText, Avatar, Button, Card, Column, ListRow, PhotoGrid, Row } from '@/components';
import type { IconName } from '@/components';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatRelativeTime, joinCaption } from '@/i18n/formatters';
import { createStyles, radius, spacing } from '@/theme';

import { CloseFlagButton } from './CloseFlagButton';

const TARGET_ICONS: Record<FlagTargetType, IconName> = {
  listing: 'pricetags',
  message: 'chatbubble',
  member: 'person',
};

function FlaggedContent({ flag }: { flag: Flag }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.content}>
      {flag.title !== '' && <AppText variant="title">{flag.title}</AppText>}
      {flag.text !== '' && <AppText>{flag.text}</AppText>}
      <PhotoGrid photos={flag.photoKeys} />
      {flag.targetType === 'listing' && (
        <Button
          compact
          variant="text"
          label={t('moderation.openListing')}
          onPress={() => router.push(`/listings/${flag.targetId}`)}
          style={styles.listingLink}
        />
      )}
    </Column>
  );
}

type FlagCardProps = { flag: Flag; onRemoveListing(): void };

/** It holds the state of its requests, so give it a key in a list that recycles rows. */
export function FlagCard({ flag, onRemoveListing }: FlagCardProps): ReactElement {
  const { t } = useTranslation();
  const building = useMemberBuilding(flag.buildingId);
  const { subject, subjectMembershipId, flaggedBy } = flag;

  return (
    <Card>
      <ListRow
        icon={TARGET_ICONS[flag.targetType]}
        tone="warning"
        title={t(`moderation.reasons.${flag.reason}`)}
        subtitle={joinCaption(t(`moderation.targets.${flag.targetType}`), building?.name)}
      />
      <Column>
        {flag.note !== '' && <AppText>{t('moderation.quotedNote', { note: flag.note })}</AppText>}
        <AppText variant="caption" color="muted">
          {joinCaption(
            t('moderation.flaggedBy', { name: flaggedBy?.displayName ?? t('common.formerMember') }),
            formatRelativeTime(flag.createdAt),
          )}
        </AppText>
      </Column>
      {flag.targetType !== 'member' && <FlaggedContent flag={flag} />}
      <ListRow
        leading={<Avatar name={subject.displayName} />}
        title={subject.displayName}
        subtitle={joinCaption(
          t(`moderation.subjects.${flag.targetType}`),
          subject.role ? t(`common.roles.${subject.role}`) : t('common.formerMember'),
        )}
        onPress={
          subjectMembershipId
            ? () => router.push(`/manage/members/${subjectMembershipId}`)
            : undefined
        }
      />
      <Row wrap>
        <CloseFlagButton flagId={flag.id} resolution="dismiss" />
        {flag.targetType === 'message' && (
          <CloseFlagButton flagId={flag.id} resolution="removeMessage" />
        )}
        {flag.targetType === 'listing' && (
          <Button
            compact
            grow
            variant="dangerOutline"
            label={t('moderation.removeListing.action')}
            onPress={onRemoveListing}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.field },
  listingLink: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginVertical: -spacing.sm },
}));

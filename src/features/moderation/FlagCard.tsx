import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flag, FlagTargetType } from '@/api/types';
import { AppText, Avatar, Button, Card, Column, ListRow, PhotoGrid, Row } from '@/components';
import type { IconName } from '@/components';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatRelativeTime, joinCaption } from '@/i18n/formatters';
import { createStyles, radius, spacing } from '@/theme';

export type FlagResolution = 'dismiss' | 'removeListing' | 'removeMessage';

const TARGETS: Record<FlagTargetType, { icon: IconName; removal?: FlagResolution }> = {
  listing: { icon: 'pricetags', removal: 'removeListing' },
  message: { icon: 'chatbubble', removal: 'removeMessage' },
  member: { icon: 'person' },
};

function FlaggedContent({ flag }: { flag: Flag }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.content}>
      {flag.title !== '' && <AppText variant="title">{flag.title}</AppText>}
      {flag.text !== '' && <AppText>{flag.text}</AppText>}
      <PhotoGrid key={flag.id} photos={flag.photoKeys} />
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

type FlagCardProps = { flag: Flag; onResolve(resolution: FlagResolution): void };

export function FlagCard({ flag, onResolve }: FlagCardProps): ReactElement {
  const { t } = useTranslation();
  const building = useMemberBuilding(flag.buildingId);
  const { icon, removal } = TARGETS[flag.targetType];
  const { subject, subjectMembershipId, flaggedBy } = flag;

  return (
    <Card>
      <ListRow
        icon={icon}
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
        <Button
          compact
          grow
          variant="outline"
          label={t('moderation.dismiss.action')}
          onPress={() => onResolve('dismiss')}
        />
        {removal && (
          <Button
            compact
            grow
            variant="dangerOutline"
            label={t(`moderation.${removal}.action`)}
            onPress={() => onResolve(removal)}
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

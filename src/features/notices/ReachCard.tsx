import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNoticePdfUrl } from '@/api/services/notices';
import type { Notice, NoticeReach } from '@/api/types';
import {
  AppText,
  Badge,
  Button,
  Card,
  ErrorBanner,
  ListRow,
  Row,
  SectionHeader,
  Sheet,
  useConfirmedAction,
} from '@/components';
import { useShareGeneratedFile } from '@/hooks/queries/cachedFiles';
import { useNoticeReach, useRemindUnreadMembers } from '@/hooks/queries/notices';
import { showErrorToast } from '@/hooks/toast';
import { formatDateTime } from '@/i18n/formatters';
import { createStyles, radius, useTheme, type Tone } from '@/theme';

function ReachChart({ reach }: { reach: NoticeReach }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const segments: { name: 'read' | 'unread' | 'withoutApp'; tone: Tone; count: number }[] = [
    { name: 'read', tone: 'success', count: reach.readUnitCount },
    { name: 'unread', tone: 'primary', count: reach.unreadUnitCount },
    { name: 'withoutApp', tone: 'warning', count: reach.unitsWithoutApp.length },
  ];
  const barStyles = segments
    .filter(({ count }) => count > 0)
    .map(({ tone, count }) => ({ flex: count, backgroundColor: tones[tone].solid }));
  return (
    <>
      <View aria-hidden style={useStyles().bar}>
        {barStyles.map((style) => (
          <View key={style.backgroundColor} style={style} />
        ))}
      </View>
      <Row wrap gap="xs">
        {segments.map(({ name, tone, count }) => (
          <Badge key={name} tone={tone} label={t(`notices.reach.${name}`, { count })} />
        ))}
      </Row>
    </>
  );
}

function UnitsWithoutApp({ unitLabels }: { unitLabels: string[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('notices.reach.unitsWithoutApp');
  return (
    <>
      <ListRow
        icon="mail"
        tone="warning"
        title={title}
        subtitle={t('notices.reach.unitsWithoutAppHint')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <AppText color="secondary">{t('notices.reach.unitsWithoutAppMessage')}</AppText>
        <AppText selectable variant="reading">
          {unitLabels.map((label) => `•  ${label}`).join('\n')}
        </AppText>
      </Sheet>
    </>
  );
}

function RemindButton({ noticeId }: { noticeId: string }): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun, isPending } = useConfirmedAction(showErrorToast);
  const remindUnreadMembers = useRemindUnreadMembers(noticeId).mutateAsync;

  function confirmReminder(): Promise<void> {
    return confirmAndRun({
      icon: 'notifications',
      tone: 'primary',
      title: t('notices.reach.remindTitle'),
      message: t('notices.reach.remindMessage'),
      confirmLabel: t('notices.reach.remindConfirm'),
      successMessage: t('notices.reach.reminderSent'),
      run: remindUnreadMembers,
    });
  }

  return (
    <Button
      compact
      grow
      variant="outline"
      label={t('notices.reach.remind')}
      loading={isPending}
      onPress={confirmReminder}
    />
  );
}

/** Shows staff which units a notice has reached, and the two ways to reach the others. */
export function ReachCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useNoticeReach(notice.id);
  const { shareFile, isPending } = useShareGeneratedFile();
  const reach = notice.scheduled ? undefined : data;
  const pdfFile = {
    url: getNoticePdfUrl(notice.id),
    fileName: `${notice.title}.pdf`,
    mimeType: 'application/pdf',
  };

  return (
    <Card>
      <SectionHeader title={t('notices.reach.title')}>
        <Badge icon="lock-closed" label={t('notices.reach.staffOnly')} />
      </SectionHeader>
      {notice.scheduled && <AppText color="secondary">{t('notices.reach.scheduled')}</AppText>}
      {!data && <ErrorBanner error={error} />}
      {reach && <ReachChart reach={reach} />}
      {reach && reach.unitsWithoutApp.length > 0 && (
        <UnitsWithoutApp unitLabels={reach.unitsWithoutApp} />
      )}
      {reach?.remindedAt && (
        <AppText variant="caption" color="secondary">
          {t('notices.reach.remindedAt', { time: formatDateTime(reach.remindedAt) })}
        </AppText>
      )}
      <Row wrap>
        {reach?.remindedAt === null && reach.unreadUnitCount > 0 && (
          <RemindButton noticeId={notice.id} />
        )}
        <Button
          compact
          grow
          variant="outline"
          icon="print-outline"
          label={t('notices.reach.print')}
          loading={isPending}
          onPress={() => shareFile(pdfFile)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));

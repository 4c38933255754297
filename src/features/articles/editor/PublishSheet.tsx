import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArticleAudience } from '@/api/types';
import { AppText, Button, Column, DateTimeField, ListRow, Sheet, Skeleton } from '@/components';
import { useScheduledArticles } from '@/hooks/queries/managedArticles';
import { formatDateTime, getDeviceTimeZone } from '@/i18n/formatters';

import { findNextFreeSlot, getArticleStatus, PUBLISH_NOW } from './schedule';

type ChoiceProps = { onChoose(publishedAt: string): void };

function NextFreeWeekRow({ onChoose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { data: scheduledArticles, isPending, refetch } = useScheduledArticles();
  if (isPending) {
    return <Skeleton cardCount={1} />;
  }
  const slot =
    scheduledArticles &&
    findNextFreeSlot(compact(scheduledArticles.map(({ publishedAt }) => publishedAt)));
  return (
    <ListRow
      icon="calendar"
      tone="accent"
      title={t('articles.publish.nextFreeWeek')}
      subtitle={slot ? formatDateTime(slot) : t('articles.publish.scheduleUnavailable')}
      onPress={() => (slot ? onChoose(slot) : refetch())}
    />
  );
}

function CustomTimeFields({ onChoose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitTime(): void {
    setIsSubmitted(true);
    if (time !== null && getArticleStatus(time) === 'scheduled') {
      onChoose(time);
    }
  }

  return (
    <>
      <DateTimeField
        label={t('articles.publish.customTime')}
        value={time}
        onChange={setTime}
        // An article belongs to no building, so its times are in the phone's time zone.
        timeZone={getDeviceTimeZone()}
        minimumDate={new Date()}
        error={
          isSubmitted && getArticleStatus(time) !== 'scheduled'
            ? 'article_schedule_not_future'
            : undefined
        }
      />
      <Button variant="outline" label={t('articles.publish.schedule')} onPress={submitTime} />
    </>
  );
}

type PublishSheetProps = ChoiceProps & {
  visible: boolean;
  audience: ArticleAudience;
  onClose(): void;
};

export function PublishSheet({
  visible,
  audience,
  onChoose,
  onClose,
}: PublishSheetProps): ReactElement {
  const { t } = useTranslation();

  function chooseTime(publishedAt: string): void {
    onClose();
    onChoose(publishedAt);
  }

  return (
    <Sheet visible={visible} title={t('articles.publish.title')} onClose={onClose}>
      <Column gap="lg">
        <AppText color="secondary">{t(`articles.editor.audienceHints.${audience}`)}</AppText>
        <ListRow
          icon="paper-plane"
          title={t('articles.publish.now')}
          subtitle={t('articles.publish.nowDescription')}
          onPress={() => chooseTime(PUBLISH_NOW)}
        />
        <NextFreeWeekRow onChoose={chooseTime} />
        <CustomTimeFields onChoose={chooseTime} />
      </Column>
    </Sheet>
  );
}

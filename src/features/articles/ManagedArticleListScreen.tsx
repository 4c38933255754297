import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { articleStatusValues } from '@/api/generated/schema';
import type { ManagedArticleSummary } from '@/api/types';
import {
  AppText,
  Badge,
  Card,
  Column,
  DetailListScreen,
  Row,
  SegmentedControl,
} from '@/components';
import { useManagedArticles } from '@/hooks/queries/managedArticles';
import { formatDate, formatDateTime, formatRelativeTime, joinCaption } from '@/i18n/formatters';

import { ArticleThumbnail } from './ArticleCover';

const STATUS_ICONS = { draft: 'create', scheduled: 'calendar', published: 'book' } as const;

type ArticleProps = { article: ManagedArticleSummary };

function StatusBadges({ article }: ArticleProps): ReactElement {
  const { t } = useTranslation();
  const { status, publishedAt, updatedAt, readerCount } = article;
  if (publishedAt === null) {
    return (
      <Badge
        icon="create"
        label={t('articles.manage.edited', { time: formatRelativeTime(updatedAt) })}
      />
    );
  }
  if (status === 'scheduled') {
    return <Badge icon="calendar" tone="accent" label={formatDateTime(publishedAt)} />;
  }
  return (
    <>
      <Badge
        icon="eye"
        tone="success"
        label={t('articles.manage.readers', { count: readerCount })}
      />
      <Badge label={formatDate(publishedAt)} />
    </>
  );
}

function ManagedArticleCard({ article }: ArticleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/manage/articles/${article.id}`)}>
      <Row gap="md" align="flex-start">
        <ArticleThumbnail topic={article.topic} photo={article.coverKey} />
        <Column fill gap="xs">
          <AppText variant="title">{article.title || t('articles.manage.untitled')}</AppText>
          <AppText variant="caption" color="secondary">
            {joinCaption(
              t(`articles.audiences.${article.audience}`),
              article.locales.map((locale) => t(`articles.languages.${locale}`)).join(', '),
            )}
          </AppText>
          <Row wrap gap="xs">
            <StatusBadges article={article} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function ManagedArticleListScreen(): ReactElement {
  const { t } = useTranslation();
  // A route parameter, so that the editor can return to the list that has its article.
  const params = useLocalSearchParams<{ status?: string }>();
  const status = articleStatusValues.find((value) => value === params.status) ?? 'draft';
  return (
    <DetailListScreen
      header={{ title: t('navigation.articles'), subtitle: t('articles.manage.subtitle') }}
      query={useManagedArticles(status)}
      renderItem={(article) => <ManagedArticleCard article={article} />}
      emptyState={{
        icon: STATUS_ICONS[status],
        title: t(`articles.manage.empty.${status}.title`),
        message: t(`articles.manage.empty.${status}.message`),
      }}
      floatingAction={{
        label: t('articles.manage.add'),
        onPress: () => router.push('/manage/articles/templates'),
      }}
    >
      <SegmentedControl
        raised
        label={t('articles.manage.status')}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
        options={articleStatusValues.map((value) => ({
          value,
          label: t(`articles.manage.statuses.${value}`),
        }))}
      />
    </DetailListScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Article } from '@/api/types';
import {
  Banner,
  Column,
  DetailScreen,
  OfflineBanner,
  QueryContent,
  SectionHeader,
  Skeleton,
} from '@/components';
import { useArticle, useMarkArticleRead } from '@/hooks/queries/articles';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { useLocale } from '@/hooks/useLocale';
import { formatDate, joinCaption } from '@/i18n/formatters';
import { spacing } from '@/theme';

import { ArticleBody } from './ArticleBody';
import { ArticleCard } from './ArticleCard';
import { ArticleIntroduction } from './ArticleIntroduction';
import { useBookmarkAction } from './useBookmarkAction';

/** Runs on opening. A rollback of the marker does not run it again. */
function useReadMarker({ id, read }: Article): void {
  const markRead = useMarkArticleRead();
  const markIfUnread = useEffectEvent(() => !read && markRead(id));
  useEffect(() => void markIfUnread(), [id]);
}

function ArticleContent({
  article,
  hasBody,
}: {
  article: Article;
  hasBody: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  useReadMarker(article);
  const caption = joinCaption(
    t('articles.readingTime', { minutes: article.readingMinutes }),
    article.publishedAt && formatDate(article.publishedAt),
  );

  return (
    <>
      <OfflineBanner />
      <ArticleIntroduction {...article} cover={article.coverKey} caption={caption} />
      {article.locale !== locale && (
        <Banner icon="language" message={t(`articles.onlyIn.${article.locale}`)} />
      )}
      {hasBody ? <ArticleBody markdown={article.bodyMarkdown} /> : <Skeleton cardCount={2} />}
      {article.related.length > 0 && (
        <Column gap="md" style={styles.related}>
          <SectionHeader title={t('articles.related')} />
          {article.related.map((related) => (
            <ArticleCard key={related.id} article={related} />
          ))}
        </Column>
      )}
    </>
  );
}

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  const getBookmarkAction = useBookmarkAction();
  useMarkTargetRead(id);

  return (
    <DetailScreen
      title={t('navigation.tabs.advice')}
      action={query.data && { ...getBookmarkAction(query.data), color: 'onHeader' }}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} unavailableMessage={t('articles.unavailable')}>
        {(article) => <ArticleContent article={article} hasBody={!query.isPlaceholderData} />}
      </QueryContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ related: { marginTop: spacing.xl } });

import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArticleSummary } from '@/api/types';
import { AppText, Badge, Card, Column, IconButton, Row, Touchable } from '@/components';
import { joinCaption } from '@/i18n/formatters';
import { createStyles, radius, shadows, sizes, spacing } from '@/theme';

import { ArticleCover, ArticleThumbnail } from './ArticleCover';
import { openArticle } from './openArticle';
import { useBookmarkAction } from './useBookmarkAction';

const NEW_MARKER_DAYS = 14;

type ArticleCardProps = { article: ArticleSummary };

function ArticleCaption({ article }: ArticleCardProps): ReactElement {
  const { t } = useTranslation();
  const isNew = !article.read && dayjs().diff(article.publishedAt, 'day') < NEW_MARKER_DAYS;
  return (
    <Row wrap style={useStyles().caption}>
      {isNew && <Badge tone="primary" label={t('articles.new')} />}
      <AppText variant="caption" color="secondary">
        {joinCaption(
          t(`articles.topics.${article.topic}`),
          t('articles.readingTime', { minutes: article.readingMinutes }),
        )}
      </AppText>
    </Row>
  );
}

export function FeaturedArticleCard({ article }: ArticleCardProps): ReactElement {
  const styles = useStyles();
  const getBookmarkAction = useBookmarkAction();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openArticle(article.id)}>
        <ArticleCover topic={article.topic} photo={article.coverKey} style={styles.cover} />
        <Column gap="xs" style={styles.featuredText}>
          <ArticleCaption article={article} />
          <AppText variant="headlineSmall">{article.title}</AppText>
          {article.summary !== '' && <AppText color="secondary">{article.summary}</AppText>}
        </Column>
      </Touchable>
      <IconButton {...getBookmarkAction(article)} style={styles.featuredBookmark} />
    </Card>
  );
}

export function ArticleCard({ article }: ArticleCardProps): ReactElement {
  const styles = useStyles();
  const getBookmarkAction = useBookmarkAction();
  return (
    <Card style={[styles.card, styles.row]}>
      <Touchable onPress={() => openArticle(article.id)} style={[styles.row, styles.rowContent]}>
        <ArticleThumbnail topic={article.topic} photo={article.coverKey} />
        <Column fill gap="xs">
          <AppText variant="title">{article.title}</AppText>
          <ArticleCaption article={article} />
        </Column>
      </Touchable>
      <IconButton {...getBookmarkAction(article)} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowContent: { flex: 1, gap: spacing.md, padding: 10, paddingRight: 0 },
  caption: { rowGap: spacing.xs },
  cover: { borderTopLeftRadius: radius.lg - 1, borderTopRightRadius: radius.lg - 1 },
  featuredText: { padding: sizes.cardPadding },
  featuredBookmark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));

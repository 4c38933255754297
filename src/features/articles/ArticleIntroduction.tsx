import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArticleSummary } from '@/api/types';
import { AppText, Badge, Column, Row } from '@/components';
import type { Photo } from '@/hooks/useFormFiles';
import { createStyles, radius, spacing } from '@/theme';

import { ArticleCover } from './ArticleCover';
import { TOPIC_APPEARANCES } from './topics';

type ArticleIntroductionProps = Pick<ArticleSummary, 'topic' | 'title' | 'summary'> & {
  cover: Photo | null;
  caption: string;
};

/** Everything above the body, in the reader and in the editor's preview. */
export function ArticleIntroduction({
  topic,
  title,
  summary,
  cover,
  caption,
}: ArticleIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.introduction}>
      <ArticleCover topic={topic} photo={cover} style={styles.cover} />
      <Row wrap>
        <Badge {...TOPIC_APPEARANCES[topic]} label={t(`articles.topics.${topic}`)} />
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </Row>
      {title !== '' && (
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
      )}
      {summary !== '' && (
        <AppText variant="reading" color="secondary">
          {summary}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  introduction: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  cover: { marginBottom: spacing.sm, borderRadius: radius.lg },
}));

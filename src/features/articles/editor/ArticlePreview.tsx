import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@/api/types';
import { EmptyState } from '@/components';

import { ArticleBody } from '../ArticleBody';
import { ArticleIntroduction } from '../ArticleIntroduction';
import type { ArticleValues } from './articleForm';
import { toStoredMarkdown } from './photoReferences';

type ArticlePreviewProps = { control: Control<ArticleValues>; locale: Locale };

export function ArticlePreview({ control, locale }: ArticlePreviewProps): ReactElement {
  const { t } = useTranslation();
  const [text, topic, [cover = null], photos] = useWatch({
    control,
    name: [locale, 'topic', 'covers', 'photos'],
  });
  if (text.title === '' && text.bodyMarkdown === '') {
    return (
      <EmptyState
        icon="language"
        title={t('articles.editor.emptyPreviewTitle')}
        message={t('articles.editor.emptyPreviewMessage')}
      />
    );
  }
  return (
    <>
      <ArticleIntroduction
        {...text}
        topic={topic}
        cover={cover}
        caption={t('articles.editor.previewCaption')}
      />
      <ArticleBody markdown={toStoredMarkdown(text.bodyMarkdown, photos)} photos={photos} />
    </>
  );
}

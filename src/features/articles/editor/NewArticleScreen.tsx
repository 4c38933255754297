import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArticleTemplates } from '@/hooks/queries/managedArticles';

import { ArticleEditor } from './ArticleEditor';
import { EditorLoader } from './EditorLoader';

export function NewArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { template } = useLocalSearchParams<{ template?: string }>();
  const query = useArticleTemplates();
  const title = t('articles.editor.newTitle');
  if (template === undefined) {
    return <ArticleEditor title={title} draftKey="article:new" source={{}} />;
  }
  return (
    <EditorLoader
      title={title}
      draftKey={`article:new:${template}`}
      query={query}
      selectSource={(templates) => templates.find(({ key }) => key === template) ?? {}}
    />
  );
}

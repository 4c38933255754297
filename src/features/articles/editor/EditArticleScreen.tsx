import { identity } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useManagedArticle } from '@/hooks/queries/managedArticles';

import { EditorLoader } from './EditorLoader';

export function EditArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader
      title={t('articles.editor.editTitle')}
      draftKey={`article:${id}`}
      query={useManagedArticle(id)}
      selectSource={identity}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { ArticleSummary } from '@/api/types';
import type { IconButtonProps } from '@/components';
import { useToggleArticleSaved } from '@/hooks/queries/articles';

/** Returns a function that builds the props of an article's bookmark button. */
export function useBookmarkAction(): (article: ArticleSummary) => IconButtonProps {
  const { t } = useTranslation();
  const toggleSaved = useToggleArticleSaved();
  return (article) => ({
    icon: article.saved ? 'bookmark' : 'bookmark-outline',
    color: article.saved ? 'link' : 'secondary',
    label: t(article.saved ? 'articles.unsave' : 'articles.save', { title: article.title }),
    onPress: () => toggleSaved(article),
  });
}

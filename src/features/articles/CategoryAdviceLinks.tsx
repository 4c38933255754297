import type { ReactElement } from 'react';

import type { ReportCategory } from '@/api/types';
import { Banner } from '@/components';
import { useOfflineArticles } from '@/hooks/queries/articles';

import { openArticle } from './openArticle';

const MAX_LINK_COUNT = 3;

/** Links to the newest articles about a damage category. The reader opens on top of the form. */
export function CategoryAdviceLinks({ category }: { category: ReportCategory }): ReactElement[] {
  return (useOfflineArticles() ?? [])
    .filter(({ reportCategories }) => reportCategories.includes(category))
    .slice(0, MAX_LINK_COUNT)
    .map(({ id, title }) => (
      <Banner key={id} icon="bulb-outline" message={title} onPress={() => openArticle(id)} />
    ));
}

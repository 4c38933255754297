import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { articleTopicValues } from '@/api/generated/schema';
import type { ArticleAudience, ArticleTopic } from '@/api/types';
import { ChipGroup, SegmentedControl, TabListScreen } from '@/components';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';

import { ArticleCard, FeaturedArticleCard } from './ArticleCard';
import { useArticleFeed } from './useArticleFeed';

type FeedFilter = 'all' | 'saved' | ArticleTopic;

export function AdviceScreen(): ReactElement {
  const { t } = useTranslation();
  // Articles are company-wide, so the roles in all buildings count.
  const buildings = useMemberBuildings();
  const canSwitchAudience = buildings.some(({ role }) => role !== 'resident');
  const [audience, setAudience] = useState<ArticleAudience>();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const [searchText, setSearchText] = useState('');
  const isTopic = filter !== 'all' && filter !== 'saved';
  const emptyKey = isTopic ? 'topic' : filter;
  const query = useArticleFeed({
    audience: canSwitchAudience ? audience : undefined,
    topic: isTopic ? filter : undefined,
    saved: filter === 'saved' || undefined,
    q: searchText || undefined,
  });
  const hasFeaturedArticle = filter !== 'saved' && searchText === '';

  return (
    <TabListScreen
      header={{
        title: t('navigation.tabs.advice'),
        search: { placeholder: t('articles.search'), onSearch: setSearchText },
      }}
      query={query}
      searchText={searchText}
      offlineMessage={t('articles.offline')}
      renderItem={(article, index) =>
        hasFeaturedArticle && index === 0 ? (
          <FeaturedArticleCard article={article} />
        ) : (
          <ArticleCard article={article} />
        )
      }
      emptyState={{
        compact: true,
        icon: filter === 'saved' ? 'bookmark' : 'book',
        title: t(`articles.empty.${emptyKey}.title`),
        message: t(`articles.empty.${emptyKey}.message`),
        action:
          filter === 'all'
            ? undefined
            : { label: t('articles.showAll'), onPress: () => setFilter('all') },
      }}
      floatingAction={
        buildings.some(({ isPropertyManager }) => isPropertyManager) && {
          icon: 'create-outline',
          label: t('articles.manage.open'),
          onPress: () => router.push('/manage/articles'),
        }
      }
    >
      {canSwitchAudience && (
        <SegmentedControl<ArticleAudience | undefined>
          label={t('articles.audience')}
          value={audience}
          onChange={setAudience}
          options={[
            { value: undefined, label: t('common.all') },
            { value: 'tenant', label: t('articles.audiences.tenant') },
            { value: 'owner', label: t('articles.audiences.owner') },
          ]}
        />
      )}
      <ChipGroup<FeedFilter>
        label={t('articles.topic')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: t(canSwitchAudience ? 'articles.allTopics' : 'common.all') },
          { value: 'saved', label: t('articles.saved') },
          ...articleTopicValues.map((value) => ({ value, label: t(`articles.topics.${value}`) })),
        ]}
      />
    </TabListScreen>
  );
}

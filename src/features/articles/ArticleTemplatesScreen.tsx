import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  DetailScreen,
  ListRow,
  QueryContent,
  SectionHeader,
} from '@/components';
import { useArticleTemplates } from '@/hooks/queries/managedArticles';
import { useLocale } from '@/hooks/useLocale';
import { joinCaption } from '@/i18n/formatters';

import { TOPIC_APPEARANCES } from './topics';

function openEditor(params?: { template: string }): void {
  router.replace({ pathname: '/manage/articles/new', params });
}

export function ArticleTemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <DetailScreen title={t('articles.editor.newTitle')}>
      <Card>
        <ListRow
          icon="create"
          title={t('articles.templates.blank')}
          subtitle={t('articles.templates.blankDescription')}
          onPress={openEditor}
        />
      </Card>
      <Column gap="xs">
        <SectionHeader title={t('articles.templates.title')} />
        <AppText color="secondary">{t('articles.templates.description')}</AppText>
      </Column>
      <QueryContent query={useArticleTemplates()}>
        {(templates) => (
          <Card gap="lg">
            {templates.map(({ key, topic, audience, translations }) => (
              <ListRow
                key={key}
                {...TOPIC_APPEARANCES[topic]}
                title={
                  translations.find((translation) => translation.locale === locale)?.title ?? ''
                }
                subtitle={joinCaption(
                  t(`articles.topics.${topic}`),
                  t(`articles.audiences.${audience}`),
                )}
                onPress={() => openEditor({ template: key })}
              />
            ))}
          </Card>
        )}
      </QueryContent>
    </DetailScreen>
  );
}

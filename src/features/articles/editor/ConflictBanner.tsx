import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, MenuSheet } from '@/components';

import { openArticle } from '../openArticle';
import type { EditorActions } from './useEditorActions';

type ConflictBannerProps = { articleId: string; actions: EditorActions };

export function ConflictBanner({ articleId, actions }: ConflictBannerProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Banner
        icon="people"
        tone="warning"
        message={t('articles.errors.article_version_conflict')}
        detail={t('articles.conflict.detail')}
        onPress={() => setIsChoosing(true)}
      />
      <MenuSheet
        visible={isChoosing}
        title={t('articles.conflict.title')}
        onClose={() => setIsChoosing(false)}
        actions={[
          {
            icon: 'eye',
            label: t('articles.conflict.view'),
            description: t('articles.conflict.viewDescription'),
            onPress: () => openArticle(articleId),
          },
          {
            icon: 'arrow-undo',
            label: t('articles.conflict.useOther'),
            description: t('articles.conflict.useOtherDescription'),
            onPress: actions.confirmDiscard,
          },
          {
            icon: 'create',
            label: t('articles.conflict.keepOwn'),
            description: t('articles.conflict.keepOwnDescription'),
            destructive: true,
            onPress: actions.keepOwnVersion,
          },
        ]}
      />
    </>
  );
}

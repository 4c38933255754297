import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArticleStatus } from '@/api/types';
import { MenuSheet } from '@/components';

import type { EditorActions } from './useEditorActions';

type EditorMenuProps = {
  visible: boolean;
  status: ArticleStatus;
  hasLocalChanges: boolean;
  actions: EditorActions;
  onReschedule(): void;
  onClose(): void;
};

export function EditorMenu({
  status,
  hasLocalChanges,
  actions,
  onReschedule,
  ...sheetProps
}: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuSheet
      {...sheetProps}
      title={t('common.moreActions')}
      actions={[
        status === 'scheduled' && {
          icon: 'calendar',
          label: t('articles.actions.reschedule'),
          onPress: onReschedule,
        },
        status !== 'draft' &&
          hasLocalChanges && {
            icon: 'arrow-undo',
            label: t('articles.actions.discard.label'),
            onPress: actions.confirmDiscard,
          },
        status === 'draft'
          ? {
              icon: 'save',
              label: t('articles.actions.saveDraft'),
              onPress: () => actions.saveAndClose(null),
            }
          : {
              icon: 'eye-off',
              label: t('articles.actions.unpublish.label'),
              onPress: actions.confirmUnpublish,
            },
        {
          icon: 'trash',
          label: t('articles.actions.delete.label'),
          destructive: true,
          onPress: actions.confirmDelete,
        },
      ]}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack, useConfirm, type DialogContent } from '@/components';
import { showErrorToast, showToast } from '@/hooks/toast';
import { formatDateTime } from '@/i18n/formatters';

import type { ArticleDraft } from './useArticleDraft';

export type EditorActions = {
  isPending: boolean;
  /** Saves the article with this publication time and returns to the list of its status. */
  saveAndClose(publishedAt: string | null): void;
  confirmUnpublish(): void;
  confirmDelete(): void;
  confirmDiscard(): void;
  keepOwnVersion(): void;
};

export function useEditorActions(draft: ArticleDraft): EditorActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const saving = useMutation({ mutationFn: draft.saveArticle, onError: showErrorToast });
  const removal = useMutation({ mutationFn: draft.removeArticle, onError: showErrorToast });

  // The callbacks of mutate do not run after the user has left the editor.
  function saveAndClose(publishedAt: string | null): void {
    const isEdit =
      publishedAt !== null && publishedAt === draft.form.getValues('stored')?.publishedAt;
    saving.mutate(publishedAt, {
      onSuccess(article) {
        const time = article.publishedAt && formatDateTime(article.publishedAt);
        showToast(t(`articles.editor.results.${isEdit ? 'changed' : article.status}`, { time }));
        router.dismissTo({ pathname: '/manage/articles', params: { status: article.status } });
      },
    });
  }

  function deleteAndClose(): void {
    removal.mutate(undefined, {
      onSuccess() {
        showToast(t('articles.editor.results.deleted'));
        goBack();
      },
    });
  }

  async function runIfConfirmed(
    name: 'unpublish' | 'delete' | 'discard',
    icon: DialogContent['icon'],
    action: () => void,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon,
      tone: 'danger',
      title: t(`articles.actions.${name}.title`),
      message: t(`articles.actions.${name}.message`),
      confirmLabel: t(`articles.actions.${name}.confirm`),
    });
    if (isConfirmed) {
      action();
    }
  }

  return {
    isPending: saving.isPending || removal.isPending,
    saveAndClose,
    confirmUnpublish: () => runIfConfirmed('unpublish', 'eye-off', () => saveAndClose(null)),
    confirmDelete: () => runIfConfirmed('delete', 'trash', deleteAndClose),
    confirmDiscard: () =>
      runIfConfirmed('discard', 'arrow-undo', () => draft.discardChanges().catch(showErrorToast)),
    keepOwnVersion: () => draft.rebaseChanges().catch(showErrorToast),
  };
}

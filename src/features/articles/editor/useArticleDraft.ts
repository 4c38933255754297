import { useMutation, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

import { createRefusal, getFailure } from '@/api/errors';
import { deleteArticle, getManagedArticle } from '@/api/services/articles';
import type { ManagedArticle } from '@/api/types';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { deleteDraft, selectDraft } from '@/redux/slices/drafts';
import { useAppStore } from '@/redux/store';

import {
  createPublicationSchema,
  draftSchema,
  toFormValues,
  type ArticleValues,
} from './articleForm';
import { useStoreArticle } from './useStoreArticle';

export const AUTOSAVE_DELAY_MS = 2000;

export type ArticleDraft = {
  form: UseFormReturn<ArticleValues>;
  /** Whether the phone has changes that the server does not have. */
  hasLocalChanges: boolean;
  hasConflict: boolean;
  /** The error of the last operation, autosave included. */
  error: unknown;
  saveArticle(publishedAt: string | null): Promise<ManagedArticle>;
  removeArticle(): Promise<void>;
  /** Replaces the form's content with the server's. */
  discardChanges(): Promise<void>;
  /** Bases the form's content on the server's version, so the next save replaces that version. */
  rebaseChanges(): Promise<void>;
};

function ignoreNotFound(error: unknown): void {
  if (getFailure(error).reason !== 'not_found') {
    throw error;
  }
}

/**
 * The editor's form. Every change is kept on the phone under `key`. An unpublished article is also
 * saved to the server after each pause; a scheduled or published one only by `saveArticle`.
 */
export function useArticleDraft(key: string, source: Partial<ManagedArticle>): ArticleDraft {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const schema = createPublicationSchema(useLocale());
  const { form, hasDraft } = useDraftForm({
    key,
    schema,
    createDefaults: () => toFormValues(source),
  });
  const storeArticle = useStoreArticle(form);
  const [error, setError] = useState<unknown>(null);
  const deleteLocalCopy = (): void => void store.dispatch(deleteDraft({ userId, key }));

  // The scope runs the operations one at a time, so each sends the version of the one before it.
  const { mutateAsync } = useMutation({
    scope: { id: key },
    mutationFn: (operation: () => Promise<unknown>) => operation(),
    onSettled: (_result, cause) => setError(cause),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['articles'] }),
  });
  const enqueue = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    mutateAsync(operation) as Promise<Result>;

  function needsAutosave(): boolean {
    const hasLocalCopy = selectDraft(store.getState(), { userId, key }) !== undefined;
    return hasLocalCopy && !form.getValues('stored')?.publishedAt;
  }

  async function autosave(): Promise<void> {
    // An operation that was ahead in the queue can have published or deleted the article.
    if (!needsAutosave()) {
      return;
    }
    if (!draftSchema.safeParse(form.getValues()).success) {
      await form.handleSubmit(noop)();
      throw createRefusal('fields_invalid');
    }
    const { isCurrent } = await storeArticle({ publishedAt: null, keepsUnusedPhotos: true });
    if (isCurrent) {
      deleteLocalCopy();
    }
  }

  const scheduleAutosave = useDebouncedCallback(
    () => void (needsAutosave() && enqueue(autosave).catch(noop)),
    AUTOSAVE_DELAY_MS,
    { flushOnExit: true },
  );
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => scheduleAutosave() }),
    [form, scheduleAutosave],
  );
  useEffect(() => void (isOnline && scheduleAutosave()), [isOnline, scheduleAutosave]);

  async function fetchStoredArticle(): Promise<Partial<ManagedArticle>> {
    const stored = form.getValues('stored');
    return stored ? getManagedArticle(stored.id) : source;
  }

  return {
    form,
    error,
    hasLocalChanges: hasDraft,
    hasConflict: getFailure(error).reason === 'article_version_conflict',
    saveArticle: (publishedAt) =>
      enqueue(async () => {
        const { article } = await storeArticle({ publishedAt, keepsUnusedPhotos: false });
        deleteLocalCopy();
        return article;
      }),
    removeArticle: () =>
      enqueue(async () => {
        const stored = form.getValues('stored');
        if (stored) {
          await deleteArticle(stored.id).catch(ignoreNotFound);
        }
        deleteLocalCopy();
      }),
    discardChanges: () =>
      enqueue(async () => {
        form.reset(toFormValues(await fetchStoredArticle()));
        deleteLocalCopy();
      }),
    rebaseChanges: () =>
      enqueue(async () => form.setValue('stored', toFormValues(await fetchStoredArticle()).stored)),
  };
}

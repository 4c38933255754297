import { cloneDeep, isEqual, pick } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';

import { createArticle, updateArticle } from '@/api/services/articles';
import type { ManagedArticle } from '@/api/types';
import { getPhotoId, useUploadPhotos } from '@/hooks/useFormFiles';
import { useLocale } from '@/hooks/useLocale';

import { toArticleContent, type ArticleContent, type ArticleValues } from './articleForm';
import { listReferencedKeys } from './photoReferences';

type StoreOptions = {
  publishedAt: string | null;
  /** Keeps the photos that no body refers to, because a cut reference can be pasted again. */
  keepsUnusedPhotos: boolean;
};

/** `isCurrent` is false when the form has changed during the requests. */
type StoreResult = { article: ManagedArticle; isCurrent: boolean };

/** Returns the function that sends the form to the server. Calls must not overlap. */
export function useStoreArticle(
  form: UseFormReturn<ArticleValues>,
): (options: StoreOptions) => Promise<StoreResult> {
  const uploadPhotos = useUploadPhotos();
  const locale = useLocale();

  /** Also replaces the local photos in the form with their keys, so each is uploaded once. */
  async function uploadField(values: ArticleValues, name: 'covers' | 'photos'): Promise<string[]> {
    const ids = values[name].map(getPhotoId);
    const keys = await uploadPhotos(values[name]);
    if (!isEqual(keys, ids)) {
      form.setValue(
        name,
        form.getValues(name).map((photo) => keys[ids.indexOf(getPhotoId(photo))] ?? photo),
      );
    }
    return keys;
  }

  async function sendContent(
    { stored, clientId }: ArticleValues,
    content: ArticleContent,
    publishedAt: string | null,
  ): Promise<ManagedArticle> {
    const request = { ...content, publishedAt };
    if (stored) {
      return updateArticle(stored.id, { ...request, version: stored.version });
    }
    // The repeat of a create whose reply was lost returns the content of the first attempt.
    const created = await createArticle({ ...content, clientId, publishedAt: null });
    form.setValue('stored', { id: created.id, version: 1, publishedAt: null });
    return isEqual(created, { ...created, ...request })
      ? created
      : updateArticle(created.id, { ...request, version: 1 });
  }

  return async ({ publishedAt, keepsUnusedPhotos }) => {
    const values = cloneDeep(form.getValues());
    const [covers, photos] = await Promise.all([
      uploadField(values, 'covers'),
      uploadField(values, 'photos'),
    ]);
    const content = toArticleContent({ ...values, covers, photos }, locale);
    const imageKeys = keepsUnusedPhotos ? photos : listReferencedKeys(content.translations);

    const article = await sendContent(values, { ...content, imageKeys }, publishedAt);
    form.setValue('stored', pick(article, ['id', 'version', 'publishedAt']));
    return { article, isCurrent: isEqual(content, toArticleContent(form.getValues(), locale)) };
  };
}

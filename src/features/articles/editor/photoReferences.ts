import { uniq } from 'es-toolkit';

import type { ArticleTranslation } from '@/api/types';
import { getPhotoId, type Photo } from '@/hooks/useFormFiles';

import { listImageKeys, replaceImageSources, toImageSource } from '../imageSources';

// In the editor a body refers to the form's first photo as "photo:1". That is shorter than a media
// key, and it exists before the upload.

const REFERENCE_PATTERN = /\]\(photo:(\d+)\)/g;

export function toPhotoReference(index: number): string {
  return `photo:${index + 1}`;
}

export function listReferencedKeys(translations: ArticleTranslation[]): string[] {
  return uniq(translations.flatMap(({ bodyMarkdown }) => listImageKeys(bodyMarkdown)));
}

export function toEditorMarkdown(storedMarkdown: string, keys: string[]): string {
  return replaceImageSources(storedMarkdown, (key) => toPhotoReference(keys.indexOf(key)));
}

export function toStoredMarkdown(editorMarkdown: string, photos: Photo[]): string {
  return editorMarkdown.replace(REFERENCE_PATTERN, (reference, number: string) => {
    const photo = photos[Number(number) - 1];
    return photo ? `](${toImageSource(getPhotoId(photo))})` : reference;
  });
}

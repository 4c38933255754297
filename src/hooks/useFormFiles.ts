import { z } from 'zod';

import { uploadMedia } from '@/api/services/media';
import { useAdapters } from '@/context/runtime';
import { createLocalFile, type LocalFile } from '@/services/localFiles';

import { useCurrentUser } from './useCurrentUser';

/** A photo on the phone, or the media key of one on the server. */
export type Photo = LocalFile | string;

export const localFileSchema = z.custom<LocalFile>();
export const photoSchema = z.custom<Photo>();

export function getPhotoId(photo: Photo): string {
  return typeof photo === 'string' ? photo : photo.id;
}

/** Returns a function that uploads the local ones of `photos` and resolves to all media keys. */
export function useUploadPhotos(): (photos: Photo[]) => Promise<string[]> {
  const { fileStorage } = useAdapters();
  return async (photos) => {
    const keys: string[] = [];
    // Sequential, because the system queues a sixth request, which would time out without progress.
    for (const photo of photos) {
      keys.push(
        typeof photo === 'string' ? photo : (await uploadMedia(fileStorage, photo, 'photo')).key,
      );
    }
    return keys;
  };
}

/** Returns a function that opens the system's file picker. A cancelled picker gives no files. */
export function usePickDocuments(): (options: { multiple: boolean }) => Promise<LocalFile[]> {
  const { documentPicker, fileStorage } = useAdapters();
  const userId = useCurrentUser().id;
  return async (options) => {
    const pickedFiles = await documentPicker.pickDocuments(options);
    return Promise.all(pickedFiles.map((file) => createLocalFile(fileStorage, userId, file)));
  };
}

import { difference, noop } from 'es-toolkit';

import { downloadFile } from '@/api/transfers';
import type { FileStorage } from '@/services/fileStorage';
import { DOWNLOAD_DIRECTORY, type LocalFile } from '@/services/localFiles';

const IMAGE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/articles`;

/** Returns the stored thumbnails. The `id` of each is its media key. */
export async function listOfflineImages(fileStorage: FileStorage): Promise<LocalFile[]> {
  return (await fileStorage.listFiles(IMAGE_DIRECTORY)).map((file) => {
    const key = file.path.slice(IMAGE_DIRECTORY.length + 1);
    return { ...file, id: key, fileName: key, mimeType: 'image/jpeg' };
  });
}

/** Stores the thumbnails of `keys` and deletes all others. The next call retries a failed download. */
export async function replaceOfflineImages(
  fileStorage: FileStorage,
  keys: string[],
): Promise<void> {
  const storedKeys = (await listOfflineImages(fileStorage)).map(({ id }) => id);
  for (const key of difference(storedKeys, keys)) {
    await fileStorage.deleteFile(`${IMAGE_DIRECTORY}/${key}`);
  }
  for (const key of difference(keys, storedKeys)) {
    await downloadFile(fileStorage, {
      url: `/media/${key}`,
      params: { thumbnail: true },
      path: `${IMAGE_DIRECTORY}/${key}`,
    }).catch(noop);
  }
}

import { create } from 'axios';
import { createStore, del, delMany, entries, get, set, type UseStore } from 'idb-keyval';
import { once } from 'es-toolkit';

import type { FileStorage, StoredFile } from '@/services/fileStorage';

// Blob URLs do not survive a reload, so files are kept in IndexedDB.
const getStore = once((): UseStore => createStore('foyer-preview', 'files'));
const blobClient = create({ responseType: 'blob' });

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, getStore());
  if (!blob) {
    throw new Error(`no file is stored at path ${path}`);
  }
  return blob;
}

async function listFiles(directory: string): Promise<StoredFile[]> {
  return (await entries<string, Blob>(getStore()))
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, blob]) => ({ path, sizeBytes: blob.size }));
}

export const browserFileStorage: FileStorage = {
  async importFile(temporaryUri, path) {
    const { data } = await blobClient.get<Blob>(temporaryUri);
    await set(path, data, getStore());
    return { path, sizeBytes: data.size };
  },

  async downloadFile({ url, headers, signal, onProgress }) {
    const { data } = await blobClient.get<Blob>(url, {
      headers,
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { uri: URL.createObjectURL(data), sizeBytes: data.size };
  },

  getUri: (path) => readBlob(path).then(URL.createObjectURL, () => null),
  createFormPart: readBlob,
  listFiles,
  deleteFile: (path) => del(path, getStore()),

  async deleteDirectory(directory) {
    const paths = (await listFiles(directory)).map(({ path }) => path);
    await delMany(paths, getStore());
  },
};

import { randomUUID } from 'expo-crypto';

import type { PickedFile } from './documentPicker';
import type { FileStorage } from './fileStorage';

/** A file that waits for its upload. It is serializable and survives a restart. */
export type LocalFile = {
  /** The clientId of its upload. */
  id: string;
  path: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
};

/** Holds copies of the server's files. It is emptied when a session ends. */
export const DOWNLOAD_DIRECTORY = 'downloads';

/** Holds one account's LocalFiles. It is kept when a session expires. */
export function getUploadDirectory(userId: string): string {
  return `uploads/${userId}`;
}

/** Moves a picked file out of the cache directory, which the system may purge at any time. */
export async function createLocalFile(
  fileStorage: FileStorage,
  userId: string,
  { uri, fileName, mimeType }: PickedFile,
): Promise<LocalFile> {
  const id = randomUUID();
  const stored = await fileStorage.importFile(uri, `${getUploadDirectory(userId)}/${id}`);
  return { id, fileName, mimeType, ...stored };
}

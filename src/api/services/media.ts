import type { FileStorage } from '@/services/fileStorage';
import type { LocalFile } from '@/services/localFiles';

import { sendRequest } from '../client';
import { uploadFile } from '../transfers';
import type { MediaFile, MediaKeys, MediaKind, QueryParams } from '../types';

export function uploadMedia(
  fileStorage: FileStorage,
  file: LocalFile,
  kind: MediaKind,
  onProgress?: (fraction: number) => void,
): Promise<MediaFile> {
  const params: QueryParams<'uploadMedia'> = { kind, clientId: file.id, fileName: file.fileName };
  return uploadFile(fileStorage, { url: '/media', params, file, onProgress });
}

export function filterReadableMedia(keys: string[]): Promise<MediaKeys> {
  return sendRequest({ method: 'POST', url: '/media/readable', data: { keys } });
}

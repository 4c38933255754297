import { debounce } from 'es-toolkit';

import type { FileStorage } from '@/services/fileStorage';
import type { LocalFile } from '@/services/localFiles';

import {
  createAuthorizationHeader,
  getApiUrl,
  getFreshAccessToken,
  REQUEST_TIMEOUT_MS,
  sendRequest,
} from './client';
import { ApiError, createRefusal } from './errors';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

export type Upload = {
  url: string;
  params?: object;
  file: LocalFile;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
};

export type Download = {
  url: string;
  params?: object;
  /** The destination in the FileStorage. */
  path: string;
  expectedBytes?: number;
  onProgress?(receivedBytes: number): void;
};

/** Aborts `transfer` after REQUEST_TIMEOUT_MS without a call of `resetTimeout`. */
async function runWithIdleTimeout<Result>(
  transfer: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const resetTimeout = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  resetTimeout();
  try {
    return await transfer(controller.signal, resetTimeout);
  } finally {
    resetTimeout.cancel();
  }
}

/** Posts a local file as the multipart field "file". */
export async function uploadFile<Body>(
  fileStorage: FileStorage,
  { url, params, file, onProgress }: Upload,
): Promise<Body> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw createRefusal('file_too_large', MAX_FILE_BYTES);
  }
  if ((await fileStorage.getUri(file.path)) === null) {
    throw createRefusal('local_file_missing');
  }
  const data = new FormData();
  data.append('file', await fileStorage.createFormPart(file.path, file.mimeType));

  return runWithIdleTimeout((signal, resetTimeout) =>
    sendRequest<Body>({
      method: 'POST',
      url,
      params,
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal,
      onUploadProgress: ({ progress }) => {
        resetTimeout();
        onProgress?.(progress ?? 0);
      },
    }),
  );
}

/** Downloads a file. Nothing is stored at `path` unless the download is complete. */
export async function downloadFile(
  fileStorage: FileStorage,
  { url, params, path, expectedBytes, onProgress }: Download,
): Promise<void> {
  const headers = createAuthorizationHeader(await getFreshAccessToken());
  const downloaded = await runWithIdleTimeout((signal, resetTimeout) =>
    fileStorage.downloadFile({
      url: getApiUrl(url, params),
      headers,
      signal,
      onProgress: (receivedBytes) => {
        resetTimeout();
        onProgress?.(receivedBytes);
      },
    }),
  ).catch(() => null);

  if (!downloaded || downloaded.sizeBytes !== (expectedBytes ?? downloaded.sizeBytes)) {
    throw new ApiError({ status: 0, reason: 'download_failed' });
  }
  await fileStorage.importFile(downloaded.uri, path);
}

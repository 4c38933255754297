import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { chunk, difference, uniq } from 'es-toolkit';
import { useState } from 'react';

import { createRefusal } from '@/api/errors';
import { limits } from '@/api/generated/limits';
import { filterReadableMedia } from '@/api/services/media';
import { downloadFile } from '@/api/transfers';
import { useAdapters } from '@/context/runtime';
import type { StoredFile } from '@/services/fileStorage';
import { DOWNLOAD_DIRECTORY } from '@/services/localFiles';

import { showErrorToast } from '../toast';

/** A stored file. The content of a key never changes. */
export type RemoteFile = {
  key: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Defaults to /media/{key}. */
  url?: string;
};

/** A file that the server generates for each request, such as a PDF. */
type GeneratedFile = { url: string; params?: object; fileName: string; mimeType: string };

export type CachedFile = {
  isSaved: boolean;
  /** A fraction from 0 to 1 during the download, and otherwise null. */
  progress: number | null;
  openFile(): void;
  shareFile(): void;
};

/** Holds one directory per media key. */
export const FILE_CACHE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/files`;
const GENERATED_FILE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/generated`;
// File systems allow 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_LENGTH = 60;

const CACHED_FILES_KEY = ['cachedFiles'];

/** Keeps the end of a long name, because viewers rely on the extension. */
function toSafeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\p{Cc}/\\:*?"<>|%#[\]{}^`]|^\.+/gu, '_');
  return Array.from(safeName).slice(-MAX_FILE_NAME_LENGTH).join('');
}

export function useCachedFiles(): UseQueryResult<StoredFile[]> {
  const { fileStorage } = useAdapters();
  return useQuery({
    queryKey: CACHED_FILES_KEY,
    queryFn: () => fileStorage.listFiles(FILE_CACHE_DIRECTORY),
  });
}

/** Deletes the cached files that the server no longer lets the user read. Its data is their keys. */
export function useFileCacheEviction(): UseQueryResult<string[]> {
  const { fileStorage } = useAdapters();
  const queryClient = useQueryClient();

  async function evictUnreadableFiles(): Promise<string[]> {
    const files = await fileStorage.listFiles(FILE_CACHE_DIRECTORY);
    const keys = uniq(
      files.map(({ path }) => path.slice(FILE_CACHE_DIRECTORY.length + 1, path.lastIndexOf('/'))),
    );
    const responses = await Promise.all(
      chunk(keys, limits.MediaKeys.keys.maxItems).map(filterReadableMedia),
    );
    const evictedKeys = difference(
      keys,
      responses.flatMap((response) => response.keys),
    );
    await Promise.all(
      evictedKeys.map((key) => fileStorage.deleteDirectory(`${FILE_CACHE_DIRECTORY}/${key}`)),
    );
    await queryClient.invalidateQueries({ queryKey: CACHED_FILES_KEY });
    return evictedKeys;
  }

  // As a query it runs at start, on reconnect, on foreground and when documents change.
  return useQuery({ queryKey: ['documents', 'cacheEviction'], queryFn: evictUnreadableFiles });
}

export function useClearFileCache(): () => Promise<void> {
  const { fileStorage } = useAdapters();
  const queryClient = useQueryClient();
  return () =>
    fileStorage
      .deleteDirectory(FILE_CACHE_DIRECTORY)
      .finally(() => queryClient.invalidateQueries({ queryKey: CACHED_FILES_KEY }));
}

/** Opens or shares a file from the cache, and downloads it first if necessary. */
export function useCachedFile(file: RemoteFile, onOpen?: () => void): CachedFile {
  const { fileStorage, fileViewer } = useAdapters();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<number | null>(null);
  const directory = `${FILE_CACHE_DIRECTORY}/${file.key}`;
  const path = `${directory}/${toSafeFileName(file.fileName)}`;
  const isSaved =
    useCachedFiles().data?.some((stored) => stored.path.startsWith(directory)) ?? false;

  async function ensureDownloaded(): Promise<void> {
    if ((await fileStorage.getUri(path)) !== null) {
      return;
    }
    setProgress(0);
    await downloadFile(fileStorage, {
      url: file.url ?? `/media/${file.key}`,
      path,
      expectedBytes: file.sizeBytes,
      onProgress: (receivedBytes) => setProgress(receivedBytes / file.sizeBytes),
    }).finally(() => setProgress(null));
    await queryClient.invalidateQueries({ queryKey: CACHED_FILES_KEY });
  }

  async function openInViewer(): Promise<void> {
    onOpen?.();
    await fileViewer
      .openFile(path, file.mimeType)
      .catch(() => Promise.reject(createRefusal('no_viewer')));
  }

  const { mutate } = useMutation({
    mutationFn: (handleFile: () => Promise<void>) => ensureDownloaded().then(handleFile),
    onError: showErrorToast,
  });

  function startUnlessDownloading(handleFile: () => Promise<void>): void {
    if (progress === null) {
      mutate(handleFile);
    }
  }

  return {
    isSaved,
    progress,
    openFile: () => startUnlessDownloading(openInViewer),
    shareFile: () => startUnlessDownloading(() => fileViewer.shareFile(path, file.mimeType)),
  };
}

/** Downloads a generated file and opens the share sheet, from which it can be saved or printed. */
export function useShareGeneratedFile(): {
  shareFile(file: GeneratedFile): void;
  isPending: boolean;
} {
  const { fileStorage, fileViewer } = useAdapters();
  const { mutate, isPending } = useMutation({
    async mutationFn({ url, params, fileName, mimeType }: GeneratedFile) {
      const path = `${GENERATED_FILE_DIRECTORY}/${toSafeFileName(fileName)}`;
      await fileStorage.deleteDirectory(GENERATED_FILE_DIRECTORY);
      await downloadFile(fileStorage, { url, params, path });
      await fileViewer.shareFile(path, mimeType);
    },
    onError: showErrorToast,
  });
  return { shareFile: mutate, isPending };
}

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
};

export type StoredFile = { path: string; sizeBytes: number };

/**
 * Durable files. Every path is relative, because the absolute location of an iOS app's container
 * changes with each update.
 */
export type FileStorage = {
  /** Moves a temporary file to `path`, replacing any file there. */
  importFile(temporaryUri: string, path: string): Promise<StoredFile>;
  /** Downloads to a temporary file. Rejects on a status other than 2xx. */
  downloadFile(request: DownloadRequest): Promise<{ uri: string; sizeBytes: number }>;
  /** Resolves to null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  createFormPart(path: string, mimeType: string): Promise<Blob>;
  /** Lists the files in `directory` and in its subdirectories. */
  listFiles(directory: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
};

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function listFilesRecursively(path: string): StoredFile[] {
  const directory = new Directory(Paths.document, path);
  return (directory.exists ? directory.list() : []).flatMap((entry) =>
    entry instanceof File
      ? { path: `${path}/${entry.name}`, sizeBytes: entry.size }
      : listFilesRecursively(`${path}/${entry.name}`),
  );
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const nativeFileStorage: FileStorage = {
  async importFile(temporaryUri, path) {
    const destination = resolveFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
    return { path, sizeBytes: destination.size };
  },

  async downloadFile({ url, headers, signal, onProgress }) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
    return { uri: temporaryFile.uri, sizeBytes: temporaryFile.size };
  },

  async getUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  // React Native's FormData streams an object of this shape from disk.
  createFormPart: async (path, mimeType) =>
    ({ uri: resolveFile(path).uri, name: 'upload', type: mimeType }) as unknown as Blob,

  listFiles: async (directory) => listFilesRecursively(directory),
  deleteFile: async (path) => deleteIfExists(resolveFile(path)),
  deleteDirectory: async (directory) => deleteIfExists(new Directory(Paths.document, directory)),
};

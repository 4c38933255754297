import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createRefusal, isRefusal } from '@/api/errors';
import { uploadMedia } from '@/api/services/media';
import { useAdapters } from '@/context/runtime';
import { useCreateDocument } from '@/hooks/queries/documents';
import type { LocalFile } from '@/services/localFiles';

import { toAudienceRequest, type UploadForm, type UploadValues } from './uploadForm';

/** The transfer state of each file of the form, by the file's id. */
export type FileStates = Record<string, { progress?: number; refusal?: unknown } | undefined>;

type BatchUpload = {
  fileStates: FileStates;
  /**
   * Publishes the files in order and removes each published one from the form. A refused file stays
   * with its reason while the others continue; any other failure stops the batch.
   */
  publishDocuments(values: UploadValues): Promise<void>;
};

export function useBatchUpload(form: UploadForm, buildingId: string): BatchUpload {
  const { fileStorage } = useAdapters();
  const createDocument = useCreateDocument();
  const [fileStates, setFileStates] = useState<FileStates>({});

  /** Resolves to the media key, or to null when the file is refused. */
  async function uploadFile(file: LocalFile): Promise<string | null> {
    const setState = (state: FileStates[string]): void =>
      setFileStates((states) => ({ ...states, [file.id]: state }));
    try {
      setState({ progress: 0 });
      const { key } = await uploadMedia(fileStorage, file, 'document', (progress) =>
        setState({ progress }),
      ).finally(() => setState(undefined));
      return key;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      setState({ refusal: error });
      return null;
    }
  }

  async function publishDocuments(values: UploadValues): Promise<void> {
    const { entries, folder } = values;
    const audience = toAudienceRequest(buildingId, values);
    if (audience === null || folder === null) {
      throw new Error('publishDocuments requires values with an audience and a folder');
    }
    const batchId = values.batchId ?? (entries.length > 1 ? randomUUID() : undefined);
    form.setValue('batchId', batchId ?? null);

    for (const { file, title } of entries) {
      const fileKey = await uploadFile(file);
      if (fileKey !== null) {
        await createDocument({ ...audience, clientId: file.id, batchId, folder, title, fileKey });
        form.setValue(
          'entries',
          form.getValues('entries').filter((entry) => entry.file.id !== file.id),
        );
        await fileStorage.deleteFile(file.path);
      }
    }
    if (form.getValues('entries').length > 0) {
      throw createRefusal('files_refused');
    }
  }

  return { fileStates, publishDocuments };
}

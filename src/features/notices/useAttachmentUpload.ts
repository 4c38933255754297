import { useState } from 'react';

import { getFailure, isRefusal, ApiError } from '@/api/errors';
import { uploadMedia } from '@/api/services/media';
import { useAdapters } from '@/context/runtime';
import { useUploadPhotos } from '@/hooks/useFormFiles';

import type { NoticeValues } from './noticeForm';

type AttachmentUpload = {
  /** Uploads the attachments that are still local, and resolves to the media keys of all. */
  uploadAttachments(values: NoticeValues): Promise<string[]>;
  /** A fraction from 0 to 1 while files are uploaded, and otherwise null. */
  progress: number | null;
};

/** Makes the form show the refusal of a file beside the file list. */
function toFilesFieldError(refusal: unknown): ApiError {
  const { status, reason, limit } = getFailure(refusal);
  return new ApiError({ status, reason, errors: [{ field: 'files', reason, limit }] });
}

export function useAttachmentUpload(): AttachmentUpload {
  const { fileStorage } = useAdapters();
  const uploadPhotos = useUploadPhotos();
  const [progress, setProgress] = useState<number | null>(null);

  async function uploadAttachments({ photos, files }: NoticeValues): Promise<string[]> {
    const keys = await uploadPhotos(photos);
    try {
      for (const [index, file] of files.entries()) {
        const reportProgress = (fraction: number): void =>
          setProgress((index + fraction) / files.length);
        const stored =
          'key' in file ? file : await uploadMedia(fileStorage, file, 'document', reportProgress);
        keys.push(stored.key);
      }
      return keys;
    } catch (error) {
      throw isRefusal(error) ? toFilesFieldError(error) : error;
    } finally {
      setProgress(null);
    }
  }

  return { uploadAttachments, progress };
}

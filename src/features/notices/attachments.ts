import { partition } from 'es-toolkit';

import type { MediaFile, Notice } from '@/api/types';

/** Separates the keys of a notice's photos from its other files. */
export function splitAttachments({ attachments }: Notice): {
  photos: string[];
  files: MediaFile[];
} {
  const [photos, files] = partition(attachments, (file) => file.kind === 'photo');
  return { photos: photos.map((photo) => photo.key), files };
}

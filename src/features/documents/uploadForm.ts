import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import {
  documentAudienceValues,
  documentFolderValues,
  unitRoleValues,
} from '@/api/generated/schema';
import type { AudiencePreviewRequest } from '@/api/types';
import { localFileSchema } from '@/hooks/useFormFiles';
import { createTextSchema } from '@/utils/validation';

export const HOUSEHOLD_CHOICES = [...unitRoleValues, 'both'] as const;

export const uploadSchema = z
  .object({
    /** Set once several files have been submitted, and kept for the retry of those that failed. */
    batchId: z.string().nullable(),
    entries: z
      .array(
        z.object({
          file: localFileSchema,
          title: createTextSchema(limits.CreateDocumentRequest.title),
        }),
      )
      .min(1, 'files_required'),
    folder: z.enum(documentFolderValues).nullable(),
    audience: z.enum(documentAudienceValues).nullable(),
    unitId: z.string().nullable(),
    unitLabel: z.string(),
    household: z.enum(HOUSEHOLD_CHOICES).nullable(),
  })
  .superRefine((values, context) => {
    const unitFields = values.audience === 'unit' ? (['unitId', 'household'] as const) : [];
    for (const field of ['folder', 'audience', ...unitFields] as const) {
      if (values[field] === null) {
        context.addIssue({ code: 'custom', path: [field], message: 'choice_required' });
      }
    }
  });

export type UploadValues = z.infer<typeof uploadSchema>;

export type UploadForm = UseFormReturn<UploadValues>;

type AudienceValues = Pick<UploadValues, 'audience' | 'unitId' | 'household'>;

/** Returns null while a choice is missing. */
export function toAudienceRequest(
  buildingId: string,
  { audience, unitId, household }: AudienceValues,
): AudiencePreviewRequest | null {
  if (audience !== 'unit') {
    return audience && { buildingId, audience };
  }
  if (unitId === null || household === null) {
    return null;
  }
  return {
    buildingId,
    audience,
    unitId,
    unitRoles: household === 'both' ? [...unitRoleValues] : [household],
  };
}

import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { noticeAudienceValues, noticeTypeValues } from '@/api/generated/schema';
import type { MediaFile, Notice, UpdateNoticeRequest } from '@/api/types';
import { photoSchema } from '@/hooks/useFormFiles';
import type { LocalFile } from '@/services/localFiles';
import { createTextSchema, encodeFieldError } from '@/utils/validation';

export const noticeLimits = limits.CreateNoticeRequest;

const MAX_ADDITIONAL_BUILDING_COUNT = noticeLimits.additionalBuildingIds.maxItems;
export const MAX_ATTACHMENT_COUNT = noticeLimits.attachmentIds.maxItems;

const CONTENT_FIELDS = [
  'type',
  'title',
  'body',
  'audience',
  'pinned',
  'startsAt',
  'endsAt',
] as const;

export const noticeSchema = z
  .object({
    clientId: z.string(),
    type: z.enum(noticeTypeValues),
    title: createTextSchema(noticeLimits.title),
    body: createTextSchema(noticeLimits.body),
    audience: z.enum(noticeAudienceValues),
    pinned: z.boolean(),
    startsAt: z.string().nullable(),
    endsAt: z.string().nullable(),
    publishedAt: z.string().nullable(),
    photos: z.array(photoSchema),
    files: z.array(z.custom<LocalFile | MediaFile>()),
    additionalBuildingIds: z
      .array(z.string())
      .max(
        MAX_ADDITIONAL_BUILDING_COUNT,
        encodeFieldError('too_many', MAX_ADDITIONAL_BUILDING_COUNT),
      ),
  })
  .superRefine(({ type, startsAt, endsAt, publishedAt, photos, files }, context) => {
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (photos.length + files.length > MAX_ATTACHMENT_COUNT) {
      addError('files', encodeFieldError('too_many_attachments', MAX_ATTACHMENT_COUNT));
    }
    if (publishedAt !== null && new Date(publishedAt) <= new Date()) {
      addError('publishedAt', 'publication_time_passed');
    }
    if (type !== 'appointment') {
      return;
    }
    if (startsAt === null || endsAt === null) {
      addError(startsAt === null ? 'startsAt' : 'endsAt', 'required');
    } else if (new Date(endsAt) <= new Date(startsAt)) {
      addError('endsAt', 'appointment_ends_before_start');
    }
  });

export type NoticeValues = z.infer<typeof noticeSchema>;

export type NoticeFieldsProps = { form: UseFormReturn<NoticeValues> };

export function createNoticeValues(overrides: Partial<NoticeValues>): NoticeValues {
  return {
    clientId: randomUUID(),
    type: 'announcement',
    title: '',
    body: '',
    audience: 'all',
    pinned: false,
    startsAt: null,
    endsAt: null,
    publishedAt: null,
    photos: [],
    files: [],
    additionalBuildingIds: [],
    ...overrides,
  };
}

export function getEditableFields(notice: Notice): Omit<UpdateNoticeRequest, 'attachmentIds'> {
  return {
    ...pick(notice, CONTENT_FIELDS),
    publishedAt: notice.scheduled ? notice.publishedAt : null,
  };
}

export function toNoticeRequest(
  values: NoticeValues,
  attachmentIds: string[],
): UpdateNoticeRequest {
  return { ...pick(values, [...CONTENT_FIELDS, 'publishedAt']), attachmentIds };
}

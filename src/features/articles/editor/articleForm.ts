import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import {
  articleAudienceValues,
  articleTopicValues,
  localeValues,
  reportCategoryValues,
} from '@/api/generated/schema';
import type { Locale, ManagedArticle, UpdateArticleRequest } from '@/api/types';
import { getPhotoId, photoSchema } from '@/hooks/useFormFiles';
import { createTextSchema } from '@/utils/validation';

import { listReferencedKeys, toEditorMarkdown, toStoredMarkdown } from './photoReferences';

const textSchema = z.object({
  title: createTextSchema(limits.ArticleTranslation.title),
  summary: createTextSchema(limits.ArticleTranslation.summary),
  bodyMarkdown: createTextSchema(limits.ArticleTranslation.bodyMarkdown),
});

/** Accepts incomplete text, as the server does for a draft. */
export const draftSchema = z.object({
  clientId: z.string(),
  /** The state on the server that the form's content is based on. Null before the first save. */
  stored: z
    .object({ id: z.string(), version: z.number(), publishedAt: z.string().nullable() })
    .nullable(),
  audience: z.enum(articleAudienceValues),
  topic: z.enum(articleTopicValues),
  reportCategories: z.array(z.enum(reportCategoryValues)),
  /** Holds at most one photo. */
  covers: z.array(photoSchema),
  /** The photos of the bodies; see photoReferences.ts. */
  photos: z.array(photoSchema),
  en: textSchema,
  de: textSchema,
});

export type ArticleValues = z.infer<typeof draftSchema>;
export type ArticleContent = Omit<UpdateArticleRequest, 'version' | 'publishedAt'>;

/** Returns the languages that have any text, or else `defaultLocale`. */
export function listUsedLocales(values: ArticleValues, defaultLocale: Locale): Locale[] {
  const locales = localeValues.filter((locale) =>
    Object.values(values[locale]).some((text) => text.trim() !== ''),
  );
  return locales.length > 0 ? locales : [defaultLocale];
}

/** Also requires a title and a body in every used language. */
export function createPublicationSchema(defaultLocale: Locale): typeof draftSchema {
  return draftSchema.superRefine((values, context) => {
    for (const locale of listUsedLocales(values, defaultLocale)) {
      for (const field of ['title', 'bodyMarkdown'] as const) {
        if (values[locale][field] === '') {
          context.addIssue({ code: 'custom', path: [locale, field], message: 'required' });
        }
      }
    }
  });
}

/** `source` is a stored article, a template, or empty for a blank article. */
export function toFormValues(source: Partial<ManagedArticle>): ArticleValues {
  const { id, version = 1, publishedAt = null, translations = [] } = source;
  const photos = listReferencedKeys(translations);

  function getText(locale: Locale): ArticleValues[Locale] {
    const translation = translations.find((candidate) => candidate.locale === locale);
    const { title = '', summary = '', bodyMarkdown = '' } = translation ?? {};
    return { title, summary, bodyMarkdown: toEditorMarkdown(bodyMarkdown, photos) };
  }

  return {
    clientId: randomUUID(),
    stored: id === undefined ? null : { id, version, publishedAt },
    audience: source.audience ?? 'both',
    topic: source.topic ?? 'living',
    reportCategories: source.reportCategories ?? [],
    covers: source.coverKey ? [source.coverKey] : [],
    photos,
    en: getText('en'),
    de: getText('de'),
  };
}

/** Every photo of `values` must be uploaded. */
export function toArticleContent(values: ArticleValues, defaultLocale: Locale): ArticleContent {
  return {
    audience: values.audience,
    topic: values.topic,
    reportCategories: values.reportCategories,
    coverKey: values.covers.map(getPhotoId)[0] ?? null,
    imageKeys: values.photos.map(getPhotoId),
    translations: listUsedLocales(values, defaultLocale).map((locale) => ({
      locale,
      title: values[locale].title.trim(),
      summary: values[locale].summary.trim(),
      bodyMarkdown: toStoredMarkdown(values[locale].bodyMarkdown.trim(), values.photos),
    })),
  };
}

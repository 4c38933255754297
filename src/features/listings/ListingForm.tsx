import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { listingCategoryValues, listingKindValues } from '@/api/generated/schema';
import type { Listing, UpdateListingRequest } from '@/api/types';
import {
  Banner,
  Card,
  ChipField,
  DraftScreen,
  FormTextField,
  PhotoField,
  SegmentedControl,
  SubmitButton,
} from '@/components';
import { useDraftForm } from '@/hooks/useDraftForm';
import { photoSchema, useUploadPhotos } from '@/hooks/useFormFiles';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

import { KINDS_IN_DISPLAY_ORDER } from './appearance';

const LIMITS = limits.CreateListingRequest;

const categorySchema = z.enum(listingCategoryValues);
const listingSchema = z.object({
  clientId: z.string(),
  kind: z.enum(listingKindValues),
  // Null until chosen, because react-hook-form cannot reset a field to undefined.
  category: categorySchema.nullable().refine(Boolean, 'choice_required'),
  title: createTextSchema(LIMITS.title),
  body: createTextSchema(LIMITS.body),
  price: createTextSchema(LIMITS.price),
  photos: z.array(photoSchema),
});

type ListingValues = z.infer<typeof listingSchema>;

type ListingFormProps = {
  title: string;
  subtitle: string;
  hint: string;
  submitLabel: string;
  draftKey: string;
  initialValues: Omit<ListingValues, 'clientId'>;
  saveListing(content: UpdateListingRequest, clientId: string): Promise<Listing>;
  onSaved(listing: Listing): void;
};

export function ListingForm({
  hint,
  submitLabel,
  draftKey,
  initialValues,
  saveListing,
  onSaved,
  ...headerProps
}: ListingFormProps): ReactElement {
  const { t } = useTranslation();
  const uploadPhotos = useUploadPhotos();
  const draft = useDraftForm<ListingValues>({
    key: draftKey,
    schema: listingSchema,
    createDefaults: () => ({ ...initialValues, clientId: randomUUID() }),
  });
  const { control, setFocus } = draft.form;
  const { field: kind } = useController({ control, name: 'kind' });
  const submission = useSubmit(draft.form, async ({ clientId, photos, ...content }) => {
    const listing = await saveListing(
      {
        ...content,
        category: categorySchema.parse(content.category),
        photoKeys: await uploadPhotos(photos),
      },
      clientId,
    );
    draft.clearDraft();
    onSaved(listing);
  });

  return (
    <DraftScreen
      {...headerProps}
      draft={draft}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
    >
      <SegmentedControl
        raised
        label={t('listings.form.kind')}
        options={KINDS_IN_DISPLAY_ORDER.map((value) => ({
          value,
          label: t(`listings.form.${value}.kind`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Card gap="lg">
        <Controller
          control={control}
          name="category"
          render={({ field, fieldState }) => (
            <ChipField
              label={t('listings.form.category')}
              error={fieldState.error?.message}
              options={listingCategoryValues.map((value) => ({
                value,
                label: t(`listings.categories.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('listings.form.title')}
          placeholder={t(`listings.form.${kind.value}.titlePlaceholder`)}
          counterLimit={LIMITS.title.maxLength}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
        />
        <FormTextField
          control={control}
          name="body"
          label={t('listings.form.body')}
          placeholder={t(`listings.form.${kind.value}.bodyPlaceholder`)}
          counterLimit={LIMITS.body.maxLength}
          multiline
        />
        <FormTextField
          control={control}
          name="price"
          label={t('listings.form.price')}
          placeholder={t(`listings.form.${kind.value}.pricePlaceholder`)}
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotoField
              photos={field.value}
              onChange={field.onChange}
              maxCount={LIMITS.photoKeys.maxItems}
            />
          )}
        />
      </Card>
      <Banner icon="time-outline" message={hint} />
    </DraftScreen>
  );
}

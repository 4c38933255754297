import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  articleAudienceValues,
  articleTopicValues,
  reportCategoryValues,
} from '@/api/generated/schema';
import { Chip, ChipField, Field, PhotoField, SegmentedControl } from '@/components';
import { spacing } from '@/theme';

import type { ArticleValues } from './articleForm';

export function ArticleDetailFields({
  control,
}: {
  control: Control<ArticleValues>;
}): ReactElement {
  const { t } = useTranslation();
  const topic = useController({ control, name: 'topic' }).field;
  const audience = useController({ control, name: 'audience' }).field;
  const covers = useController({ control, name: 'covers' }).field;
  const categories = useController({ control, name: 'reportCategories' }).field;

  return (
    <>
      <Field
        label={t('articles.audience')}
        hint={t(`articles.editor.audienceHints.${audience.value}`)}
      >
        <SegmentedControl
          label={t('articles.audience')}
          value={audience.value}
          onChange={audience.onChange}
          options={articleAudienceValues.map((value) => ({
            value,
            label: t(`articles.audiences.${value}`),
          }))}
        />
      </Field>
      <ChipField
        label={t('articles.topic')}
        value={topic.value}
        onChange={topic.onChange}
        options={articleTopicValues.map((value) => ({
          value,
          label: t(`articles.topics.${value}`),
        }))}
      />
      <PhotoField
        label={t('articles.editor.cover')}
        hint={t('articles.editor.coverHint')}
        maxCount={1}
        photos={covers.value}
        onChange={covers.onChange}
      />
      <Field label={t('articles.editor.categories')} hint={t('articles.editor.categoriesHint')}>
        <View role="group" aria-label={t('articles.editor.categories')} style={styles.chips}>
          {reportCategoryValues.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              label={t(`reports.categories.${category}`)}
              selected={categories.value.includes(category)}
              onPress={() => categories.onChange(xor(categories.value, [category]))}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

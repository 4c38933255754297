import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { limits } from '@/api/generated/limits';
import type { Locale } from '@/api/types';
import { AppText, FormTextField, TextField } from '@/components';

import type { ArticleValues } from './articleForm';
import type { BodyInput } from './useBodyInput';

// The body scrolls inside an input that fits between the header and the keyboard's toolbar.
const BODY_HEIGHT_FRACTION = 0.33;

type ArticleTextFieldsProps = {
  control: Control<ArticleValues>;
  locale: Locale;
  bodyInput: BodyInput;
};

export function ArticleTextFields({
  control,
  locale,
  bodyInput,
}: ArticleTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { title, summary } = limits.ArticleTranslation;
  const { field, fieldState } = useController({ control, name: `${locale}.bodyMarkdown` });
  const bodySize = { height: useWindowDimensions().height * BODY_HEIGHT_FRACTION };
  return (
    <>
      <AppText variant="caption" color="muted">
        {t('articles.editor.textHint')}
      </AppText>
      <FormTextField
        control={control}
        name={`${locale}.title`}
        label={t('articles.editor.title')}
        counterLimit={title.maxLength}
      />
      <FormTextField
        control={control}
        name={`${locale}.summary`}
        label={t('articles.editor.summary')}
        placeholder={t('articles.editor.summaryPlaceholder')}
        counterLimit={summary.maxLength}
        multiline
      />
      <TextField
        {...bodyInput.inputProps}
        label={t('articles.editor.body')}
        placeholder={t('articles.editor.bodyPlaceholder')}
        value={field.value}
        error={fieldState.error?.message}
        multiline
        style={bodySize}
      />
    </>
  );
}

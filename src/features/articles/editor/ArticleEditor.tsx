import { useState, type ReactElement } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { isRefusal } from '@/api/errors';
import { localeValues } from '@/api/generated/schema';
import type { ManagedArticle } from '@/api/types';
import {
  Button,
  ChipGroup,
  DetailScreen,
  ErrorBanner,
  OfflineBanner,
  SegmentedControl,
} from '@/components';
import { showToast } from '@/hooks/toast';
import { useLocale } from '@/hooks/useLocale';
import { formatDateTime } from '@/i18n/formatters';

import { ArticleDetailFields } from './ArticleDetailFields';
import { listUsedLocales, type ArticleValues } from './articleForm';
import { ArticlePreview } from './ArticlePreview';
import { ArticleTextFields } from './ArticleTextFields';
import { ConflictBanner } from './ConflictBanner';
import { EditorMenu } from './EditorMenu';
import { FormattingToolbar } from './FormattingToolbar';
import { PublishSheet } from './PublishSheet';
import { getArticleStatus } from './schedule';
import { useArticleDraft } from './useArticleDraft';
import { useBodyInput } from './useBodyInput';
import { useEditorActions } from './useEditorActions';

const SECTIONS = ['text', 'details', 'preview'] as const;

type ArticleEditorProps = { title: string; draftKey: string; source: Partial<ManagedArticle> };

export function ArticleEditor({ title, draftKey, source }: ArticleEditorProps): ReactElement {
  const { t } = useTranslation();
  const userLocale = useLocale();
  const draft = useArticleDraft(draftKey, source);
  const { form, hasLocalChanges, hasConflict } = draft;
  const actions = useEditorActions(draft);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('text');
  const [locale, setLocale] = useState(() => {
    const [firstLocale = userLocale, secondLocale] = listUsedLocales(form.getValues(), userLocale);
    return secondLocale ? userLocale : firstLocale;
  });
  const [openSheet, setOpenSheet] = useState<'menu' | 'publish' | null>(null);
  const bodyInput = useBodyInput(form, locale);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [stored, audience] = useWatch({ control: form.control, name: ['stored', 'audience'] });
  const publishedAt = stored?.publishedAt ?? null;
  const status = getArticleStatus(publishedAt);

  function describeSaveState(): string | undefined {
    if (hasLocalChanges) {
      return t(
        status === 'draft' ? 'articles.editor.savedOnPhone' : 'articles.editor.changesOnPhone',
      );
    }
    const time = publishedAt && formatDateTime(publishedAt);
    return stored ? t(`articles.editor.results.${status}`, { time }) : undefined;
  }

  function revealErrors(errors: FieldErrors<ArticleValues>): void {
    setSection('text');
    setLocale([locale, ...localeValues].find((candidate) => errors[candidate]) ?? locale);
    showToast(t('common.errors.fields_invalid'), { type: 'error' });
  }

  const choosePublicationTime = form.handleSubmit(() => setOpenSheet('publish'), revealErrors);
  const saveChanges = form.handleSubmit(() => actions.saveAndClose(publishedAt), revealErrors);

  const footer = (
    <>
      {section === 'text' && <FormattingToolbar form={form} bodyInput={bodyInput} />}
      {hasConflict && stored ? (
        <ConflictBanner articleId={stored.id} actions={actions} />
      ) : (
        <ErrorBanner error={isRefusal(draft.error) && draft.error} />
      )}
      {!hasConflict && !isKeyboardVisible && (
        <Button
          label={t(status === 'draft' ? 'articles.editor.publish' : 'articles.editor.saveChanges')}
          loading={actions.isPending}
          onPress={status === 'draft' ? choosePublicationTime : saveChanges}
        />
      )}
    </>
  );

  return (
    <DetailScreen
      title={title}
      subtitle={describeSaveState()}
      action={
        isKeyboardVisible
          ? { icon: 'checkmark', label: t('common.done'), onPress: Keyboard.dismiss }
          : {
              icon: 'ellipsis-horizontal',
              label: t('common.moreActions'),
              onPress: () => setOpenSheet('menu'),
            }
      }
      footer={footer}
    >
      <SegmentedControl
        raised
        label={t('articles.editor.section')}
        value={section}
        onChange={setSection}
        options={SECTIONS.map((value) => ({
          value,
          label: t(`articles.editor.sections.${value}`),
        }))}
      />
      <OfflineBanner message={t('articles.editor.offline')} />
      {section !== 'details' && (
        <ChipGroup
          label={t('articles.editor.language')}
          value={locale}
          onChange={setLocale}
          options={localeValues.map((value) => ({
            value,
            label: t(`articles.languages.${value}`),
          }))}
        />
      )}
      {section === 'text' && (
        <ArticleTextFields
          key={locale}
          control={form.control}
          locale={locale}
          bodyInput={bodyInput}
        />
      )}
      {section === 'details' && <ArticleDetailFields control={form.control} />}
      {section === 'preview' && (
        <ArticlePreview key={locale} control={form.control} locale={locale} />
      )}
      <EditorMenu
        visible={openSheet === 'menu'}
        status={status}
        hasLocalChanges={hasLocalChanges}
        actions={actions}
        onReschedule={choosePublicationTime}
        onClose={() => setOpenSheet(null)}
      />
      <PublishSheet
        visible={openSheet === 'publish'}
        audience={audience}
        onChoose={actions.saveAndClose}
        onClose={() => setOpenSheet(null)}
      />
    </DetailScreen>
  );
}

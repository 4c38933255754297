import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDialog, FormTextField } from '@/components';
import { useSubmit } from '@/hooks/useSubmit';

import { toLinkUrl } from './formatting';

const linkSchema = z.object({ label: z.string().trim(), address: z.string().trim() });

type LinkDialogProps = {
  initialLabel: string;
  onInsert(label: string, url: string): void;
  onClose(): void;
};

export function LinkDialog({ initialLabel, onInsert, onClose }: LinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { label: initialLabel, address: '' },
    resolver: zodResolver(linkSchema),
  });
  const submission = useSubmit(form, ({ label, address }) => {
    const url = toLinkUrl(address);
    if (url === null) {
      form.setError('address', { message: 'article_link_invalid' });
      return;
    }
    onClose();
    onInsert(label || address, url);
  });

  return (
    <FormDialog
      icon="link"
      title={t('articles.link.title')}
      confirmLabel={t('articles.link.insert')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="address"
        label={t('articles.link.address')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('articles.link.label')}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormDialog>
  );
}

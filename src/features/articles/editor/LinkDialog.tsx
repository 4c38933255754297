import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog, FormTextField } from '@/components';

import { toLinkUrl } from './formatting';

const linkSchema = z.object({ label: z.string().trim(), address: z.string().trim() });

type LinkDialogProps = {
  initialLabel: string;
  onInsert(label: string, url: string): void;
  onClose(): void;
};

export function LinkDialog({ initialLabel, onInsert, onClose }: LinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { label: initialLabel, address: '' },
    resolver: zodResolver(linkSchema),
  });
  const submit = handleSubmit(({ label, address }) => {
    const url = toLinkUrl(address);
    if (url === null) {
      setError('address', { message: 'article_link_invalid' });
      return;
    }
    onClose();
    onInsert(label || address, url);
  });

  return (
    <Dialog
      icon="link"
      title={t('articles.link.title')}
      confirmLabel={t('articles.link.insert')}
      onConfirm={submit}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="address"
        label={t('articles.link.address')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('articles.link.label')}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Dialog>
  );
}

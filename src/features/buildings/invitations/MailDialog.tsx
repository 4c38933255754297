import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { localeValues } from '@/api/generated/schema';
import { EMAIL_INPUT_PROPS, FormDialog, FormTextField, SegmentedControl } from '@/components';
import { useMailInvitation } from '@/hooks/queries/invitations';
import { showToast } from '@/hooks/toast';
import { useLocale } from '@/hooks/useLocale';
import { useSubmit } from '@/hooks/useSubmit';
import { emailSchema } from '@/utils/validation';

const mailSchema = z.object({ email: emailSchema, locale: z.enum(localeValues) });

export function MailDialog({
  invitationId,
  onClose,
}: {
  invitationId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const mailInvitation = useMailInvitation();
  const form = useForm({
    resolver: zodResolver(mailSchema),
    defaultValues: { email: '', locale: useLocale() },
  });
  const localeOptions = localeValues.map((locale) => ({
    value: locale,
    label: t(`buildings.mail.locales.${locale}`),
  }));
  const submission = useSubmit(form, async (values) => {
    await mailInvitation(invitationId, values);
    showToast(t('buildings.mail.sent'));
    onClose();
  });

  return (
    <FormDialog
      icon="mail"
      title={t('buildings.mail.title')}
      confirmLabel={t('common.send')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <Controller
        control={form.control}
        name="locale"
        render={({ field }) => (
          <SegmentedControl
            label={t('buildings.mail.language')}
            options={localeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormDialog>
  );
}

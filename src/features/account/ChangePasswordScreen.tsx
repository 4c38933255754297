import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { changePassword } from '@/api/services/account';
import { Card, DetailScreen, FormTextField, goBack, SubmitButton } from '@/components';
import { FormIntroduction } from '@/features/auth/FormIntroduction';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

const passwordLimits = limits.ChangePasswordRequest;

const passwordChangeSchema = z.object({
  currentPassword: createTextSchema(passwordLimits.currentPassword, z.string()),
  newPassword: createTextSchema(passwordLimits.newPassword, z.string()),
});

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (values) => {
    await changePassword(values);
    showToast(t('account.changePassword.done'));
    goBack();
  });

  return (
    <DetailScreen
      title={t('auth.password')}
      footer={<SubmitButton label={t('account.changePassword.action')} submission={submission} />}
    >
      <Card gap="lg">
        <FormIntroduction
          icon="key"
          title={t('account.changePassword.heading')}
          message={t('account.changePassword.message')}
        />
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('auth.passwordHint', { limit: passwordLimits.newPassword.minLength })}
          secureTextEntry
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
      </Card>
    </DetailScreen>
  );
}

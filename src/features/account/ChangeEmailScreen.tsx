import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { changeEmail } from '@/api/services/account';
import {
  Card,
  DetailScreen,
  EMAIL_INPUT_PROPS,
  FormTextField,
  goBack,
  SubmitButton,
} from '@/components';
import { FormIntroduction } from '@/features/auth/FormIntroduction';
import { useStoreUser } from '@/hooks/queries/account';
import { showToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema, emailSchema } from '@/utils/validation';

const emailChangeSchema = z.object({
  email: emailSchema,
  currentPassword: createTextSchema(limits.ChangeEmailRequest.currentPassword, z.string()),
});

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const storeUser = useStoreUser();
  const form = useForm({
    resolver: zodResolver(emailChangeSchema),
    defaultValues: { email: '', currentPassword: '' },
  });
  const submission = useSubmit(form, async (values) => {
    const user = await changeEmail(values);
    storeUser(user);
    showToast(t('account.changeEmail.done'));
    if (user.emailConfirmed) {
      goBack();
    } else {
      router.replace('/account/confirm-email');
    }
  });

  return (
    <DetailScreen
      title={t('auth.email')}
      footer={<SubmitButton label={t('account.changeEmail.action')} submission={submission} />}
    >
      <Card gap="lg">
        <FormIntroduction
          icon="mail"
          title={t('account.changeEmail.heading')}
          message={t('account.changeEmail.message', { email })}
        />
        <FormTextField
          control={form.control}
          name="email"
          label={t('account.changeEmail.newEmail')}
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('currentPassword')}
        />
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
      </Card>
    </DetailScreen>
  );
}

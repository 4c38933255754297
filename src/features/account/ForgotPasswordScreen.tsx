import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestPasswordReset } from '@/api/services/account';
import {
  Button,
  Card,
  DetailScreen,
  EMAIL_INPUT_PROPS,
  FormTextField,
  SubmitButton,
} from '@/components';
import { FormIntroduction } from '@/features/auth/FormIntroduction';
import { useSubmit } from '@/hooks/useSubmit';
import { emailSchema } from '@/utils/validation';

const resetRequestSchema = z.object({ email: emailSchema });

function openResetScreen({ email }: z.infer<typeof resetRequestSchema>): void {
  router.push({ pathname: '/reset-password', params: { email } });
}

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email } });
  const submission = useSubmit(form, async (values) => {
    await requestPasswordReset(values.email);
    openResetScreen(values);
  });

  return (
    <DetailScreen
      title={t('account.reset.title')}
      footer={<SubmitButton label={t('account.code.send')} submission={submission} />}
    >
      <Card gap="lg">
        <FormIntroduction
          icon="key"
          title={t('auth.forgotPassword')}
          message={t('account.reset.message')}
        />
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="send"
          onSubmitEditing={submission.submit}
        />
      </Card>
      <Button
        compact
        variant="text"
        label={t('account.code.alreadyReceived')}
        onPress={form.handleSubmit(openResetScreen)}
      />
    </DetailScreen>
  );
}

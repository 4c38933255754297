import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getFailure } from '@/api/errors';
import { limits } from '@/api/generated/limits';
import { confirmPasswordReset, requestPasswordReset } from '@/api/services/account';
import { Card, DetailScreen, Field, FormTextField, SubmitButton } from '@/components';
import { useRuntime } from '@/context/runtime';
import { signIn } from '@/context/session';
import { CodeInput } from '@/features/auth/CodeInput';
import { FormIntroduction } from '@/features/auth/FormIntroduction';
import { codeFormSchema } from '@/features/auth/invitationCode';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

import { ResendCodeButton } from './ResendCodeButton';

const passwordLimits = limits.ConfirmPasswordResetRequest.newPassword;

const resetSchema = codeFormSchema.extend({
  newPassword: createTextSchema(passwordLimits, z.string()),
  invitationCode: z.string(),
});

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email } = useLocalSearchParams<{ email: string }>();
  // Only the response to a correct mailed code reveals that the address is unconfirmed.
  const [requiresInvitation, setRequiresInvitation] = useState(false);

  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', newPassword: '', invitationCode: '' },
  });
  const submission = useSubmit(form, async (values) => {
    const request = { ...values, email, invitationCode: values.invitationCode || undefined };
    try {
      await signIn(runtime, await confirmPasswordReset(request));
    } catch (error) {
      if (getFailure(error).reason === 'invitation_code_required') {
        setRequiresInvitation(true);
      }
      throw error;
    }
    showToast(t('account.changePassword.done'));
  });

  return (
    <DetailScreen
      title={t('account.reset.title')}
      footer={<SubmitButton label={t('account.reset.action')} submission={submission} />}
    >
      <Card gap="lg">
        {requiresInvitation ? (
          <>
            <FormIntroduction
              icon="ticket"
              tone="warning"
              title={t('account.reset.invitationHeading')}
              message={t('account.reset.invitationMessage')}
            />
            <Field label={t('auth.invitationCode')}>
              <CodeInput
                control={form.control}
                name="invitationCode"
                label={t('auth.invitationCode')}
                onSubmit={submission.submit}
              />
            </Field>
          </>
        ) : (
          <FormIntroduction
            icon="mail-open"
            title={t('account.code.heading')}
            message={t('account.reset.sent', { email })}
          />
        )}
        <Field label={t('account.code.label')}>
          <CodeInput
            control={form.control}
            name="code"
            label={t('account.code.label')}
            onSubmit={() => form.setFocus('newPassword')}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('auth.passwordHint', { limit: passwordLimits.minLength })}
          secureTextEntry
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
      </Card>
      <ResendCodeButton sendCode={() => requestPasswordReset(email)} />
    </DetailScreen>
  );
}

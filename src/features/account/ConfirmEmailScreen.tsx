import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmEmail, sendEmailConfirmation } from '@/api/services/account';
import {
  Button,
  Card,
  DetailScreen,
  ErrorBanner,
  goBack,
  ListRow,
  SubmitButton,
} from '@/components';
import { CodeInput } from '@/features/auth/CodeInput';
import { FormIntroduction } from '@/features/auth/FormIntroduction';
import { codeFormSchema } from '@/features/auth/invitationCode';
import { useStoreUser } from '@/hooks/queries/account';
import { showToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSubmit } from '@/hooks/useSubmit';

import { ResendCodeButton } from './ResendCodeButton';

function RequestStep({ email, onContinue }: { email: string; onContinue(): void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendEmailConfirmation,
    onSuccess: onContinue,
  });
  return (
    <DetailScreen
      title={t('auth.email')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('account.code.send')} loading={isPending} onPress={mutate} />
        </>
      }
    >
      <Card gap="lg">
        <FormIntroduction
          icon="mail-unread"
          title={t('account.confirmEmail.prompt')}
          message={t('account.confirmEmail.message', { email })}
        />
        <ListRow
          icon="key"
          tone="success"
          title={t('account.confirmEmail.recovery')}
          subtitle={t('account.confirmEmail.recoveryHint')}
        />
        <ListRow
          icon="megaphone"
          tone="success"
          title={t('account.confirmEmail.updates')}
          subtitle={t('account.confirmEmail.updatesHint')}
        />
      </Card>
      <Button
        compact
        variant="text"
        label={t('account.code.alreadyReceived')}
        onPress={onContinue}
      />
    </DetailScreen>
  );
}

function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const storeUser = useStoreUser();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const submission = useSubmit(form, async ({ code }) => {
    storeUser(await confirmEmail(code));
    showToast(t('account.confirmEmail.done'));
    goBack();
  });
  return (
    <DetailScreen
      title={t('auth.email')}
      footer={<SubmitButton label={t('account.confirmEmail.action')} submission={submission} />}
    >
      <Card gap="lg">
        <FormIntroduction
          icon="mail-open"
          title={t('account.code.heading')}
          message={t('account.confirmEmail.sent', { email })}
        />
        <CodeInput
          control={form.control}
          name="code"
          label={t('account.code.label')}
          onSubmit={submission.submit}
        />
      </Card>
      <ResendCodeButton sendCode={sendEmailConfirmation} />
    </DetailScreen>
  );
}

export function ConfirmEmailScreen(): ReactElement {
  const { email } = useCurrentUser();
  const [hasCode, setHasCode] = useState(false);
  return hasCode ? (
    <CodeStep email={email} />
  ) : (
    <RequestStep email={email} onContinue={() => setHasCode(true)} />
  );
}

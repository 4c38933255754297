import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column } from '@/components';
import { showErrorToast, showToast } from '@/hooks/toast';

export function ResendCodeButton({ sendCode }: { sendCode(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast(t('account.code.resent')),
    onError: showErrorToast,
  });
  return (
    <Column>
      <AppText color="secondary" align="center">
        {t('account.code.notReceived')}
      </AppText>
      <Button
        compact
        variant="text"
        label={t('account.code.resend')}
        loading={isPending}
        onPress={mutate}
      />
    </Column>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeOtherSessions } from '@/api/services/account';
import { ListRow, useConfirmedAction } from '@/components';
import { showErrorToast } from '@/hooks/toast';

import { ProfileSection } from './ProfileSection';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);

  function confirmRevocation(): Promise<void> {
    return confirmAndRun({
      icon: 'phone-portrait',
      tone: 'primary',
      title: t('account.otherDevices.question'),
      message: t('account.otherDevices.message'),
      confirmLabel: t('auth.signOut'),
      successMessage: t('account.otherDevices.done'),
      run: revokeOtherSessions,
    });
  }

  return (
    <ProfileSection title={t('account.security')}>
      <ListRow
        icon="mail"
        tone="warning"
        title={t('account.changeEmail.action')}
        onPress={() => router.push('/account/email')}
      />
      <ListRow
        icon="key"
        tone="warning"
        title={t('account.changePassword.action')}
        onPress={() => router.push('/account/password')}
      />
      <ListRow
        icon="phone-portrait"
        tone="warning"
        title={t('account.otherDevices.action')}
        onPress={confirmRevocation}
      />
    </ProfileSection>
  );
}

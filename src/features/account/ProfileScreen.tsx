import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, DetailScreen, ListRow, OfflineBanner } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { DataExportRow } from '@/features/privacy/DataExportRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { IdentityCard } from './IdentityCard';
import { MembershipSection } from './MembershipSection';
import { ProfileSection } from './ProfileSection';
import { SecuritySection } from './SecuritySection';
import { SettingsSection } from './SettingsSection';

function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileSection title={t('privacy.title')}>
      <ListRow
        icon="shield-checkmark"
        tone="success"
        title={t('privacy.information')}
        onPress={() => router.push('/account/privacy')}
      />
      <ListRow
        icon="ban"
        tone="success"
        title={t('account.blockedMembers')}
        onPress={() => router.push('/account/blocked')}
      />
      <DataExportRow />
      <ListRow
        icon="trash"
        tone="danger"
        title={t('privacy.deletion.request')}
        subtitle={t('privacy.deletion.requestHint')}
        onPress={() => router.push('/account/delete')}
      />
    </ProfileSection>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { emailConfirmed } = useCurrentUser();
  const confirmSignOut = useSignOut();
  return (
    <DetailScreen title={t('account.title')} subtitle={t('account.subtitle')}>
      <IdentityCard />
      <OfflineBanner />
      {!emailConfirmed && (
        <Banner
          icon="mail-unread-outline"
          tone="warning"
          message={t('account.confirmEmail.prompt')}
          detail={t('account.confirmEmail.promptHint')}
          onPress={() => router.push('/account/confirm-email')}
        />
      )}
      <MembershipSection />
      <SettingsSection />
      <SecuritySection />
      <PrivacySection />
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={confirmSignOut}
      />
      <AppText variant="caption" color="muted" align="center">
        {t('account.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </DetailScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { notificationCategoryValues } from '@/api/generated/schema';
import type { NotificationSettings } from '@/api/types';
import {
  AppText,
  Banner,
  Card,
  Column,
  DetailScreen,
  OfflineBanner,
  QueryContent,
  SectionHeader,
  SwitchRow,
} from '@/components';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '@/hooks/queries/notificationSettings';
import { showErrorToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';

import { CATEGORY_APPEARANCES } from './appearance';
import { PushStatusCard } from './PushStatusCard';
import { QuietHoursCard } from './QuietHoursCard';
import { usePushPermission } from './usePushPermission';

const TOGGLE_CATEGORIES = notificationCategoryValues.filter((category) => category !== 'system');

function SettingsCards({ savedSettings }: { savedSettings: NotificationSettings }): ReactElement {
  const { t } = useTranslation();
  const { emailConfirmed } = useCurrentUser();
  const mutation = useUpdateNotificationSettings();
  const settings = mutation.isPending ? mutation.variables : savedSettings;

  function saveChanges(changes: Partial<NotificationSettings>): void {
    mutation.mutate({ ...settings, ...changes }, { onError: showErrorToast });
  }

  return (
    <>
      <Card gap="sm">
        <Column>
          <SectionHeader title={t('notifications.settings.topics')} />
          <AppText variant="caption" color="secondary">
            {t('notifications.settings.topicsHint')}
          </AppText>
        </Column>
        {TOGGLE_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            {...CATEGORY_APPEARANCES[category]}
            title={t(`notifications.categories.${category}`)}
            value={settings.notifPrefs[category]}
            onChange={(isEnabled) =>
              saveChanges({ notifPrefs: { ...settings.notifPrefs, [category]: isEnabled } })
            }
          />
        ))}
      </Card>
      <QuietHoursCard
        value={settings.quietHours}
        onChange={(quietHours) => saveChanges({ quietHours })}
      />
      <Card>
        <SwitchRow
          icon="mail"
          title={t('notifications.settings.mail')}
          subtitle={t(
            emailConfirmed
              ? 'notifications.settings.mailHint'
              : 'notifications.settings.mailUnconfirmed',
          )}
          value={settings.mailEnabled}
          onChange={(mailEnabled) => saveChanges({ mailEnabled })}
        />
      </Card>
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const permission = usePushPermission();
  const isStaff = useMemberBuildings().some((building) => building.isStaff);
  return (
    <DetailScreen title={t('common.notifications')} subtitle={t('notifications.settings.subtitle')}>
      {permission && <PushStatusCard permission={permission} />}
      <OfflineBanner />
      {isStaff && (
        <Banner icon="warning" tone="warning" message={t('notifications.settings.urgentHint')} />
      )}
      <QueryContent query={query}>
        {(settings) => <SettingsCards savedSettings={settings} />}
      </QueryContent>
    </DetailScreen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { localeValues } from '@/api/generated/schema';
import { ListRow, SelectSheet, type IconName, type Option } from '@/components';
import { useLocale } from '@/hooks/useLocale';
import { updateSettings, type Appearance } from '@/redux/slices/settings';
import { useAppSelector } from '@/redux/store';

import { ProfileSection } from './ProfileSection';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

type SelectRowProps<Value> = {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

function SelectRow<Value>({ icon, ...sheetProps }: SelectRowProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone="accent"
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...sheetProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentLocale = useLocale();
  const currentAppearance = useAppSelector((state) => state.settings.appearance);

  return (
    <ProfileSection title={t('account.settings')}>
      <ListRow
        icon="notifications"
        tone="accent"
        title={t('common.notifications')}
        subtitle={t('account.notificationsHint')}
        onPress={() => router.push('/account/notifications')}
      />
      <SelectRow
        icon="language"
        title={t('account.language')}
        options={localeValues.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
        value={currentLocale}
        onChange={(locale) => dispatch(updateSettings({ locale }))}
      />
      <SelectRow
        icon="contrast"
        title={t('account.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`account.appearances.${value}`) }))}
        value={currentAppearance}
        onChange={(appearance) => dispatch(updateSettings({ appearance }))}
      />
      <ListRow
        icon="folder-open"
        tone="accent"
        title={t('account.storage')}
        subtitle={t('account.storageHint')}
        onPress={() => router.push('/account/storage')}
      />
    </ProfileSection>
  );
}

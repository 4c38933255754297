import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiUrl } from '@/api/client';
import { PRIVACY_PAGE_PATH } from '@/api/services/privacy';
import { Button, Card, DetailScreen } from '@/components';
import { useAdapters } from '@/context/runtime';
import { showErrorToast } from '@/hooks/toast';

import { TopicRow } from './TopicRow';

const TOPICS = [
  { key: 'stored', icon: 'server', tone: 'primary' },
  { key: 'visibility', icon: 'eye', tone: 'accent' },
  { key: 'services', icon: 'lock-closed', tone: 'success' },
  { key: 'rights', icon: 'hand-left', tone: 'warning' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return (
    <DetailScreen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      {TOPICS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <TopicRow
            icon={icon}
            tone={tone}
            title={t(`privacy.topics.${key}.title`)}
            text={t(`privacy.topics.${key}.text`)}
          />
        </Card>
      ))}
      <Button
        variant="outline"
        icon="open-outline"
        label={t('privacy.openPage')}
        onPress={() => system.openUrl(getApiUrl(PRIVACY_PAGE_PATH)).catch(showErrorToast)}
      />
    </DetailScreen>
  );
}

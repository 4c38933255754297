import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState } from '@/components';
import { useAppSelector } from '@/redux/store';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const startRoute = useAppSelector(({ session }) => (session.user ? '/' : '/welcome'));
  return (
    <DetailScreen title={t('navigation.notFound.header')}>
      <EmptyState
        icon="help"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.goToStart'), onPress: () => router.replace(startRoute) }}
      />
    </DetailScreen>
  );
}

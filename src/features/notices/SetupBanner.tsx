import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useBuilding } from '@/hooks/queries/buildings';

/** Leads a property manager to the building's management screen until a unit has joined. */
export function SetupBanner({ buildingId }: { buildingId: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useBuilding(buildingId).data?.stats?.joinedUnitCount !== 0) {
    return null;
  }
  return (
    <Banner
      icon="people"
      message={t('notices.setup.title')}
      detail={t('notices.setup.message')}
      onPress={() => router.push(`/manage/buildings/${buildingId}`)}
    />
  );
}

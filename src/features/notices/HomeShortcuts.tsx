import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useBuilding } from '@/hooks/queries/buildings';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';

import { HomeTiles } from './HomeTiles';

/** The tiles. Until a unit has joined, a property manager gets a link to the set-up instead. */
export function HomeShortcuts({ building }: { building: MemberBuilding }): ReactElement {
  const { t } = useTranslation();
  const joinedUnitCount = useBuilding(building.id).data?.stats?.joinedUnitCount;
  if (!building.isPropertyManager || joinedUnitCount !== 0) {
    return <HomeTiles building={building} />;
  }
  return (
    <Banner
      icon="people"
      message={t('notices.setup.title')}
      detail={t('notices.setup.message')}
      onPress={() => router.push(`/manage/buildings/${building.id}`)}
    />
  );
}

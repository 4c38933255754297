import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card } from '@/components';
import { useMemberBuildings, type MemberBuilding } from '@/hooks/useMemberBuildings';

import { BuildingRow } from './BuildingRow';

export type BuildingSection = 'members' | 'invitations';

type BuildingSelectorProps = { building: MemberBuilding; section: BuildingSection };

/** Opens the building picker. It renders nothing for the manager of a single building. */
export function BuildingSelector({
  building,
  section,
}: BuildingSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const hasChoice = useMemberBuildings().some(
    ({ id, isPropertyManager }) => isPropertyManager && id !== building.id,
  );
  if (!hasChoice) {
    return null;
  }
  return (
    <Card
      onPress={() =>
        router.push({
          pathname: '/manage/buildings/choose',
          params: { section, selectedId: building.id },
        })
      }
    >
      <BuildingRow
        building={building}
        trailing={
          <AppText variant="label" color="link">
            {t('buildings.picker.change')}
          </AppText>
        }
      />
    </Card>
  );
}

import { intersection } from 'es-toolkit';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCreateNotice } from '@/hooks/queries/notices';
import { useActiveBuilding, useMemberBuildings } from '@/hooks/useMemberBuildings';

import { NoticeEditor } from './NoticeEditor';
import { createNoticeValues } from './noticeForm';

export function NewNoticeScreen(): ReactElement {
  const { type } = useLocalSearchParams<{ type?: string }>();
  const building = useActiveBuilding();
  const managedBuildingIds = useMemberBuildings()
    .filter(({ isStaff }) => isStaff)
    .map(({ id }) => id);
  const createNotice = useCreateNotice().mutateAsync;
  if (!building.isStaff) {
    return <Redirect href="/" />;
  }
  return (
    <NoticeEditor
      key={building.id}
      building={building}
      createDefaults={() => createNoticeValues(type === 'appointment' ? { type } : {})}
      saveNotice={(request, { clientId, additionalBuildingIds }) =>
        createNotice({
          ...request,
          clientId,
          buildingId: building.id,
          // A draft can name a building that the user no longer manages.
          additionalBuildingIds: intersection(additionalBuildingIds, managedBuildingIds),
        })
      }
    />
  );
}

import { router, type Href } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useMemberBuildings } from '@/hooks/useMemberBuildings';
import { updateSettings } from '@/redux/slices/settings';

type Target = { url: string; buildingId?: string | null };

/** Returns a function that opens a notification's screen and makes its building the active one. */
export function useOpenTarget(): (target: Target) => void {
  const dispatch = useDispatch();
  const buildings = useMemberBuildings();
  return ({ url, buildingId }) => {
    if (buildings.some(({ id }) => id === buildingId)) {
      dispatch(updateSettings({ activeBuildingId: buildingId }));
    }
    router.push(url as Href);
  };
}

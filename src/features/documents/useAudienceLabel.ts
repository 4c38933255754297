import { useTranslation } from 'react-i18next';

import type { Document } from '@/api/types';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

/** Names a unit only to those who can read the documents of several. */
export function useAudienceLabel({ buildingId, audience, unitLabel, unitRoles }: Document): string {
  const { t } = useTranslation();
  const building = useMemberBuilding(buildingId);
  const [firstRole, secondRole] = unitRoles;
  if (firstRole === undefined) {
    return t(`documents.audiences.${audience}`);
  }
  if (building?.memberships.length === 1 && !building.isPropertyManager) {
    return t('documents.onlyYourUnit');
  }
  return `${unitLabel} (${t(`documents.households.${secondRole ? 'both' : firstRole}`)})`;
}

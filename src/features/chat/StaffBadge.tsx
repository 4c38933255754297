import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { Badge } from '@/components';
import { isStaffRole } from '@/hooks/useMemberBuildings';

/** Names a staff role. Renders nothing for any other. */
export function StaffBadge({ role }: { role: Role | undefined }): ReactElement | null {
  const { t } = useTranslation();
  return role && isStaffRole(role) ? (
    <Badge tone="primary" icon="shield-checkmark" label={t(`common.roles.${role}`)} />
  ) : null;
}

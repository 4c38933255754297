import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { Badge } from '@/components';
import type { Tone } from '@/theme';

const ROLE_TONES: Record<Role, Tone> = {
  resident: 'primary',
  owner: 'success',
  building_manager: 'warning',
  property_manager: 'accent',
};

export function RoleBadge({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={ROLE_TONES[role]} label={t(`common.roles.${role}`)} />;
}

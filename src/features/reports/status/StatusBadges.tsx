import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

import { STATUS_APPEARANCES, type DisplayedStatus } from '../appearance';

type StatusBadgesProps = { status: DisplayedStatus; urgent?: boolean };

/** Put it in a wrapping Row. */
export function StatusBadges({ status, urgent }: StatusBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge {...STATUS_APPEARANCES[status]} label={t(`reports.statuses.${status}`)} />
      {urgent && <Badge icon="warning" tone="danger" label={t('reports.urgent')} />}
    </>
  );
}

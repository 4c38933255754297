import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Icon, Row } from '@/components';
import { useBoardSummary } from '@/hooks/queries/notices';

export function BoardHeading({ buildingId }: { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useBoardSummary(buildingId).data?.unreadCount ?? 0;
  return (
    <Row wrap justify="space-between">
      <Row>
        <Icon name="newspaper-outline" size={22} />
        <AppText role="heading" variant="titleLarge">
          {t('notices.board')}
        </AppText>
      </Row>
      {unreadCount > 0 && (
        <Badge tone="primary" label={t('notices.unreadCount', { count: unreadCount })} />
      )}
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, PhotoGrid, Row } from '@/components';
import type { Photo } from '@/hooks/useFormFiles';
import { formatDateTime } from '@/i18n/formatters';

import type { DisplayedStatus } from '../appearance';
import { StatusBadges } from '../status/StatusBadges';

type DescriptionCardProps = {
  status: DisplayedStatus;
  urgent?: boolean;
  description: string;
  photos: Photo[];
  createdAt: string;
};

export function DescriptionCard({
  status,
  urgent,
  description,
  photos,
  createdAt,
}: DescriptionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Row wrap>
          <StatusBadges status={status} urgent={urgent} />
        </Row>
        <AppText variant="caption" color="muted">
          {t('reports.createdAt', { time: formatDateTime(createdAt) })}
        </AppText>
      </Row>
      <AppText variant="reading" selectable>
        {description}
      </AppText>
      <PhotoGrid photos={photos} />
    </Card>
  );
}

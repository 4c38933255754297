import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedReport } from '@/api/types';
import { AppText, Badge, Button, Row } from '@/components';
import { useToggleReportSubscription } from '@/hooks/queries/sharedReports';
import { showErrorToast, showToast } from '@/hooks/toast';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

export type SubscriptionControlProps = { report: SharedReport; onSubscribe?(): void };

/** The number of affected members, with "Affects me too" for those who have a unit in the building. */
export function SubscriptionControl({
  report,
  onSubscribe,
}: SubscriptionControlProps): ReactElement {
  const { t } = useTranslation();
  const { mutate } = useToggleReportSubscription();
  const hasUnit = useMemberBuilding(report.buildingId)?.memberships.some(
    ({ unitId }) => unitId !== null,
  );
  const affectedLabel = t('reports.affectedCount', { count: report.affectedCount });

  function confirmChange({ subscribed }: SharedReport): void {
    showToast(
      t(subscribed ? 'reports.shared.subscribedToast' : 'reports.shared.unsubscribedToast'),
    );
    if (subscribed) {
      onSubscribe?.();
    }
  }

  if (report.own || !hasUnit) {
    return (
      <Row wrap>
        {report.own && <Badge icon="person" tone="primary" label={t('reports.shared.own')} />}
        <Badge icon="people" label={affectedLabel} />
      </Row>
    );
  }
  return (
    <Row wrap>
      <Button
        compact
        variant={report.subscribed ? 'primary' : 'outline'}
        icon={report.subscribed ? 'checkmark' : 'hand-left-outline'}
        label={t(report.subscribed ? 'reports.shared.subscribed' : 'reports.shared.subscribe')}
        onPress={() => mutate(report, { onSuccess: confirmChange, onError: showErrorToast })}
      />
      <AppText variant="caption" color="muted">
        {affectedLabel}
      </AppText>
    </Row>
  );
}

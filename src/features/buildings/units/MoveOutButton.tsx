import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnitRole } from '@/api/types';
import { Button, useConfirmedAction } from '@/components';
import { useRecordMoveOut } from '@/hooks/queries/members';
import { showErrorToast } from '@/hooks/toast';

type MoveOutButtonProps = {
  occupancyId: string;
  role: UnitRole;
  unitLabel: string;
  onRecorded?(): void;
};

export function MoveOutButton({
  occupancyId,
  role,
  unitLabel,
  onRecorded,
}: MoveOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const recordMoveOut = useRecordMoveOut();
  const { confirmAndRun, isPending } = useConfirmedAction(showErrorToast);
  const label = t(`buildings.moveOut.${role}.action`);

  const confirmMoveOut = (): Promise<void> =>
    confirmAndRun({
      icon: 'exit',
      title: t(`buildings.moveOut.${role}.title`, { unitLabel }),
      message: t(`buildings.moveOut.${role}.message`),
      confirmLabel: label,
      successMessage: t(`buildings.moveOut.${role}.done`),
      run: () => recordMoveOut(occupancyId).then(onRecorded),
    });

  return (
    <Button
      compact
      grow
      variant="dangerOutline"
      icon="exit-outline"
      label={label}
      loading={isPending}
      onPress={confirmMoveOut}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components';
import { showErrorToast } from '@/hooks/toast';

import { STATUS_APPEARANCES } from '../appearance';
import { getNextStatus, type NextStatus } from './statusRules';
import type { ReportStatusState } from './useReportStatus';

// A status cannot be taken back, so the second tap of a double tap must not set the following one.
const DOUBLE_TAP_TIMEOUT_MS = 600;

type NextStatusButtonProps = Pick<ButtonProps, 'variant' | 'compact' | 'style'> & {
  state: ReportStatusState;
};

/** Renders nothing for a closed report. */
export function NextStatusButton({
  state,
  ...buttonProps
}: NextStatusButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (status: NextStatus) =>
      Promise.all([state.changeStatus(status), delay(DOUBLE_TAP_TIMEOUT_MS)]),
    onError: showErrorToast,
  });
  const nextStatus = getNextStatus(state.status);
  if (!nextStatus) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      icon={STATUS_APPEARANCES[nextStatus].icon}
      label={t(`reports.statusActions.${nextStatus}`)}
      disabled={isPending}
      onPress={() => mutate(nextStatus)}
    />
  );
}

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeDuplicateReport, scheduleVisit, unshareReport } from '@/api/services/reports';
import type { Report, SharedReport } from '@/api/types';
import { IconButton, MenuSheet, Row, useConfirm, type MenuAction } from '@/components';
import { useSharedReports } from '@/hooks/queries/sharedReports';
import { createStyles, sizes } from '@/theme';

import { NextStatusButton } from '../status/NextStatusButton';
import { StatusNoteDialog } from '../status/StatusNoteDialog';
import { getNextStatus, type TargetStatus } from '../status/statusRules';
import type { ReportStatusState } from '../status/useReportStatus';
import { useReportAction } from '../useReportAction';

type StaffActionsProps = { report: Report; statusState: ReportStatusState };

/** The next status of an open report in one tap, and a menu with the less frequent actions. */
export function StaffActions({ report, statusState }: StaffActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestConfirmation = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [noteStatus, setNoteStatus] = useState<TargetStatus>();
  const otherSharedReports =
    useSharedReports(report.buildingId).data?.filter(({ id }) => id !== report.id) ?? [];
  const duplicateClosing = useReportAction(
    report.id,
    closeDuplicateReport,
    t('reports.duplicate.done'),
  );
  const visitCancellation = useReportAction(report.id, scheduleVisit, t('reports.visit.cancelled'));
  const unsharing = useReportAction(report.id, unshareReport, t('reports.share.removed'));

  function addConfirmation(action: MenuAction, message: string, label = action.label): MenuAction {
    const { icon, onPress } = action;
    const dialog = {
      icon,
      message,
      title: `${label}?`,
      confirmLabel: label,
      cancelLabel: t('common.back'),
    };
    return { ...action, onPress: async () => (await requestConfirmation(dialog)) && onPress() };
  }

  function createDuplicateAction({ id, title }: SharedReport): MenuAction {
    return addConfirmation(
      {
        icon: 'git-merge',
        label: t('reports.duplicate.option', { title }),
        onPress: () => duplicateClosing.sendRequest({ clientId: randomUUID(), sharedReportId: id }),
      },
      t('reports.duplicate.message', { title }),
      t('reports.duplicate.action'),
    );
  }

  const actions: (MenuAction | false)[] = [
    {
      icon: 'create',
      label: t('reports.note.action'),
      onPress: () => setNoteStatus(getNextStatus(statusState.status)),
    },
    ...otherSharedReports.map(createDuplicateAction),
    report.visitStartsAt !== null &&
      addConfirmation(
        {
          icon: 'calendar-clear',
          label: t('reports.visit.cancel'),
          onPress: () => visitCancellation.sendRequest({ startsAt: null, endsAt: null }),
        },
        t('reports.visit.cancelMessage'),
      ),
    report.sharedTitle !== null &&
      addConfirmation(
        { icon: 'eye-off', label: t('reports.share.remove'), onPress: unsharing.sendRequest },
        t('reports.share.removeMessage'),
      ),
    {
      icon: 'close-circle',
      label: t('reports.note.rejectAction'),
      destructive: true,
      onPress: () => setNoteStatus('rejected'),
    },
  ];

  return (
    <Row>
      <NextStatusButton state={statusState} style={styles.nextButton} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        color="link"
        loading={[duplicateClosing, visitCancellation, unsharing].some(
          ({ isPending }) => isPending,
        )}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      <MenuSheet
        visible={isMenuOpen}
        title={t('reports.numberedTitle', { number: report.number })}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      {noteStatus && (
        <StatusNoteDialog
          status={noteStatus}
          onSubmit={statusState.changeStatus}
          onClose={() => setNoteStatus(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  nextButton: { flex: 1 },
  menuButton: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.primary,
  },
}));

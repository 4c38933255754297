import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { Banner } from '@/components';

import { isOpenStatus } from '../status/statusRules';

type ReportLinksProps = { report: Report; showsBoardLink: boolean };

/** The reporter's feedback, and the reports that this one is linked to. */
export function ReportLinks({ report, showsBoardLink }: ReportLinksProps): ReactElement {
  const { t } = useTranslation();
  const { followUp, followUpOf, duplicateOfId } = report;
  return (
    <>
      {report.fixed && (
        <Banner icon="checkmark-circle" tone="success" message={t('reports.feedback.confirmed')} />
      )}
      {followUp && (
        <Banner
          icon="refresh"
          tone="warning"
          message={t('reports.followUp.link', { number: followUp.number })}
          onPress={() => router.push(`/reports/${followUp.id}`)}
        />
      )}
      {followUpOf && (
        <Banner
          icon="link"
          message={t('reports.followUp.originalLink', { number: followUpOf.number })}
          onPress={() => router.push(`/reports/${followUpOf.id}`)}
        />
      )}
      {duplicateOfId !== null && (
        <Banner
          icon="people"
          message={t('reports.duplicate.link')}
          onPress={() => router.push(`/shared-reports/${duplicateOfId}`)}
        />
      )}
      {showsBoardLink && report.sharedTitle !== null && isOpenStatus(report.status) && (
        <Banner
          icon="megaphone-outline"
          message={t('reports.share.onBoard', { count: report.affectedCount })}
          detail={t('reports.share.reporterHint')}
          onPress={() => router.push(`/shared-reports/${report.id}`)}
        />
      )}
    </>
  );
}

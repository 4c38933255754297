import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/types';
import { goBack, MenuSheet, useConfirmedAction, type SheetProps } from '@/components';
import { useDeleteNotice, useSetNoticePin } from '@/hooks/queries/notices';
import { showErrorToast, showToast } from '@/hooks/toast';

import { getEditableFields } from './noticeForm';

type NoticeMenuProps = Omit<SheetProps, 'title'> & { notice: Notice };

export function NoticeMenu({ notice, ...sheetProps }: NoticeMenuProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAndRun } = useConfirmedAction(showErrorToast);
  const setPin = useSetNoticePin(notice.id).mutateAsync;
  const deleteNotice = useDeleteNotice(notice.id).mutateAsync;
  const isUpcoming =
    !notice.scheduled && notice.endsAt !== null && new Date(notice.endsAt) > new Date();
  const removal = isUpcoming ? 'cancellation' : 'deletion';

  async function togglePin(): Promise<void> {
    await setPin({
      ...getEditableFields(notice),
      attachmentIds: notice.attachmentIds,
      pinned: !notice.pinned,
    });
    showToast(t(notice.pinned ? 'notices.menu.unpinned' : 'notices.menu.pinned'));
  }

  function confirmRemoval(): Promise<void> {
    return confirmAndRun({
      icon: 'trash',
      title: t(`notices.${removal}.title`),
      message: t(`notices.${removal}.message`),
      confirmLabel: t(`notices.${removal}.action`),
      cancelLabel: t('notices.menu.keep'),
      successMessage: t(`notices.${removal}.done`),
      run: () => deleteNotice().then(goBack),
    });
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={t('notices.notice')}
      actions={[
        {
          icon: 'create',
          label: t('common.edit'),
          onPress: () => router.push(`/notices/${notice.id}/edit`),
        },
        {
          icon: 'pin',
          label: t(notice.pinned ? 'notices.menu.unpin' : 'notices.form.pin'),
          onPress: () => togglePin().catch(showErrorToast),
        },
        {
          icon: 'trash',
          destructive: true,
          label: t(`notices.${removal}.action`),
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}

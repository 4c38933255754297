import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, QueryContent } from '@/components';
import { useNotice, useUpdateNotice } from '@/hooks/queries/notices';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

import { splitAttachments } from './attachments';
import { NoticeEditor } from './NoticeEditor';
import { createNoticeValues, getEditableFields } from './noticeForm';

export function EditNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice(id);
  const notice = query.data;
  const building = useMemberBuilding(notice?.buildingId);
  const updateNotice = useUpdateNotice(id).mutateAsync;

  if (!notice || !building?.isStaff) {
    return (
      <DetailScreen title={t('notices.form.editTitle')}>
        <QueryContent query={query} unavailableMessage={t('notices.unavailable')}>
          {() => <Redirect href={`/notices/${id}`} />}
        </QueryContent>
      </DetailScreen>
    );
  }
  return (
    <NoticeEditor
      building={building}
      notice={notice}
      createDefaults={() =>
        createNoticeValues({ ...getEditableFields(notice), ...splitAttachments(notice) })
      }
      saveNotice={(request) => updateNotice(request)}
    />
  );
}

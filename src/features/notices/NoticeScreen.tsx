import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaFile, Notice } from '@/api/types';
import { Banner, DetailScreen, FileRow, OfflineBanner, QueryContent } from '@/components';
import { useCachedFile } from '@/hooks/queries/cachedFiles';
import { useNotice } from '@/hooks/queries/notices';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { useMemberBuilding, type MemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDateTime } from '@/i18n/formatters';

import { splitAttachments } from './attachments';
import { NoticeContentCard } from './NoticeContentCard';
import { NoticeMenu } from './NoticeMenu';
import { ReachCard } from './ReachCard';
import { useReadMarker } from './useReadMarker';

function AttachmentRow({ file }: { file: MediaFile }): ReactElement {
  return <FileRow file={file} cachedFile={useCachedFile(file)} />;
}

function NoticeDetails({
  notice,
  building,
}: {
  notice: Notice;
  building: MemberBuilding;
}): ReactElement {
  const { t } = useTranslation();
  useReadMarker(notice);

  return (
    <>
      <NoticeContentCard notice={notice} building={building} />
      <OfflineBanner />
      {notice.scheduled && (
        <Banner
          icon="time-outline"
          message={t('notices.scheduledFor', {
            time: formatDateTime(notice.publishedAt, building.timeZone),
          })}
          detail={t('notices.scheduledHint')}
        />
      )}
      {splitAttachments(notice).files.map((file) => (
        <AttachmentRow key={file.key} file={file} />
      ))}
      {building.isStaff && <ReachCard notice={notice} />}
    </>
  );
}

export function NoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useNotice(id);
  const building = useMemberBuilding(query.data?.buildingId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useMarkTargetRead(id);

  return (
    <DetailScreen
      title={t('notices.notice')}
      subtitle={building?.name}
      action={
        building?.isStaff && {
          icon: 'ellipsis-horizontal',
          label: t('common.moreActions'),
          onPress: () => setIsMenuOpen(true),
        }
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryContent query={query} unavailableMessage={t('notices.unavailable')}>
        {(notice) => building && <NoticeDetails notice={notice} building={building} />}
      </QueryContent>
      {query.data && building?.isStaff && (
        <NoticeMenu notice={query.data} visible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </DetailScreen>
  );
}

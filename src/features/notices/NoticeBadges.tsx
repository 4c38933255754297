import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/types';
import { Badge } from '@/components';

import { NOTICE_TYPE_APPEARANCES } from './appearance';

/** The type of a notice and what sets it apart, for a wrapping Row. */
export function NoticeBadges({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge {...NOTICE_TYPE_APPEARANCES[notice.type]} label={t(`notices.types.${notice.type}`)} />
      {notice.pinned && <Badge icon="pin" tone="warning" label={t('notices.pinned')} />}
      {notice.scheduled && <Badge icon="time" label={t('notices.scheduled')} />}
      {notice.audience === 'owners' && <Badge icon="key" label={t('notices.audiences.owners')} />}
    </>
  );
}

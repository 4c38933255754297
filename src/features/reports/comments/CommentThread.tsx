import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportComment } from '@/api/types';
import {
  AppText,
  Badge,
  Banner,
  Button,
  MessageBubble,
  Row,
  SectionHeader,
  Skeleton,
} from '@/components';
import type { PagedQuery } from '@/hooks/queries/pagination';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Photo } from '@/hooks/useFormFiles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { formatDateTime, joinCaption } from '@/i18n/formatters';

type CommentProps = {
  text: string;
  photos: Photo[];
  isOwn: boolean;
  internal?: boolean;
  caption: string;
};

function Comment({ internal, caption, ...bubbleProps }: CommentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageBubble {...bubbleProps}>
      <Row wrap>
        {internal && (
          <Badge icon="lock-closed" tone="warning" label={t('reports.comments.staffOnly')} />
        )}
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </Row>
    </MessageBubble>
  );
}

type CommentThreadProps = { reportId: string; query: PagedQuery<ReportComment> };

export function CommentThread({ reportId, query }: CommentThreadProps): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const comments = query.data;
  const pendingEntries = useOutboxEntries('createReportComment', reportId).filter(
    (entry) =>
      entry.status !== 'refused' && !comments?.some(({ clientId }) => clientId === entry.clientId),
  );

  return (
    <>
      <SectionHeader title={t('reports.comments.title')} />
      {query.isPending && <Skeleton cardCount={1} />}
      {query.isLoadingError && (
        <Banner
          icon="refresh"
          tone="neutral"
          message={t('reports.comments.loadFailed')}
          detail={t('common.retry')}
          onPress={query.refetch}
        />
      )}
      {comments?.length === 0 && pendingEntries.length === 0 && (
        <AppText color="secondary">{t('reports.comments.empty')}</AppText>
      )}
      {comments?.map(({ id, authorId, author, text, photoKeys, internal, createdAt }) => (
        <Comment
          key={id}
          text={text}
          photos={photoKeys}
          isOwn={authorId === userId}
          internal={internal}
          caption={joinCaption(
            authorId !== userId && (author?.displayName ?? t('common.formerMember')),
            formatDateTime(createdAt),
          )}
        />
      ))}
      {query.hasNextPage && (
        <Button
          compact
          variant="text"
          label={t('reports.comments.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {pendingEntries.map(({ clientId, payload, photos }) => (
        <Comment
          key={clientId}
          text={payload.text}
          photos={photos}
          isOwn
          internal={payload.internal}
          caption={t(isOnline ? 'reports.outbox.sending' : 'reports.outbox.waiting')}
        />
      ))}
    </>
  );
}

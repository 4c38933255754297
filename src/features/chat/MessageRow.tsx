import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Icon, MessageBubble, Row, Touchable } from '@/components';
import { describeFailure } from '@/i18n/errorMessages';
import { formatDay, formatTime, joinCaption } from '@/i18n/formatters';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { isUnsent, type ChatMessage } from './chatMessages';
import { useRetryMessage } from './useRetryMessage';

type MessageRowProps = {
  message: ChatMessage;
  peerName: string;
  isFirstOfDay: boolean;
  onOpenMenu?(): void;
};

function RetryCaption({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const retryMessage = useRetryMessage();
  return (
    <Touchable onPress={() => retryMessage(message.clientId)} style={useStyles().retryButton}>
      <Row gap="xs">
        <Icon name="alert-circle" size={14} color="danger" />
        <AppText variant="captionStrong" color="danger">
          {joinCaption(t('chat.status.failed'), t('chat.retry'))}
        </AppText>
      </Row>
      {message.status === 'refused' && message.failure && (
        <AppText variant="caption" color="danger" align="right">
          {describeFailure(message.failure)}
        </AppText>
      )}
    </Touchable>
  );
}

export function MessageRow({
  message,
  peerName,
  isFirstOfDay,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, photos, createdAt, isOwn, isRemoved, status } = message;
  const captionText = joinCaption(formatTime(createdAt), status && t(`chat.status.${status}`));
  // On screen only the side of a bubble shows its sender.
  const captionLabel = joinCaption(isOwn ? t('chat.you') : peerName, captionText);
  const caption = isUnsent(message) ? (
    <RetryCaption message={message} />
  ) : (
    <AppText
      role="note"
      aria-label={captionLabel}
      variant="caption"
      color="muted"
      style={styles.caption}
    >
      {captionText}
    </AppText>
  );

  return (
    <Column style={styles.row}>
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="captionStrong"
          color="muted"
          align="center"
          style={styles.daySeparator}
        >
          {formatDay(createdAt)}
        </AppText>
      )}
      {isRemoved ? (
        <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
          <Row style={styles.removedBubble}>
            <Icon name="eye-off-outline" size={16} color="muted" />
            <AppText color="muted">{t('chat.removed')}</AppText>
          </Row>
          {caption}
        </Column>
      ) : (
        <MessageBubble text={text} photos={photos} isOwn={isOwn} onOpenMenu={onOpenMenu}>
          {caption}
        </MessageBubble>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: sizes.gutter },
  daySeparator: { paddingVertical: spacing.md },
  caption: { paddingBottom: spacing.md },
  retryButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '82%',
    alignItems: 'flex-end',
    paddingBottom: spacing.md,
  },
  removedBubble: {
    maxWidth: '82%',
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 11,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
}));

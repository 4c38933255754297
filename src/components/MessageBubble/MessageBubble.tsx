import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '@/hooks/useFormFiles';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { PhotoGrid } from '../PhotoGrid/PhotoGrid';
import { Touchable } from '../Touchable/Touchable';

type MessageBubbleProps = PropsWithChildren<{
  text: string;
  photos: Photo[];
  isOwn: boolean;
  /** Opens the message's menu, on a tap or a long press. Photos without text get a button for it. */
  onOpenMenu?(): void;
}>;

/** A chat message or a comment. Its children are the caption below it. */
export function MessageBubble({
  text,
  photos,
  isOwn,
  onOpenMenu,
  children,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bubbleStyle = [styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble];
  const content = (
    <AppText color={isOwn ? 'onPrimary' : 'text'} selectable={!onOpenMenu} style={styles.text}>
      {text}
    </AppText>
  );
  const bubble = onOpenMenu ? (
    <Touchable onPress={onOpenMenu} onLongPress={onOpenMenu} style={bubbleStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={bubbleStyle}>{content}</View>
  );

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {photos.length > 0 && (
        <Row gap="xs" style={[styles.photoRow, isOwn && styles.ownPhotoRow]}>
          <View style={styles.photos}>
            <PhotoGrid photos={photos} />
          </View>
          {text === '' && onOpenMenu && (
            <IconButton
              icon="ellipsis-vertical"
              label={t('common.photoActions')}
              color="muted"
              onPress={onOpenMenu}
            />
          )}
        </Row>
      )}
      {text !== '' && bubble}
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  photoRow: { alignSelf: 'stretch' },
  ownPhotoRow: { flexDirection: 'row-reverse' },
  photos: { width: '70%' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 11,
    borderRadius: radius.lg,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  otherBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: tones.neutral.tint },
  text: { fontSize: 15, lineHeight: 22 },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { getPhotoId, type Photo } from '@/hooks/useFormFiles';
import { createStyles, sizes, spacing } from '@/theme';

import { Badge } from '../Badge/Badge';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';
import { PhotoImage } from '../PhotoImage/PhotoImage';

type PhotoViewerProps = { photos: Photo[]; initialIndex: number; onClose(): void };

/** Full-screen photos with swipe, pinch and double-tap zoom. Visible while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const safeArea = { top: useSafeAreaInsets().top + spacing.sm };
  const formatLabel = (index: number): string =>
    t('common.photoPosition', { number: index + 1, total: photos.length });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('common.photos')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={getPhotoId}
          onIndexChange={setActiveIndex}
          renderItem={(photo, index) => (
            <PhotoImage
              photo={photo}
              fullSize
              label={formatLabel(index)}
              contentFit="contain"
              style={{ width, height }}
            />
          )}
        />
        <Row justify="space-between" style={[styles.toolbar, safeArea]}>
          <Badge label={formatLabel(activeIndex)} />
          <IconButton
            icon="close"
            label={t('common.close')}
            color="text"
            onPress={onClose}
            style={styles.closeButton}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  toolbar: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
  closeButton: { backgroundColor: colors.card },
}));

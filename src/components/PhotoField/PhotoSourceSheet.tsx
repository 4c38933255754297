import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/runtime';
import { showToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PickedFile } from '@/services/documentPicker';
import { createLocalFile, type LocalFile } from '@/services/localFiles';

import { useExplainPermission } from '../Dialog/ConfirmProvider';
import { MenuSheet } from '../MenuSheet/MenuSheet';

type PhotoSourceSheetProps = {
  visible: boolean;
  maxCount: number;
  onAdd(photos: LocalFile[]): void;
  onClose(): void;
};

/** Offers the camera and the gallery, and stores the chosen photos durably. */
export function PhotoSourceSheet({
  visible,
  maxCount,
  onAdd,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { adapters, persistor } = useRuntime();
  const { photoPicker, fileStorage } = adapters;
  const userId = useCurrentUser().id;
  const explainPermission = useExplainPermission();

  async function addPhotos(
    permission: 'camera' | 'photos',
    getPhotos: () => Promise<PickedFile[] | 'denied'>,
  ): Promise<void> {
    try {
      // Android can destroy the app behind the camera, so the draft is written first.
      await persistor.flush();
      const photos = await getPhotos();
      if (photos === 'denied') {
        await explainPermission(permission);
      } else if (photos.length > 0) {
        onAdd(
          await Promise.all(
            photos.slice(0, maxCount).map((photo) => createLocalFile(fileStorage, userId, photo)),
          ),
        );
      }
    } catch {
      showToast(t('common.photoFailed'), { type: 'error' });
    }
  }

  const recoverPendingPhotos = useEffectEvent(() =>
    addPhotos('camera', photoPicker.recoverPendingPhotos),
  );
  useEffect(() => void recoverPendingPhotos(), []);

  return (
    <MenuSheet
      visible={visible}
      title={t('common.addPhoto')}
      onClose={onClose}
      actions={[
        {
          label: t('common.takePhoto'),
          icon: 'camera',
          onPress: () => addPhotos('camera', photoPicker.takePhoto),
        },
        {
          label: t('common.chooseFromGallery'),
          icon: 'images',
          onPress: () => addPhotos('photos', () => photoPicker.pickPhotos(maxCount)),
        },
      ]}
    />
  );
}

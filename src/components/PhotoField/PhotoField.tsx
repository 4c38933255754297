import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhotoId, type Photo } from '@/hooks/useFormFiles';
import type { LocalFile } from '@/services/localFiles';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Field, type FieldProps } from '../Field/Field';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { PhotoImage } from '../PhotoImage/PhotoImage';
import { Touchable } from '../Touchable/Touchable';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const TILE_SIZE = 78;

type RemovablePhotosProps<Item> = { photos: Item[]; onChange(photos: Item[]): void };

/** Thumbnails with a remove button each, for a wrapping Row. */
export function RemovablePhotos<Item extends Photo>({
  photos,
  onChange,
}: RemovablePhotosProps<Item>): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  return photos.map((photo, index) => (
    <View key={getPhotoId(photo)}>
      <PhotoImage photo={photo} style={styles.photo} />
      <Touchable
        aria-label={t('common.removePhoto', { number: index + 1 })}
        onPress={() => onChange(photos.filter((other) => other !== photo))}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onHeader" />
        </View>
      </Touchable>
    </View>
  ));
}

type PhotoFieldProps<Item> = Partial<FieldProps> & {
  photos: Item[];
  onChange(photos: (Item | LocalFile)[]): void;
  maxCount: number;
};

export function PhotoField<Item extends Photo>({
  photos,
  onChange,
  maxCount,
  ...fieldProps
}: PhotoFieldProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const counter =
    maxCount > 1 ? t('common.countOfTotal', { number: photos.length, total: maxCount }) : undefined;

  return (
    <Field label={t('common.photos')} counter={counter} {...fieldProps}>
      <Row wrap>
        <RemovablePhotos photos={photos} onChange={onChange} />
        {photos.length < maxCount && (
          <Touchable onPress={() => setIsChoosing(true)} style={styles.addButton}>
            <Icon name="camera" size={22} color="link" />
            <AppText variant="captionStrong" color="link" align="center">
              {t('common.addPhoto')}
            </AppText>
          </Touchable>
        )}
      </Row>
      <PhotoSourceSheet
        visible={isChoosing}
        maxCount={maxCount - photos.length}
        onAdd={(added) => onChange([...photos, ...added])}
        onClose={() => setIsChoosing(false)}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  photo: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.md,
    backgroundColor: tones.neutral.tint,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.backdrop },
  addButton: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 6,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));

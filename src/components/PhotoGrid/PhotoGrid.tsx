import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhotoId, type Photo } from '@/hooks/useFormFiles';
import { createStyles, radius } from '@/theme';

import { Row } from '../Layout/Layout';
import { PhotoImage } from '../PhotoImage/PhotoImage';
import { PhotoViewer } from '../PhotoViewer/PhotoViewer';
import { Touchable } from '../Touchable/Touchable';

/** Thumbnails in two columns that open the PhotoViewer. Renders nothing without photos. */
export function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={getPhotoId(photo)}
          aria-label={t('common.photoPosition', { number: index + 1, total: photos.length })}
          onPress={() => setOpenIndex(index)}
          style={styles.cell}
        >
          <PhotoImage
            photo={photo}
            style={[styles.photo, photos.length === 1 && styles.singlePhoto]}
          />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  cell: { flexGrow: 1, flexBasis: '40%' },
  photo: { height: 104, borderRadius: radius.md, backgroundColor: tones.neutral.tint },
  singlePhoto: { height: 168 },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Listing } from '@/api/types';
import { Badge, CategoryArt, PhotoImage, PhotoViewer, Row, Touchable } from '@/components';
import { radius, spacing } from '@/theme';

import { CATEGORY_APPEARANCES } from './appearance';

function PhotoPager({ photoKeys }: Pick<Listing, 'photoKeys'>): ReactElement {
  const { t } = useTranslation();
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [activeIndex, setActiveIndex] = useState(0);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const total = photoKeys.length;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setActiveIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {photoKeys.map((photoKey, index) => (
          <Touchable
            key={photoKey}
            aria-label={t('common.photoPosition', { number: index + 1, total })}
            onPress={() => setOpenIndex(index)}
          >
            <PhotoImage photo={photoKey} fullSize style={pageSize} />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <Row style={styles.position}>
          <Badge
            icon="images"
            label={t('common.countOfTotal', { number: activeIndex + 1, total })}
          />
        </Row>
      )}
      {openIndex !== null && (
        <PhotoViewer
          photos={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

/** The photos of a listing, or the art of its category. */
export function ListingGallery({
  listing: { photoKeys, category },
}: {
  listing: Listing;
}): ReactElement {
  return photoKeys.length > 0 ? (
    <PhotoPager key={photoKeys.join()} photoKeys={photoKeys} />
  ) : (
    <CategoryArt {...CATEGORY_APPEARANCES[category]} iconSize={52} style={styles.art} />
  );
}

const styles = StyleSheet.create({
  pager: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radius.md },
  position: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
  art: { height: 120, borderRadius: radius.md },
});

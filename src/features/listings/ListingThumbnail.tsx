import type { ReactElement } from 'react';

import type { ListingCategory } from '@/api/types';
import { CategoryArt, PhotoImage } from '@/components';
import { radius } from '@/theme';

import { CATEGORY_APPEARANCES } from './appearance';

type ListingThumbnailProps = {
  category: ListingCategory;
  photoKey: string | null | undefined;
  size: number;
};

/** A listing's photo, or the art of its category. */
export function ListingThumbnail({
  category,
  photoKey,
  size,
}: ListingThumbnailProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: radius.md };
  return photoKey ? (
    <PhotoImage photo={photoKey} style={shape} />
  ) : (
    <CategoryArt
      {...CATEGORY_APPEARANCES[category]}
      iconSize={Math.round(size * 0.4)}
      style={shape}
    />
  );
}

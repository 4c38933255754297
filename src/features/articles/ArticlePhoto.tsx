import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { PhotoImage } from '@/components';
import { useAdapters } from '@/context/runtime';
import { useIsOnline } from '@/hooks/useIsOnline';

import { listOfflineImages } from './offlineImages';

/** A PhotoImage that shows the stored thumbnail while the phone is offline. */
export function ArticlePhoto({
  photo,
  ...imageProps
}: ComponentProps<typeof PhotoImage>): ReactElement {
  const { fileStorage } = useAdapters();
  const isOnline = useIsOnline();
  const { data: storedImages } = useQuery({
    queryKey: ['articleImages', 'stored'],
    queryFn: () => listOfflineImages(fileStorage),
    enabled: !isOnline,
    staleTime: 0,
  });
  const storedImage = isOnline ? undefined : storedImages?.find(({ id }) => id === photo);
  return <PhotoImage {...imageProps} photo={storedImage ?? photo} />;
}

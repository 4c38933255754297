import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createAuthorizationHeader, getApiUrl, getFreshAccessToken } from '@/api/client';
import { useAdapters, useRuntime } from '@/context/runtime';
import type { Photo } from '@/hooks/useFormFiles';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CategoryArt } from '../Illustrations/CategoryArt';

type PhotoImageProps = {
  photo: Photo;
  /** Loads the original in place of the 512-pixel thumbnail. */
  fullSize?: boolean;
  /** Omit it for a decorative image. */
  label?: string;
  contentFit?: ImageProps['contentFit'];
  onLoad?: ImageProps['onLoad'];
  style: StyleProp<ViewStyle>;
};

function MissingImage(): ReactElement {
  return (
    <CategoryArt
      icon="image-outline"
      tone="neutral"
      iconSize={28}
      style={StyleSheet.absoluteFill}
    />
  );
}

function LocalImage({ path, ...imageProps }: ImageProps & { path: string }): ReactElement {
  const { fileStorage } = useAdapters();
  const { data: uri } = useQuery({
    queryKey: ['localFileUri', path],
    queryFn: () => fileStorage.getUri(path),
    staleTime: 'static',
  });
  return uri === null ? <MissingImage /> : <Image {...imageProps} source={uri} />;
}

// expo-image sends headers but bypasses the API client, so the token is refreshed here.
function RemoteImage({
  mediaKey,
  fullSize,
  ...imageProps
}: ImageProps & { mediaKey: string; fullSize?: boolean }): ReactElement {
  const { tokenStore } = useRuntime();
  const isOnline = useIsOnline();
  const [accessToken, setAccessToken] = useState(tokenStore.getLoadedAccessToken() ?? '');
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const attempt = `${accessToken}:${isOnline}`;
  const source = useMemo(() => {
    const uri = getApiUrl(`/media/${mediaKey}`, fullSize ? {} : { thumbnail: true });
    return { uri, cacheKey: uri, headers: createAuthorizationHeader(accessToken) };
  }, [mediaKey, fullSize, accessToken]);

  function handleError(): void {
    setFailedAttempt(attempt);
    getFreshAccessToken().then(setAccessToken, noop);
  }

  return attempt === failedAttempt ? (
    <MissingImage />
  ) : (
    <Image {...imageProps} source={source} cachePolicy="memory-disk" onError={handleError} />
  );
}

export function PhotoImage({
  photo,
  fullSize,
  label = '',
  contentFit,
  onLoad,
  style,
}: PhotoImageProps): ReactElement {
  const imageProps = {
    accessibilityLabel: label,
    accessible: label !== '',
    contentFit,
    onLoad,
    style: StyleSheet.absoluteFill,
  };
  return (
    <View aria-hidden={label === ''} style={[styles.frame, style]}>
      {typeof photo === 'string' ? (
        <RemoteImage key={photo} {...imageProps} mediaKey={photo} fullSize={fullSize} />
      ) : (
        <LocalImage {...imageProps} path={photo.path} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

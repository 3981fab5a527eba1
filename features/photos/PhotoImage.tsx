import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ImageLine from 'react-native-remix-icon/src/icons/ImageLine';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Spinner } from '@/components/feedback/Spinner';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme/dimensions';

/** A photo on the server, by its relative URL, or one on this phone, by its id. */
export type PhotoReference = { url: string } | { photoId: string };

interface PhotoImageProps {
  photo: PhotoReference;
  size: 'thumbnail' | 'full';
}

function useRemoteSource(url: string | undefined): ImageProps['source'] {
  const { config, http } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [accessToken, setAccessToken] = useState<string>();
  useEffect(() => {
    // Without a token the disk cache can still answer.
    if (url) void http.getAccessToken().then(setAccessToken, () => setAccessToken(''));
  }, [http, url, isOnline]);
  if (!url || accessToken === undefined) return undefined;
  // The cache key leaves the token out, so a refresh does not download the photo again.
  return { uri: config.apiUrl + url, cacheKey: url, headers: { Authorization: `Bearer ${accessToken}` } };
}

type LoadStatus = 'loading' | 'loaded' | 'failed';

function ViewerPlaceholder({ status }: { status: LoadStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'loaded') return null;
  return status === 'loading' ? (
    <Spinner size="large" color="onHeader" />
  ) : (
    <Text role="alert" variant="bodyLarge" color="onHeader" align="center" style={styles.message}>
      {t('photos.loadFailed')}
    </Text>
  );
}

/** Fills its parent. A photo that failed to load is requested again when the connection changes. */
export function PhotoImage({ photo, size }: PhotoImageProps): ReactNode {
  const { photos } = useServices().device;
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const remoteSource = useRemoteSource('url' in photo ? `${photo.url}?size=${size}` : undefined);
  const source = 'photoId' in photo ? { uri: photos.getPhotoUri(photo.photoId) } : remoteSource;
  return (
    <View style={styles.frame}>
      {size === 'full' ? <ViewerPlaceholder status={status} /> : <Icon icon={ImageLine} color="inputBorder" />}
      <Image
        key={String(isOnline)}
        aria-hidden
        onLoadStart={() => setStatus('loading')}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        alt=""
        source={source}
        contentFit={size === 'full' ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { padding: spacing.xxl },
});

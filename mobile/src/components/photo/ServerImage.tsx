import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatAuthorization } from '../../api/httpClient';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectToken } from '../../state/session/sessionSlice';
import { colors } from '../../theme/theme';
import { EmptyState } from '../kit/EmptyState';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';

interface ServerImageProps {
  /** A path on the server. */
  path: string;
  /** Sends the account's token, which every photo but an approved one requires. */
  isPrivate?: boolean;
  /** A thumbnail offers no Retry, because it is inside a control. */
  isThumbnail?: boolean;
  accessibilityLabel?: string;
  onLoad?(): void;
}

/** Fills its parent with a photo from the server. */
export function ServerImage({
  path,
  isPrivate = false,
  isThumbnail = false,
  accessibilityLabel,
  onLoad,
}: ServerImageProps): ReactElement {
  const { t } = useTranslation();
  const { device, settings } = useServices();
  const { RemoteImage } = device.imageProcessor;
  const token = useAppSelector(selectToken);
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const handleError = useCallback(() => setStatus('failed'), []);
  const handleLoad = useCallback(() => {
    setStatus('loaded');
    onLoad?.();
  }, [onLoad]);

  useEffect(() => {
    if (isOnline) setStatus(current => (current === 'failed' ? 'loading' : current));
  }, [isOnline, token]);

  if (status === 'failed' && !isThumbnail) {
    return (
      <EmptyState
        title={t('photo.imageFailed')}
        message={t('common.offlineMessage')}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }

  return (
    <View style={[layout.fill, layout.centered]}>
      {status === 'loading' && !isThumbnail && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.gold} />
      )}
      {status === 'failed' ? (
        <Icon name="image-off-outline" color="quietText" />
      ) : (
        <RemoteImage
          accessible={!isThumbnail}
          aria-label={accessibilityLabel}
          accessibilityIgnoresInvertColors
          url={settings.apiUrl + path}
          authorization={isPrivate && token !== null ? formatAuthorization(token) : null}
          resizeMode="contain"
          onLoad={handleLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

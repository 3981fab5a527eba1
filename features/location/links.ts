import { Linking, Platform } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import type { Coordinates } from '@domain/geography';
import { showToast } from '@/components/feedback/toast';
import { i18n } from '@/i18n';

/** Five decimals are about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function createMapsUrl({ lat, lng }: Coordinates, label: string): string {
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lng}&q=${encodedLabel}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`;
}

/** Opens `url` in another app of the phone, or says that there is none. */
export function openExternalApp(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'warning', icon: ErrorWarningLine, message: i18n.t('location.noApp') }),
  );
}

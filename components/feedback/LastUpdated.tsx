import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import type { CachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { IconText } from '../display/IconText';

interface LastUpdatedProps {
  query: CachedQuery<unknown>;
  /** For a detail screen: shows the line only when the data may be stale. */
  isStaleOnly?: boolean;
}

export function LastUpdated({ query: { fetchedAt, error }, isStaleOnly = false }: LastUpdatedProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDateTime, countDaysSince } = useDateFormatter();
  const { offsetMs } = useAppStore().getState().clock;
  const isOnline = useAppSelector(selectIsOnline);
  if (fetchedAt === undefined || (isStaleOnly && isOnline && !error)) return null;

  const instant = new Date(fetchedAt + offsetMs).toISOString();
  const time = countDaysSince(instant) === 0 ? formatTime(instant) : formatDateTime(instant);
  return error && isOnline ? (
    <IconText icon={ErrorWarningLine} color="warning">
      {t('states.refreshFailed', { time })}
    </IconText>
  ) : (
    <IconText icon={RefreshLine}>{t('states.lastUpdated', { time })}</IconText>
  );
}

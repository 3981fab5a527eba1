import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import QuestionLine from 'react-native-remix-icon/src/icons/QuestionLine';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import type { CachedQuery } from '@/hooks/useCachedQuery';
import { translateError } from '@/i18n/errorMessages';
import { isConnectionError } from '@/services/api/errors';
import { Button } from '../forms/Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export function NoAccessState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={LockLine} tone="neutral" title={t('errors.FORBIDDEN')} message={t('states.noAccessMessage')} />
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={QuestionLine}
      tone="neutral"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
    />
  );
}

/** What a query shows while it has no data. */
export function QueryPlaceholder({ query: { error, refetch } }: { query: Partial<CachedQuery<unknown>> }): ReactNode {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  if (error.code === 'FORBIDDEN') return <NoAccessState />;
  // A link with a malformed id fails validation.
  if (error.code === 'NOT_FOUND' || error.errors?.[0]?.field === 'id') return <NotFoundState />;

  const retryButton = refetch && (
    <Button variant="outline" isCompact icon={RefreshLine} label={t('common.retry')} onPress={refetch} />
  );
  return isConnectionError(error) ? (
    <EmptyState
      icon={WifiOffLine}
      tone="warning"
      title={t('states.notCachedTitle')}
      message={t('states.notCachedMessage')}
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState icon={ErrorWarningLine} tone="danger" title={t('states.errorTitle')} message={translateError(t, error)}>
      {retryButton}
    </EmptyState>
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: CachedQuery<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}

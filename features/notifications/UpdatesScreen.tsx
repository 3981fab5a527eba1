import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { showErrorToast } from '@/components/feedback/toast';
import { FilterChips } from '@/components/forms/FilterChips';
import { IconButton } from '@/components/forms/IconButton';
import { TextButton } from '@/components/forms/TextButton';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type ListNotificationsApiArg, type NotificationModule } from '@/services/api/generated';
import { useHomeTiles } from '../modules/useHomeTiles';
import { NotificationRow } from './NotificationRow';

type Filter = 'all' | 'unread' | NotificationModule;

function toQueryArgument(filter: Filter): ListNotificationsApiArg {
  if (filter === 'all') return {};
  return filter === 'unread' ? { isUnread: true } : { module: filter };
}

export function UpdatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { countDaysSince } = useDateFormatter();
  const [filter, setFilter] = useState<Filter>('all');
  const notifications = usePagedQuery(api.endpoints.listNotifications, toQueryArgument(filter));
  const unreadCount = useCachedQuery(api.endpoints.getUnreadCounts, undefined).data?.total ?? 0;
  const isLargeText = useIsLargeText();
  const { sendAction } = useRecordAction();
  const modules = [...new Set(useHomeTiles(undefined).flatMap((tile) => tile.notificationModule ?? []))];

  async function markAllRead(): Promise<void> {
    const { error } = await sendAction(api.endpoints.markNotificationsRead, { body: {} });
    if (error) showErrorToast(error);
    else await notifications.refetch();
  }

  const options = [
    { value: 'all' as const, label: t('common.all') },
    { value: 'unread' as const, label: t('notifications.unread'), count: unreadCount },
    ...(modules.length > 1
      ? modules.map((module) => ({ value: module, label: t(`notifications.modules.${module}`) }))
      : []),
  ];
  const MarkAllButton = isLargeText ? IconButton : TextButton;
  const markAllButton = unreadCount > 0 && (
    <MarkAllButton
      icon={CheckDoubleLine}
      color="onHeader"
      label={t('notifications.markAllRead')}
      onPress={markAllRead}
    />
  );
  return (
    <Screen header={<Header navigation="none" title={t('tabs.updates')} action={markAllButton} />}>
      <PagedList
        query={notifications}
        header={
          <>
            <OfflineBanner />
            <FilterChips<Filter> label={t('common.filter')} options={options} value={filter} onChange={setFilter} />
            <LastUpdated query={notifications} isStaleOnly />
          </>
        }
        getSectionTitle={({ createdAt }) =>
          t(countDaysSince(createdAt) <= 0 ? 'common.today' : 'notifications.earlier')
        }
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon={Notification3Line}
            title={t(filter === 'unread' ? 'notifications.allReadTitle' : 'notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

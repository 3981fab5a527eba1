import type { Appearance } from '@/components/display/StatusChip';
import type { Notification, NotificationType } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { AppModule, Destination, HomeContext, HomeTile, TextContext } from '../modules/types';
import { APPROVALS_APPEARANCE, LEAVE_APPEARANCE, STATUS_APPEARANCES } from './appearances';
import { describeLeave } from './descriptions';
import { leaveRequestKind } from './outboxKinds';
import { prefetchLeaveData } from './referenceData';

type LeaveNotificationType = Extract<NotificationType, `leave${string}`>;

function describeNotification({ type, module, recordId, parameters }: Notification, context: TextContext): Destination {
  const { userName, leaveTypeName, startDate, endDate, text } = parameters;
  const days = Number(parameters.days);
  const leave = { leaveTypeName: `${leaveTypeName}`, startDate: `${startDate}`, endDate: `${endDate}`, days };
  const isForApprover = module === 'approvals';
  const appearance: Appearance = isForApprover ? APPROVALS_APPEARANCE : LEAVE_APPEARANCE;
  // Only a recount brings a request to zero days.
  const titleKey = days === 0 ? 'leaveNotNeeded' : (type as LeaveNotificationType);
  return {
    ...appearance,
    title: context.t(`leave.notifications.${titleKey}`),
    subtitle: isForApprover
      ? joinDetails(`${userName}`, describeLeave(leave, context))
      : joinDetails(describeLeave(leave, context), text ? `“${text}”` : undefined),
    href: `/leave/requests/${recordId}`,
  };
}

function getHomeTiles({ t, summary }: HomeContext): HomeTile[] {
  const pendingCount = summary?.approvals?.pendingCount;
  const balance = summary?.leave?.primaryBalance;
  return [
    {
      ...APPROVALS_APPEARANCE,
      title: t('approvals.title'),
      subtitle: pendingCount ? t('approvals.pendingCount', { pendingCount }) : t('approvals.tileHint'),
      href: '/leave/approvals',
      notificationModule: 'approvals',
    },
    {
      ...LEAVE_APPEARANCE,
      title: t('leave.title'),
      subtitle: balance
        ? t('leave.tileBalance', { name: balance.leaveTypeName, days: Math.max(balance.available, 0) })
        : t('leave.tileHint'),
      href: '/leave',
      notificationModule: 'leave',
    },
  ];
}

function getAttentionItems({ t, dates, summary }: HomeContext): Destination[] {
  const overview = summary?.approvals;
  if (!overview?.earliest) return [];
  return [
    {
      ...STATUS_APPEARANCES.Pending,
      title: t('approvals.attention', { count: overview.pendingCount }),
      subtitle: t('approvals.earliestStart', { date: dates.formatWeekdayDate(overview.earliest.startDate) }),
      href: '/leave/approvals',
    },
  ];
}

export const leaveModule: AppModule = {
  routePermissions: {
    leave: ['leave.request'],
    'leave/approvals': ['leave.approve'],
    'leave/requests': ['leave.request', 'leave.approve'],
  },
  getHomeTiles,
  getAttentionItems,
  getShortcuts: ({ t }) => [
    { ...LEAVE_APPEARANCE, title: t('leave.apply'), subtitle: t('leave.applyHint'), href: '/leave/apply' },
  ],
  notifications: {
    leaveRequested: describeNotification,
    leaveCancelled: describeNotification,
    leaveApproved: describeNotification,
    leaveRejected: describeNotification,
    leaveRevoked: describeNotification,
    leaveRecounted: describeNotification,
  } satisfies Record<LeaveNotificationType, unknown>,
  outboxKinds: [leaveRequestKind],
  // A decision also marks the approver's notification as read.
  liveEventTags: { 'leave.updated': ['Leave', 'Notifications'] },
  prefetchData: prefetchLeaveData,
};

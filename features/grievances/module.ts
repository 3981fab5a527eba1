import type { Appearance } from '@/components/display/StatusChip';
import type {
  GrievanceAttention,
  GrievanceStatusFilter,
  Notification,
  NotificationType,
} from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { AppModule, Destination, HomeContext, TextContext } from '../modules/types';
import { MODULE_APPEARANCE, OVERDUE_APPEARANCE, STATUS_APPEARANCES } from './appearances';
import { commentKind, grievanceKind } from './outboxKinds';

type GrievanceNotificationType = Extract<NotificationType, `grievance${string}`>;

function describeNotification({ type, recordId, parameters }: Notification, { t }: TextContext): Destination {
  const { refNo, subject, actorName, text } = parameters;
  return {
    ...(type === 'grievanceOverdue' ? OVERDUE_APPEARANCE : MODULE_APPEARANCE),
    title: t(`grievances.notifications.${type as GrievanceNotificationType}`, { replace: parameters }),
    subtitle: joinDetails(`${refNo}`, text ? `${actorName}: “${text}”` : `${subject}`),
    href: `/grievances/${recordId}`,
  };
}

function getAttentionItems({ t, summary }: HomeContext): Destination[] {
  const overview = summary?.grievances;
  function describeAttention(
    name: 'overdue' | 'unassigned' | 'awaitingConfirmation',
    appearance: Appearance,
    status: GrievanceStatusFilter,
  ): Destination[] {
    const attention: GrievanceAttention | null | undefined = overview?.[name];
    if (!attention) return [];
    const { count, oldest } = attention;
    const view = name === 'awaitingConfirmation' ? 'mine' : 'all';
    return [
      {
        ...appearance,
        title: t(`grievances.attention.${name}`, { count }),
        subtitle: joinDetails(oldest.refNo, oldest.subject),
        href: count === 1 ? `/grievances/${oldest.id}` : `/grievances?status=${status}&view=${view}`,
      },
    ];
  }
  return [
    ...describeAttention('overdue', OVERDUE_APPEARANCE, 'Overdue'),
    ...describeAttention('unassigned', STATUS_APPEARANCES.Assigned, 'Unassigned'),
    ...describeAttention('awaitingConfirmation', STATUS_APPEARANCES.Resolved, 'Resolved'),
  ];
}

export const grievancesModule: AppModule = {
  routePermissions: { grievances: ['grievances.raise'] },
  getHomeTiles: ({ t, summary }) => [
    {
      ...MODULE_APPEARANCE,
      title: t('grievances.title'),
      subtitle: summary?.grievances?.openCount
        ? t('grievances.openCount', { count: summary.grievances.openCount })
        : t('grievances.tileHint'),
      href: '/grievances',
      notificationModule: 'grievances',
    },
  ],
  getAttentionItems,
  getShortcuts: ({ t }) => [
    { ...MODULE_APPEARANCE, title: t('grievances.new'), subtitle: t('grievances.newHint'), href: '/grievances/new' },
  ],
  notifications: {
    grievanceSubmitted: describeNotification,
    grievanceAssigned: describeNotification,
    grievanceAssignedToYou: describeNotification,
    grievanceUnassigned: describeNotification,
    grievanceStarted: describeNotification,
    grievanceResolved: describeNotification,
    grievanceReopened: describeNotification,
    grievanceClosed: describeNotification,
    grievanceCommented: describeNotification,
    grievanceOverdue: describeNotification,
  } satisfies Record<GrievanceNotificationType, unknown>,
  outboxKinds: [grievanceKind, commentKind],
  liveEventTags: { 'grievance.updated': ['Grievances'] },
};

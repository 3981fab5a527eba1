import type { InspectionAttention, Notification, NotificationType } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { AppModule, Destination, HomeContext, TextContext } from '../modules/types';
import { MODULE_APPEARANCE, STATUS_APPEARANCES } from './appearances';
import { prefetchInspectionData, ScheduleSubscription } from './offlineData';
import { findingsKind, inspectionKind } from './outboxKinds';

type InspectionNotificationType = Extract<NotificationType, `inspection${string}`>;

function describeNotification({ type, recordId, parameters }: Notification, { t, dates }: TextContext): Destination {
  const { siteName, scheduledDate, complianceScore, actorName } = parameters;
  const detail =
    complianceScore === undefined
      ? dates.formatWeekdayDate(`${scheduledDate}`)
      : t('inspections.scoreValue', { score: complianceScore });
  return {
    ...MODULE_APPEARANCE,
    title: t(`inspections.notifications.${type as InspectionNotificationType}`, { actorName }),
    subtitle: joinDetails(`${siteName}`, detail),
    href: `/inspections/${recordId}`,
  };
}

function getAttentionItems({ t, dates, summary }: HomeContext): Destination[] {
  function describeAttention(status: 'Overdue' | 'Scheduled', attention?: InspectionAttention | null): Destination[] {
    if (!attention) return [];
    const { count, earliest } = attention;
    return [
      {
        ...STATUS_APPEARANCES[status],
        title: t(status === 'Overdue' ? 'inspections.overdueCount' : 'inspections.dueTodayCount', { count }),
        subtitle: joinDetails(earliest.siteName, status === 'Overdue' && dates.formatDate(earliest.scheduledDate)),
        href: count === 1 ? `/inspections/${earliest.id}` : `/inspections?status=${status}`,
      },
    ];
  }
  return [
    ...describeAttention('Overdue', summary?.inspections?.overdue),
    ...describeAttention('Scheduled', summary?.inspections?.dueToday),
  ];
}

export const inspectionsModule: AppModule = {
  routePermissions: { inspections: ['inspections.manage'] },
  getHomeTiles: ({ t, summary }) => [
    {
      ...MODULE_APPEARANCE,
      title: t('inspections.title'),
      subtitle: summary?.inspections?.scheduledCount
        ? t('inspections.scheduledCount', { count: summary.inspections.scheduledCount })
        : t('inspections.tileHint'),
      href: '/inspections',
      notificationModule: 'inspections',
    },
  ],
  getAttentionItems,
  notifications: {
    inspectionAssigned: describeNotification,
    inspectionCompleted: describeNotification,
    inspectionCancelled: describeNotification,
  } satisfies Record<InspectionNotificationType, unknown>,
  outboxKinds: [inspectionKind, findingsKind],
  liveEventTags: { 'inspection.updated': ['Inspections'] },
  prefetchData: prefetchInspectionData,
  Background: ScheduleSubscription,
};

import type { Appearance } from '@/components/display/StatusChip';
import { api, type IssueType, type Notification, type NotificationType } from '@/services/api/generated';
import { prefetchReferenceData } from '@/store/referenceData';
import { joinDetails } from '@/utils/text';
import type { AppModule, AttentionItem, Destination, HomeContext, HomeTile, TextContext } from '../modules/types';
import { BREAKDOWN_APPEARANCES, MODULE_APPEARANCE, VEHICLE_APPEARANCES } from './appearances';
import { FleetBackground } from './background/FleetBackground';
import { UnsentReportActions } from './components/UnsentReport';
import { breakdownKind, messageKind } from './outboxKinds';
import { describeProgress } from './progress';
import { getOwnVehicleId } from './useOwnVehicle';

type BreakdownNotificationType = Extract<NotificationType, `breakdown${string}`>;

const NOTIFICATION_APPEARANCES: Record<BreakdownNotificationType, Appearance> = {
  breakdownReported: BREAKDOWN_APPEARANCES.Reported,
  breakdownAcknowledged: BREAKDOWN_APPEARANCES.Acknowledged,
  breakdownDispatched: BREAKDOWN_APPEARANCES.Dispatched,
  breakdownHelperChanged: BREAKDOWN_APPEARANCES.Dispatched,
  breakdownResolved: BREAKDOWN_APPEARANCES.Resolved,
  breakdownClosed: MODULE_APPEARANCE,
  breakdownWithdrawn: MODULE_APPEARANCE,
  breakdownMessage: MODULE_APPEARANCE,
};

function describeNotification(notification: Notification, { t }: TextContext): Destination {
  const type = notification.type as BreakdownNotificationType;
  const { regNo, issueType, helperName, etaNote, text } = notification.parameters;
  const isAboutHelper = type === 'breakdownDispatched' || type === 'breakdownHelperChanged';
  const details = isAboutHelper
    ? joinDetails(`${helperName}`, `${etaNote}`)
    : t(`fleet.issues.${issueType as IssueType}`);
  return {
    ...NOTIFICATION_APPEARANCES[type],
    title: t(`fleet.notifications.${type}`, { replace: notification.parameters }),
    subtitle: joinDetails(`${regNo}`, text ? `“${text}”` : details),
    href: `/breakdowns/${notification.recordId}`,
  };
}

function getHomeTiles({ t, profile, summary }: HomeContext): HomeTile[] {
  const vehicle = summary?.ownVehicle;
  return [
    {
      ...MODULE_APPEARANCE,
      title: t('fleet.title'),
      subtitle: summary?.fleet ? t('fleet.vehicleCount', { count: summary.fleet.vehicleCount }) : t('fleet.tileHint'),
      href: '/fleet',
      notificationModule: 'fleet',
    },
    {
      icon: VEHICLE_APPEARANCES.OnDuty.icon,
      tone: 'secondary',
      title: t('fleet.driver.title'),
      subtitle: vehicle
        ? t(`fleet.vehicleStatus.${vehicle.status}`)
        : (profile.vehicleRegNo ?? t('fleet.driver.noVehicleTitle')),
      href: '/vehicle',
      notificationModule: profile.permissions.includes('fleet.manage') ? undefined : 'fleet',
    },
  ];
}

function getAttentionItems({ t, summary }: HomeContext): AttentionItem[] {
  const items: AttentionItem[] = [];
  const { ownVehicle, fleet } = summary ?? {};
  if (ownVehicle?.openBreakdown) {
    items.push({
      ...VEHICLE_APPEARANCES.BrokenDown,
      isEmergency: true,
      title: t('fleet.attention.ownVehicle'),
      subtitle: describeProgress(t, ownVehicle.openBreakdown),
      href: `/breakdowns/${ownVehicle.openBreakdown.id}`,
    });
  }
  if (fleet?.latestBreakdown) {
    const { latestBreakdown, openBreakdownCount: count } = fleet;
    items.push({
      ...VEHICLE_APPEARANCES.BrokenDown,
      isEmergency: true,
      title: t('fleet.attention.brokenDown', { count }),
      subtitle: joinDetails(latestBreakdown.vehicleRegNo, describeProgress(t, latestBreakdown)),
      href: count === 1 ? `/breakdowns/${latestBreakdown.id}` : '/breakdowns?status=Open',
    });
  }
  return items;
}

function getShortcuts({ t, profile }: HomeContext): Destination[] {
  if (!getOwnVehicleId(profile)) return [];
  return [
    {
      ...VEHICLE_APPEARANCES.BrokenDown,
      title: t('fleet.report.title'),
      subtitle: t('fleet.driver.reportHint'),
      href: '/breakdowns/new',
    },
  ];
}

export const fleetModule: AppModule = {
  routePermissions: {
    fleet: ['fleet.manage'],
    vehicle: ['vehicle.drive'],
    breakdowns: ['vehicle.drive', 'fleet.manage'],
    'breakdowns/new': ['vehicle.drive'],
  },
  getHomeTiles,
  getAttentionItems,
  getShortcuts,
  notifications: {
    ...Object.fromEntries(Object.keys(NOTIFICATION_APPEARANCES).map((type) => [type, describeNotification])),
    vehicleReleased: ({ parameters }, { t }) => ({
      ...MODULE_APPEARANCE,
      title: t('fleet.notifications.vehicleReleased'),
      subtitle: `${parameters.regNo}`,
      href: '/vehicle',
    }),
  },
  outboxKinds: [{ ...breakdownKind, Details: UnsentReportActions }, messageKind],
  liveEventTags: { 'breakdown.updated': ['Fleet'], 'vehicle.updated': ['Fleet'] },
  prefetchData: (profile) => (dispatch) => {
    const id = getOwnVehicleId(profile);
    return id && dispatch(prefetchReferenceData(api.endpoints.getVehicle, { id }));
  },
  Background: FleetBackground,
};

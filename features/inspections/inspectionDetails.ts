import type { Inspection } from '@/services/api/generated';
import { formatCoordinates } from '../location/links';
import type { TextContext } from '../modules/types';

export interface InspectionDetail {
  label: string;
  value: string;
}

/** Returns the labelled facts that the detail screen and the report both show. */
export function listInspectionDetails(
  inspection: Inspection,
  { t, dates }: TextContext,
  formatDate = dates.formatWeekdayDate,
): InspectionDetail[] {
  const { completedAt, findingsPosition: position, followUpDate, lat, lng } = inspection;
  const accuracy =
    position?.accuracyMetres && t('inspections.accuracy', { metres: Math.ceil(position.accuracyMetres) });
  const isSiteApart = lat !== null && lng !== null && (lat !== position?.lat || lng !== position.lng);
  const details: [string, string | false | null][] = [
    [t('inspections.inspector'), inspection.inspectorName],
    [t('inspections.office'), inspection.officeName],
    [t('inspections.scheduledFor'), formatDate(inspection.scheduledDate)],
    [t('inspections.scheduledBy'), inspection.createdBy !== inspection.inspectorId && inspection.createdByName],
    [t('inspections.cancelledBy'), inspection.cancelledByName],
    [
      t('inspections.completedOn'),
      completedAt && `${formatDate(dates.toDate(completedAt))}, ${dates.formatTime(completedAt)}`,
    ],
    [t('inspections.siteLocation'), isSiteApart && formatCoordinates({ lat, lng })],
    [t('inspections.findingsPosition'), position && [formatCoordinates(position), accuracy].filter(Boolean).join(' ')],
    [t('inspections.followUp'), followUpDate && formatDate(followUpDate)],
  ];
  return details.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

import {
  api,
  type ChecklistItem,
  type ChecklistResult,
  type ChecklistTemplateItem,
  type Inspection,
  type SiteType,
} from '@/services/api/generated';
import type { LocationFix } from '@/services/device/types';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import type { OutboxKind } from '../outbox/types';
import { MODULE_APPEARANCE } from './appearances';
import { formatScore } from './presentation';

export interface InspectionValues {
  siteName: string;
  /** Empty only until the user chooses. */
  siteType: SiteType;
  scheduledDate: string;
  inspector: { id: string; fullName: string };
  position: LocationFix | null;
}

export interface ChecklistEntry extends ChecklistTemplateItem {
  /** Empty until the inspector answers. */
  result: ChecklistResult | '';
  /** The inspector added the item, and may remove it. */
  isAdded?: boolean;
}

export interface FindingsValues {
  inspectionId: string;
  siteName: string;
  checklist: ChecklistEntry[];
  remarks: string;
  followUpDate: string;
  position: LocationFix | null;
  photoIds: string[];
}

export function listAnsweredItems(checklist: ChecklistEntry[]): ChecklistItem[] {
  return checklist.flatMap(({ item, hindiItem, result }) => (result ? [{ item, hindiItem, result }] : []));
}

export const inspectionKind: OutboxKind<InspectionValues, Inspection> = {
  ...MODULE_APPEARANCE,
  name: 'inspection',
  send: ({ id, createdAt, payload: { inspector, position, ...fields } }) =>
    startMutation(api.endpoints.createInspection, {
      body: {
        ...fields,
        inspectorId: inspector.id,
        lat: position?.lat,
        lng: position?.lng,
        clientId: id,
        capturedAt: createdAt,
      },
    }),
  describe: ({ siteName, scheduledDate }, { t, dates }) => ({
    title: t('inspections.inspection'),
    summary: joinDetails(siteName, dates.formatDate(scheduledDate)),
  }),
  describeResult: ({ id, siteName }, t) => ({
    message: t('inspections.scheduledToast', { siteName }),
    href: `/inspections/${id}`,
  }),
  getEditPath: () => '/inspections/new',
};

export const findingsKind: OutboxKind<FindingsValues, Inspection> = {
  ...MODULE_APPEARANCE,
  name: 'inspectionFindings',
  isObservation: true,
  send: ({ id, createdAt, payload: { inspectionId, checklist, remarks, followUpDate, position } }) =>
    startMutation(api.endpoints.recordFindings, {
      id: inspectionId,
      body: {
        checklist: listAnsweredItems(checklist),
        remarks,
        followUpDate: followUpDate || undefined,
        lat: position?.lat,
        lng: position?.lng,
        accuracyMetres: position?.accuracyMetres ?? undefined,
        clientId: id,
        capturedAt: createdAt,
      },
    }),
  describe: ({ siteName }, { t }) => ({ title: t('inspections.findings'), summary: siteName }),
  describeResult: ({ id, complianceScore }, t) => ({
    message: t('inspections.completedToast', { score: formatScore(complianceScore) }),
    href: `/inspections/${id}`,
  }),
  getEditPath: ({ inspectionId }) => `/inspections/${inspectionId}/findings`,
  getParentId: ({ inspectionId }) => inspectionId,
  getPhotos: ({ inspectionId, photoIds }) => ({ recordType: 'inspection', recordId: inspectionId, photoIds }),
};

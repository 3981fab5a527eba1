import type { TFunction } from 'i18next';
import type { Coordinates } from '@domain/geography';
import { api, type Breakdown, type BreakdownMessage, type IssueType } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { formatCoordinates } from '../location/links';
import type { OutboxKind } from '../outbox/types';
import { BREAKDOWN_APPEARANCES, MODULE_APPEARANCE } from './appearances';
import { parseOdometer } from './odometer';

export interface BreakdownValues {
  vehicleId: string;
  vehicleRegNo: string;
  /** Empty only until the user chooses. */
  issueType: IssueType;
  description: string;
  odometer: string;
  /** The fix at the moment of submission. */
  position: Coordinates | null;
  locationText: string;
  photoIds: string[];
}

export interface MessageValues {
  breakdownId: string;
  text: string;
  /** The photos of a refused report that became this message. */
  photoIds?: string[];
}

/** The issue, the place and the description, as the text of an SMS or of a message. */
export function describeReport(
  t: TFunction,
  { issueType, position, locationText, description }: BreakdownValues,
): string {
  return [
    t(`fleet.issues.${issueType}`),
    position && formatCoordinates(position),
    locationText.trim(),
    description.trim(),
  ]
    .filter(Boolean)
    .join('\n');
}

export const breakdownKind: OutboxKind<BreakdownValues, Breakdown> = {
  ...BREAKDOWN_APPEARANCES.Reported,
  name: 'breakdown',
  isUrgent: true,
  send: ({ id, createdAt, payload: { vehicleRegNo, position, odometer, photoIds, ...fields } }) =>
    startMutation(api.endpoints.createBreakdown, {
      body: { ...fields, ...position, odometer: parseOdometer(odometer) ?? 0, clientId: id, capturedAt: createdAt },
    }),
  describe: ({ vehicleRegNo, issueType, description }, { t }) => ({
    title: t('fleet.report.outboxTitle'),
    summary: joinDetails(vehicleRegNo, t(`fleet.issues.${issueType}`), description),
  }),
  describeResult: ({ id }, t) => ({ message: t('fleet.report.delivered'), href: `/breakdowns/${id}` }),
  getEditPath: () => '/breakdowns/new',
  getPhotos: ({ photoIds }, recordId) => ({ recordType: 'breakdown', recordId, photoIds }),
};

export const messageKind: OutboxKind<MessageValues, BreakdownMessage> = {
  ...MODULE_APPEARANCE,
  name: 'breakdownMessage',
  send: ({ id, createdAt, payload: { breakdownId, text } }) =>
    startMutation(api.endpoints.createBreakdownMessage, {
      id: breakdownId,
      body: { text, clientId: id, capturedAt: createdAt },
    }),
  describe: ({ text }, { t }) => ({ title: t('fleet.messages.outboxTitle'), summary: text }),
  getEditPath: ({ breakdownId }) => `/breakdowns/${breakdownId}`,
  getParentId: ({ breakdownId }) => breakdownId,
  getPhotos: ({ breakdownId, photoIds = [] }) => ({ recordType: 'breakdown', recordId: breakdownId, photoIds }),
};

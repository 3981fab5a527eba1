import { api, type Grievance, type GrievanceCategory, type GrievanceEvent } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import type { OutboxKind } from '../outbox/types';
import { MODULE_APPEARANCE } from './appearances';

export interface GrievanceValues {
  /** Empty only until the user chooses. */
  category: GrievanceCategory;
  subject: string;
  description: string;
  isConfidential: boolean;
  photoIds: string[];
}

export interface CommentValues {
  grievanceId: string;
  text: string;
}

export const grievanceKind: OutboxKind<GrievanceValues, Grievance> = {
  ...MODULE_APPEARANCE,
  name: 'grievance',
  send: ({ id, createdAt, payload: { photoIds, ...fields } }) =>
    startMutation(api.endpoints.createGrievance, { body: { ...fields, clientId: id, capturedAt: createdAt } }),
  describe: ({ subject }, { t }) => ({ title: t('grievances.grievance'), summary: subject }),
  describeResult: ({ id, refNo }, t) => ({ message: t('grievances.submitted', { refNo }), href: `/grievances/${id}` }),
  getEditPath: () => '/grievances/new',
  getPhotos: ({ photoIds }, recordId) => ({ recordType: 'grievance', recordId, photoIds }),
};

export const commentKind: OutboxKind<CommentValues, GrievanceEvent> = {
  ...MODULE_APPEARANCE,
  name: 'grievanceComment',
  send: ({ id, createdAt, payload: { grievanceId, text } }) =>
    startMutation(api.endpoints.createGrievanceComment, {
      id: grievanceId,
      body: { text, clientId: id, capturedAt: createdAt },
    }),
  describe: ({ text }, { t }) => ({ title: t('grievances.comment'), summary: text }),
  // A closed grievance has no composer.
  getEditPath: ({ grievanceId }, error) => (error?.code === 'INVALID_STATE' ? undefined : `/grievances/${grievanceId}`),
  getParentId: ({ grievanceId }) => grievanceId,
};

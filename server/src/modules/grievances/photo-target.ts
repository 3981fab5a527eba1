import type { PhotoTarget } from '../photos/targets.ts';
import { getGrievanceRow, getVisibleGrievance } from './access.ts';
import { publishGrievanceUpdate } from './changes.ts';

export const grievancePhotoTarget: PhotoTarget = {
  getOwnerId: (context, grievanceId) => getVisibleGrievance(context, grievanceId).raisedBy,
  publishUpdate: (context, grievanceId) => publishGrievanceUpdate(context, getGrievanceRow(context, grievanceId)),
};

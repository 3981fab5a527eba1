import type { PhotoTarget } from '../photos/targets.ts';
import { getInspectionRow, getVisibleInspection } from './access.ts';
import { publishInspectionUpdate } from './changes.ts';

export const inspectionPhotoTarget: PhotoTarget = {
  getOwnerId: (context, inspectionId) => getVisibleInspection(context, inspectionId).inspectorId,
  publishUpdate: (context, inspectionId) => publishInspectionUpdate(context, getInspectionRow(context, inspectionId)),
};

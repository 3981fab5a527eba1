import type { PhotoTarget } from '../photos/targets.ts';
import { getBreakdownRow, getVisibleBreakdown } from './access.ts';
import { publishBreakdownUpdate } from './changes.ts';

export const breakdownPhotoTarget: PhotoTarget = {
  getOwnerId: (context, breakdownId) => getVisibleBreakdown(context, breakdownId).driverId,
  publishUpdate: (context, breakdownId) => publishBreakdownUpdate(context, getBreakdownRow(context, breakdownId)),
};

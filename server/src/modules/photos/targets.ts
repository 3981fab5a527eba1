import type { RequestContext } from '../../context.ts';
import { breakdownPhotoTarget } from '../breakdowns/photo-target.ts';
import { grievancePhotoTarget } from '../grievances/photo-target.ts';
import { inspectionPhotoTarget } from '../inspections/photo-target.ts';
import type { PhotoRecordType } from './schemas.ts';

/** How photos attach to one type of record. */
export interface PhotoTarget {
  /** Returns the user who may attach photos. Throws NOT_FOUND or FORBIDDEN unless the caller may read the record. */
  getOwnerId(context: RequestContext, recordId: string): string;
  publishUpdate(context: RequestContext, recordId: string): void;
}

export const PHOTO_TARGETS: Record<PhotoRecordType, PhotoTarget> = {
  breakdown: breakdownPhotoTarget,
  grievance: grievancePhotoTarget,
  inspection: inspectionPhotoTarget,
};

import { createImage } from '../../support/photos.ts';

export const PASSWORD = 'correct horse battery';
export const PHOTO = (await createImage().jpeg().toBuffer()).toString('base64');
export const POSITION = { lat: 23.28, lng: 79.66 };

export const GRIEVANCE = {
  category: 'facilities',
  subject: 'छत टपक रही है',
  description: 'Rain comes through the roof.',
};
export const INSPECTION = { siteName: 'Bhedaghat Quarry', siteType: 'quarry', scheduledDate: '2027-01-10' };
export const FINDINGS = {
  checklist: [
    { item: 'Boundary pillars', hindiItem: 'सीमा स्तंभ', result: 'pass' },
    { item: 'Dust suppression', result: 'fail' },
  ],
  remarks: 'No sprinklers',
  ...POSITION,
};
export const BREAKDOWN = { issueType: 'engine', description: 'Engine overheated', odometer: 84312, ...POSITION };
export const OBSERVATION = { passNo: 'ETP-1', seenVehicleRegNo: 'AB12CD3456', observedQuantityTonnes: 20.1 };

export function buildLeaveRequest(leaveTypeId: string, date: string) {
  return { leaveTypeId, startDate: date, endDate: date, reason: 'Family function' };
}

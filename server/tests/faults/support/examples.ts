import { randomUUID } from 'node:crypto';
import { buildPass } from '../../support/etp.ts';
import { HELPER } from '../../support/fleet.ts';
import * as bodies from './bodies.ts';
import type { Caller, OperationInput } from './requests.ts';
import type { World } from './world.ts';

const NOTE = 'Checked on site';
const OFFICES_CSV = Buffer.from('Name,District,Phone,Lat,Lng\nMandla,Mandla,07622 220145,22.6,80.37');
const FILES = { uploadPhoto: bodies.PHOTO, readPassPhoto: bodies.PHOTO, importFile: OFFICES_CSV.toString('base64') };
const PHOTO_RECORD_TYPES = { grievance: 'grievance', completedInspection: 'inspection', breakdown: 'breakdown' };

function buildBodies(ids: World['ids'], caller: Caller, target: string) {
  const clientId = randomUUID();
  const officeId = ids.office;
  return {
    signIn: { login: caller.login, password: bodies.PASSWORD },
    refreshSession: { refreshToken: caller.refreshToken },
    changePassword: { currentPassword: bodies.PASSWORD, newPassword: 'a different password' },
    uploadPhoto: { clientId, recordType: PHOTO_RECORD_TYPES[target], recordId: ids[target] },
    upsertPasses: { passes: [buildPass({ passNo: 'ETP-2' })] },
    previewVerdict: bodies.OBSERVATION,
    createVerification: { clientId, ...bodies.OBSERVATION, seenVehicleRegNo: 'AB12CD0000' },
    reviewVerification: { note: NOTE },
    createGrievance: { clientId, ...bodies.GRIEVANCE },
    createGrievanceComment: { clientId, text: NOTE },
    assignGrievance: { assignedTo: ids.colleague },
    resolveGrievance: { resolutionNote: NOTE },
    reopenGrievance: { reason: NOTE },
    createInspection: { clientId, ...bodies.INSPECTION, inspectorId: ids.official },
    recordFindings: { clientId, ...bodies.FINDINGS },
    createLeaveRequest: { clientId, ...bodies.buildLeaveRequest(ids.leaveType, '2027-02-10') },
    rejectLeaveRequest: { remark: NOTE },
    revokeLeaveRequest: { remark: NOTE },
    changeVehicleStatus: { status: 'OnDuty' },
    recordVehiclePosition: bodies.POSITION,
    createBreakdown: { clientId, ...bodies.BREAKDOWN, vehicleId: ids.vehicle },
    createBreakdownMessage: { clientId, text: NOTE },
    dispatchHelp: HELPER,
    changeHelper: { ...HELPER, helperName: 'Ramesh Patel' },
    resolveBreakdown: { vehicleStatus: 'Available' },
    createApiKey: { clientId, name: 'Weighbridge' },
    createCheckpost: { clientId, name: 'Sihora', district: 'Jabalpur', officeId },
    createHoliday: { clientId, date: '2027-02-09', name: 'Festival' },
    createLeaveType: { clientId, name: 'Earned leave', annualQuota: 30, allowHalfDay: false },
    createOffice: { clientId, name: 'Mandla', district: 'Mandla' },
    createUser: { clientId, employeeCode: 'DGM-200', fullName: 'Ravi Jain', roles: ['employee'], officeId },
    createVehicle: { clientId, regNo: 'MP 21 CA 4410', type: 'Jeep', officeId },
    setLeaveBalance: { userId: ids.employee, leaveTypeId: ids.leaveType, year: 2027, quota: 8 },
    updateChecklistTemplate: { items: [{ item: 'Boundary pillars' }] },
  };
}

/**
 * Returns a valid input for an example written as `operationId [target] [?query]`. The target and each query value
 * is the name of a record in the world, or a literal.
 */
export function buildExample({ ids, callers }: World, example: string, callerName: string) {
  const [operationAndTarget, queryString] = example.split(' ?');
  const [operationId, target] = operationAndTarget.split(' ');
  const input: OperationInput = {
    id: ids[target] ?? target,
    query: Object.fromEntries([...new URLSearchParams(queryString)].map(([key, value]) => [key, ids[value] ?? value])),
    body: buildBodies(ids, callers[callerName], target)[operationId],
    file: FILES[operationId],
  };
  return { operationId, input };
}

export function callExample(world: World, example: string, callerName: string) {
  const { operationId, input } = buildExample(world, example, callerName);
  return world.callOperation(callerName, operationId, input);
}

import { buildPass } from '../../support/etp.ts';
import { HELPER } from '../../support/fleet.ts';
import { BREAKDOWN, buildLeaveRequest, FINDINGS, GRIEVANCE, INSPECTION, OBSERVATION, PHOTO } from './bodies.ts';

async function addGrievances({ ids, createRecord, runOperation }) {
  const actions = [
    ['assignGrievance', { assignedTo: ids.official }],
    ['startGrievance'],
    ['resolveGrievance', { resolutionNote: 'Roof repaired' }],
  ];
  const names = ['grievance', 'assignedGrievance', 'startedGrievance', 'resolvedGrievance'];
  for (const [actionCount, name] of names.entries()) {
    const { id } = await createRecord(name, 'employee', 'createGrievance', GRIEVANCE);
    for (const [operationId, body] of actions.slice(0, actionCount)) {
      await runOperation('official', operationId, { id, body });
    }
  }
  await createRecord('comment', 'employee', 'createGrievanceComment', { text: 'Still leaking' }, { id: ids.grievance });
  const confidentialFields = { ...GRIEVANCE, subject: 'Confidential matter', isConfidential: true };
  await createRecord('confidentialGrievance', 'employee', 'createGrievance', confidentialFields);

  const { id } = await createRecord('delegatedGrievance', 'employee', 'createGrievance', GRIEVANCE);
  await runOperation('statewide', 'assignGrievance', { id, body: { assignedTo: ids.otherOfficial } });
}

async function addLeave({ ids, createRecord, runOperation }) {
  const leaveType = { name: 'Casual leave', annualQuota: 10, allowHalfDay: true };
  await createRecord('leaveType', 'admin', 'createLeaveType', leaveType);
  await createRecord('holiday', 'admin', 'createHoliday', { date: '2027-01-26', name: 'Republic Day' });
  const balance = { userId: ids.employee, leaveTypeId: ids.leaveType, year: 2027, quota: 12, openingUsedDays: 1.5 };
  await runOperation('admin', 'setLeaveBalance', { body: balance });
  await createRecord('pendingLeave', 'employee', 'createLeaveRequest', buildLeaveRequest(ids.leaveType, '2027-02-08'));
  await createRecord('approvedLeave', 'employee', 'createLeaveRequest', buildLeaveRequest(ids.leaveType, '2027-02-09'));
  await runOperation('official', 'approveLeaveRequest', { id: ids.approvedLeave });
}

/** A vehicle has at most one open report, so the driver reports each breakdown from a different vehicle. */
async function addFleet({ ids, createRecord, runOperation }) {
  async function assignVehicle(name: string, regNo: string, userId: string) {
    const { id } = await createRecord(name, 'admin', 'createVehicle', { regNo, type: 'Jeep', officeId: ids.office });
    await runOperation('admin', 'updateUser', { id: userId, body: { vehicleId: id } });
    return id;
  }
  for (const [index, name] of ['breakdown', 'dispatchedBreakdown', 'resolvedBreakdown'].entries()) {
    const vehicleId = await assignVehicle(`${name}Vehicle`, `MP 20 HB 100${index}`, ids.driver);
    await createRecord(name, 'driver', 'createBreakdown', { ...BREAKDOWN, vehicleId });
  }
  await createRecord('message', 'driver', 'createBreakdownMessage', { text: 'Near Bargi dam' }, { id: ids.breakdown });
  await runOperation('official', 'dispatchHelp', { id: ids.dispatchedBreakdown, body: HELPER });
  const outcome = { vehicleStatus: 'UnderRepair' };
  await runOperation('official', 'resolveBreakdown', { id: ids.resolvedBreakdown, body: outcome });
  await assignVehicle('vehicle', 'MP 20 HB 4821', ids.driver);
  await assignVehicle('otherVehicle', 'MP 20 CA 7315', ids.otherDriver);
}

async function addVerifications({ ids, createRecord, runOperation }) {
  for (const [name, userId] of [
    ['checkpost', ids.operator],
    ['otherCheckpost', ids.otherOperator],
  ]) {
    const fields = { name, district: 'Jabalpur', officeId: ids.office };
    const { id } = await createRecord(name, 'admin', 'createCheckpost', fields);
    await runOperation('admin', 'updateUser', { id: userId, body: { checkpostId: id } });
  }
  await runOperation('admin', 'upsertPasses', { body: { passes: [buildPass()] } });
  const mismatch = { ...OBSERVATION, seenVehicleRegNo: 'AB12CD9999' };
  await createRecord('verification', 'operator', 'createVerification', mismatch);
}

async function addInspections({ ids, createRecord }) {
  for (const name of ['inspection', 'completedInspection']) {
    await createRecord(name, 'official', 'createInspection', { ...INSPECTION, inspectorId: ids.official });
  }
  await createRecord('findings', 'official', 'recordFindings', FINDINGS, { id: ids.completedInspection });
}

async function addPhotos({ ids, createRecord }) {
  for (const [name, owner, recordType, recordId] of [
    ['grievancePhoto', 'employee', 'grievance', ids.grievance],
    ['confidentialPhoto', 'employee', 'grievance', ids.confidentialGrievance],
    ['inspectionPhoto', 'official', 'inspection', ids.completedInspection],
    ['breakdownPhoto', 'driver', 'breakdown', ids.breakdown],
  ]) {
    await createRecord(name, owner, 'uploadPhoto', { recordType, recordId }, { file: PHOTO });
  }
}

/** Creates records of every kind in the first office, in each status that an action needs. */
export async function addRecords(builder) {
  for (const addModule of [addGrievances, addLeave, addFleet, addVerifications, addInspections, addPhotos]) {
    await addModule(builder);
  }
}

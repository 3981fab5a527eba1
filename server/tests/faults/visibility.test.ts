import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { openSocket } from '../support/test-server.ts';
import { CALLER_NAMES } from './support/access-matrix.ts';
import { callExample } from './support/examples.ts';
import { findSchemaViolation } from './support/openapi.ts';
import { startWorld } from './support/world.ts';

// Example, record, and every caller whose response mentions the record.
const LISTS = [
  ['listGrievances', 'grievance', 'employee official colleague statewide'],
  ['listGrievances', 'confidentialGrievance', 'employee statewide'],
  ['listGrievances', 'delegatedGrievance', 'employee official colleague otherOfficial statewide'],
  ['listGrievances ?search=Confidential', 'confidentialGrievance', 'employee statewide'],
  ['listGrievances ?view=all&officeId=office', 'grievance', 'employee official colleague statewide'],
  ['listLeaveRequests', 'pendingLeave', 'employee'],
  ['listLeaveApprovals', 'pendingLeave', 'official'],
  ['listLeaveApprovals ?view=decided', 'approvedLeave', 'official'],
  ['listInspections ?view=all', 'inspection', 'official colleague statewide'],
  ['listInspections ?view=all&officeId=office&search=Quarry', 'inspection', 'official colleague statewide'],
  ['getInspectionSchedule', 'inspection', 'official'],
  ['listVehicles', 'vehicle', 'driver official colleague statewide'],
  ['listVehicles ?officeId=office&search=4821', 'vehicle', 'driver official colleague statewide'],
  ['listBreakdowns', 'breakdown', 'driver official colleague statewide'],
  ['listBreakdowns ?vehicleId=breakdownVehicle', 'breakdown', 'driver official colleague statewide'],
  ['listVerifications', 'verification', 'operator official colleague statewide'],
  ['listVerifications ?search=CD9999', 'verification', 'operator official colleague statewide'],
  ['listAuditEvents', 'confidentialGrievance', ''],
  ['listNotifications', 'grievance', 'official colleague'],
  ['listNotifications', 'confidentialGrievance', 'statewide'],
  ['listNotifications', 'resolvedGrievance', 'employee official colleague'],
  ['listNotifications', 'approvedLeave', 'employee official'],
  ['listNotifications', 'dispatchedBreakdown', 'driver official colleague'],
  ['listNotifications', 'verification', 'official colleague'],
];

// Export kind, a text that it holds, and every caller whose file has that text.
const EXPORTS = [
  ['grievances', 'GRV-2027-00001', 'official colleague statewide'],
  ['grievances', 'Confidential matter', 'statewide'],
  ['inspections', 'Bhedaghat Quarry', 'official colleague statewide'],
  ['breakdowns', 'Engine overheated', 'official colleague statewide'],
  ['verifications', 'AB12CD9999', 'official colleague statewide'],
];

// Example, its caller, the recipients of the record's event, and the recipients of a notification.
const CHANGES = [
  ['createGrievance', 'employee', 'employee official colleague statewide', 'official colleague'],
  ['createGrievanceComment confidentialGrievance', 'employee', 'employee statewide', 'statewide'],
  [
    'startGrievance delegatedGrievance',
    'otherOfficial',
    'employee official colleague otherOfficial statewide',
    'employee',
  ],
  ['uploadPhoto grievance', 'employee', 'employee official colleague statewide', ''],
  ['createLeaveRequest', 'employee', 'employee official', 'official'],
  ['approveLeaveRequest pendingLeave', 'official', 'employee official', 'employee'],
  ['cancelInspection inspection', 'colleague', 'official colleague statewide', 'official'],
  ['changeVehicleStatus vehicle', 'driver', 'driver official colleague statewide', ''],
  ['recordVehiclePosition vehicle', 'driver', 'official colleague', ''],
  ['createBreakdown', 'driver', 'driver official colleague statewide', 'official colleague'],
  ['dispatchHelp breakdown', 'official', 'driver official colleague statewide', 'driver'],
  ['createVerification', 'operator', 'operator official colleague statewide', 'official colleague'],
  ['reviewVerification verification', 'official', 'operator official colleague statewide', 'operator'],
];

/** Returns each caller's name with the result of `readValue` for that caller. */
function readForCallers(readValue, callerNames = CALLER_NAMES) {
  return Promise.all(callerNames.map(async (name) => [name, await readValue(name)]));
}

function joinMatchingNames(entries, isMatch): string {
  return entries.flatMap(([name, value]) => (isMatch(value) ? [name] : [])).join(' ');
}

it('lists a record only for the callers in its scope', async () => {
  const world = await startWorld();
  for (const [example, recordName, expectedNames] of LISTS) {
    const responses = await readForCallers((name) => callExample(world, example, name));
    const hasRecord = ({ status, body }) => status === 200 && JSON.stringify(body).includes(world.ids[recordName]);
    expect.soft(joinMatchingNames(responses, hasRecord), `${recordName} in ${example}`).toBe(expectedNames);
  }
});

it('exports a record only for the callers in its scope', async () => {
  const world = await startWorld();
  for (const kind of new Set(EXPORTS.map(([kind]) => kind))) {
    const sheets = await readForCallers(async (name) => {
      const { status, body } = await callExample(world, `getExport ${kind}`, name);
      return status === 200 ? JSON.stringify(await readSheet(body)) : '';
    });
    for (const [, text, expectedNames] of EXPORTS.filter((row) => row[0] === kind)) {
      expect
        .soft(
          joinMatchingNames(sheets, (sheet) => sheet.includes(text)),
          text,
        )
        .toBe(expectedNames);
    }
  }
});

it('sends socket events and notifications only to the callers in scope', async () => {
  const world = await startWorld();
  const userNames = CALLER_NAMES.slice(CALLER_NAMES.indexOf('employee'));
  const sockets = Object.fromEntries(
    await readForCallers((name) => openSocket(world.server.url, world.callers[name].accessToken), userNames),
  );
  const isNotification = (event) => event.type === 'notification.created';

  for (const [example, callerName, ...expectedNames] of CHANGES) {
    await callExample(world, example, callerName);
    const eventsByUser = await readForCallers((name) => sockets[name].readEvents(), userNames);
    await world.restoreDatabase();

    const updatedNames = joinMatchingNames(eventsByUser, (events) => !events.every(isNotification));
    const notifiedNames = joinMatchingNames(eventsByUser, (events) => events.some(isNotification));
    expect.soft([updatedNames, notifiedNames], example).toEqual(expectedNames);
    for (const event of eventsByUser.flatMap(([, events]) => events)) {
      expect(findSchemaViolation({ $ref: '#/components/schemas/LiveEvent' }, event)).toBeUndefined();
    }
  }
});

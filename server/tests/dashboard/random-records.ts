import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DAY_MS } from '../../src/domain/time.ts';
import { completeInspection, startDirectorate } from '../support/dashboard.ts';
import { lodgeGrievance } from '../support/grievances.ts';
import { buildChecklist, recordFindings, scheduleInspection } from '../support/inspections.ts';
import { START_TIME } from '../support/test-server.ts';

const DURATION_MS = 45 * DAY_MS;
const STEP_COUNT = 400;
const LAST_DAY_VERIFICATION_COUNT = 15;

/**
 * Runs random operations through the API during the 45 days before START_TIME. The records that it returns are the
 * API's latest responses.
 */
export async function createRandomRecords(seed: number) {
  const directorate = await startDirectorate();
  const { server, admin, official, otherOfficial, statewideOfficial, employee, otherEmployee } = directorate;
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEP_COUNT * 10 });
  const pickNumber = (limit: number) => numbers.pop() % limit;
  const pickItem = (items) => items[pickNumber(items.length || 1)];
  const postAction = async (user, route, body = {}) => (await user.post(route, body).expect(200)).body;

  const complainants = [employee, otherEmployee, official];
  const officials = [official, otherOfficial, statewideOfficial];
  const leaveType = { clientId: randomUUID(), name: 'Study leave', annualQuota: 100, allowHalfDay: false };
  await admin.post('/admin/leave-types', leaveType).expect(201);
  const records = { grievances: [], inspections: [], verifications: [], breakdowns: [], leaveRequests: [] };

  async function addGrievance() {
    records.grievances.push(await lodgeGrievance(pickItem(complainants), { isConfidential: pickNumber(5) === 0 }));
  }

  async function advanceGrievance() {
    const grievance = pickItem(records.grievances.filter(({ status }) => status !== 'Closed'));
    if (!grievance) return;
    const complainant = complainants.find(({ id }) => id === grievance.raisedBy);
    const assignee = grievance.isConfidential
      ? statewideOfficial
      : pickItem(officials.filter((user) => user !== complainant));
    const canReopen = grievance.reopenableUntil > server.getContext().now;
    const assignment = [statewideOfficial, 'assign', { assignedTo: assignee.id }];
    const [user, action, body] = {
      Submitted: assignment,
      Reopened: assignment,
      Assigned: [statewideOfficial, 'start'],
      InProgress: [statewideOfficial, 'resolve', { resolutionNote: 'Repaired' }],
      Resolved: pickNumber(2) ? [complainant, 'reopen', { reason: 'Not repaired' }] : [complainant, 'close'],
    }[grievance.status];
    if (grievance.status === 'Resolved' && !canReopen) return;
    Object.assign(grievance, await postAction(user, `/grievances/${grievance.id}/${action}`, body));
  }

  async function addOwnInspection() {
    const results = { pass: pickNumber(4), fail: pickNumber(2), na: 1 };
    records.inspections.push(await completeInspection(pickItem(officials), results));
  }

  async function addDelegatedInspection() {
    const inspection = await scheduleInspection(otherOfficial, { inspectorId: official.id });
    const checklist = buildChecklist({ pass: pickNumber(6), fail: 1 });
    records.inspections.push(pickNumber(2) ? inspection : await recordFindings(official, inspection.id, { checklist }));
  }

  async function addVerification() {
    const operator = pickItem([directorate.operator, directorate.otherOperator]);
    const capturedAt = new Date(Date.parse(server.getContext().now) - pickNumber(DAY_MS)).toISOString();
    const verdict = pickItem(['Verified', 'Flagged', 'NotFound']);
    records.verifications.push(await directorate.recordVerdict(operator, verdict, { capturedAt }));
  }

  async function addBreakdown() {
    const officeId = pickItem([server.officeId, directorate.otherOfficeId]);
    const driver = directorate.addDriver(`MP 21 A ${records.breakdowns.length}`, officeId);
    const breakdown = await driver.reportBreakdown();
    const action = pickItem(['acknowledge', 'resolve', undefined]);
    const route = `/breakdowns/${breakdown.id}/${action}`;
    records.breakdowns.push(
      action ? await postAction(statewideOfficial, route, { vehicleStatus: 'Available' }) : breakdown,
    );
  }

  async function addLeaveRequest() {
    const approver = pickItem(officials);
    const user = server.addUser(['employee'], { approverId: approver.id });
    const dates = { startDate: '2027-02-08', endDate: '2027-02-09' };
    const body = { clientId: randomUUID(), leaveTypeId: leaveType.clientId, reason: 'Family function', ...dates };
    const request = (await user.post('/leave-requests', body).expect(201)).body;
    records.leaveRequests.push(
      pickNumber(2) ? request : await postAction(approver, `/leave-requests/${request.id}/approve`),
    );
  }

  const operations = [
    ...Array(2).fill(addGrievance),
    ...Array(6).fill(advanceGrievance),
    ...Array(4).fill(addVerification),
    addOwnInspection,
    addDelegatedInspection,
    addBreakdown,
    addLeaveRequest,
  ];
  for (let remainingCount = STEP_COUNT - 1; remainingCount >= 0; remainingCount -= 1) {
    server.setTime(new Date(Date.parse(START_TIME) - (remainingCount * DURATION_MS) / STEP_COUNT).toISOString());
    await pickItem(operations)();
  }
  // The default range of verifications is the last day only.
  for (let index = 0; index < LAST_DAY_VERIFICATION_COUNT; index += 1) await addVerification();
  return { ...directorate, records };
}

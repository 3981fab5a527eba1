import { randomUUID } from 'node:crypto';
import { getWeekdayIndex } from '../../../server/src/domain/leave.ts';
import { addDays } from '../../../server/src/domain/time.ts';
import { createHoliday } from '../../../server/src/modules/holidays/service.ts';
import {
  approveLeaveRequest,
  cancelLeaveRequest,
  rejectLeaveRequest,
} from '../../../server/src/modules/leave/action-service.ts';
import type { LeaveStatus } from '../../../server/src/modules/leave/schemas.ts';
import { createLeaveRequest } from '../../../server/src/modules/leave/service.ts';
import { createLeaveType } from '../../../server/src/modules/leave-types/service.ts';
import { markNotificationsRead } from '../../../server/src/modules/notifications/service.ts';
import { getCurrentYear, toLocalDate } from '../../../server/src/time-zone.ts';
import type { Directorate, OfficeName, StaffName } from './staff.ts';

const LEAVE_TYPES = {
  casual: { clientId: randomUUID(), name: 'Casual leave', annualQuota: 13, allowHalfDay: true },
  earned: { clientId: randomUUID(), name: 'Earned leave', annualQuota: 30, allowHalfDay: false },
  medical: { clientId: randomUUID(), name: 'Medical leave', annualQuota: 20, allowHalfDay: false },
};

// No two are adjacent, so any two consecutive weekdays include a working day.
const HOLIDAYS: [monthAndDay: string, name: string, office?: OfficeName][] = [
  ['01-26', 'Republic Day'],
  ['04-14', 'Ambedkar Jayanti'],
  ['06-24', 'Rani Durgavati Balidan Diwas', 'jabalpur'],
  ['08-15', 'Independence Day'],
  ['10-02', 'Gandhi Jayanti'],
  ['11-15', 'Birsa Munda Jayanti'],
  ['12-25', 'Christmas'],
];

/** The offsets are days from the Monday of the current week. */
type DemoRequest = [
  ageInDays: number,
  requester: StaffName,
  type: keyof typeof LEAVE_TYPES,
  startOffset: number,
  endOffset: number,
  status: LeaveStatus,
  reason: string,
];

const REQUESTS: DemoRequest[] = [
  [42, 'employee', 'casual', -32, -31, 'Cancelled', 'Bank work for the home loan.'],
  [28, 'employee', 'earned', -14, -11, 'Rejected', 'Family trip to Pachmarhi.'],
  [21, 'imran', 'medical', -13, -10, 'Approved', 'Viral fever, and the doctor advised rest.'],
  [16, 'employee', 'casual', -7, -5, 'Approved', 'My father has an eye operation.'],
  [9, 'official', 'casual', 24, 25, 'Approved', 'Annual function at my daughter’s school.'],
  [7, 'meena', 'casual', 7, 8, 'Approved', 'Engagement of my younger brother.'],
  [6, 'vikram', 'earned', 8, 10, 'Approved', 'Moving house within the city.'],
  [3, 'deepak', 'casual', 10, 11, 'Pending', 'Harvest work at the family farm.'],
  [2.5, 'suresh', 'medical', 21, 24, 'Pending', 'Knee treatment at the district hospital.'],
  [2, 'kavita', 'casual', 16, 17, 'Pending', 'Departmental examination in Bhopal.'],
  [0.04, 'employee', 'earned', 7, 9, 'Pending', 'Land registration at my home village.'],
];

function seedCalendar({ actAs, officeIds }: Directorate): void {
  const admin = actAs('admin', 60);
  for (const leaveType of Object.values(LEAVE_TYPES)) createLeaveType(admin, leaveType);
  const currentYear = getCurrentYear(actAs('admin'));
  for (const year of [currentYear - 1, currentYear, currentYear + 1]) {
    for (const [monthAndDay, name, office] of HOLIDAYS) {
      const officeId = office && officeIds[office];
      createHoliday(admin, { clientId: randomUUID(), date: `${year}-${monthAndDay}`, name, officeId });
    }
  }
}

function seedRequest({ actAs }: Directorate, monday: string, request: DemoRequest): void {
  const [ageInDays, requester, type, startOffset, endOffset, status, reason] = request;
  const id = randomUUID();
  const [startDate, endDate] = [addDays(monday, startOffset), addDays(monday, endOffset)];
  const leaveTypeId = LEAVE_TYPES[type].clientId;
  createLeaveRequest(actAs(requester, ageInDays), { clientId: id, leaveTypeId, startDate, endDate, reason });
  if (status === 'Pending') return;

  const approver = actAs(requester === 'official' ? 'statewideOfficial' : 'official', ageInDays - 1);
  if (status === 'Approved') approveLeaveRequest(approver, id);
  if (status === 'Rejected') rejectLeaveRequest(approver, id, 'Quarter-end royalty audit that week.');
  if (status === 'Cancelled') cancelLeaveRequest(actAs(requester, ageInDays - 1), id);
  for (const context of [approver, actAs(requester)]) markNotificationsRead(context, id);
}

export function seedLeave(directorate: Directorate): void {
  const { now, config } = directorate.actAs('admin');
  const today = toLocalDate(now, config.timeZone);
  const monday = addDays(today, -((getWeekdayIndex(today) + 6) % 7));
  seedCalendar(directorate);
  for (const request of REQUESTS) seedRequest(directorate, monday, request);
}

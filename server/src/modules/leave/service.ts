import type { RequestContext } from '../../context.ts';
import { listLeaveCharges } from '../../domain/leave.ts';
import { clampCaptureTime } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import { toLocalDate } from '../../time-zone.ts';
import { listHolidayDates } from '../holidays/queries.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { getRequestRow, getVisibleRequest } from './access.ts';
import { recordLeaveEvent } from './changes.ts';
import { toLeaveRequest } from './presentation.ts';
import { insertRequest, upsertCharges } from './queries.ts';
import type { LeaveRequest, NewLeaveRequest } from './schemas.ts';
import { assertNoOverlap, assertSufficientDays, assertValidPeriod, getActiveApproverId } from './validation.ts';

export function getLeaveRequest(context: RequestContext, requestId: string): LeaveRequest {
  return toLeaveRequest(context, getVisibleRequest(context, requestId));
}

function submitRequest(context: RequestContext, input: NewLeaveRequest): void {
  const { database, config, user, now } = context;
  const { clientId, leaveTypeId, startDate, endDate } = input;
  const createdAt = clampCaptureTime(input.capturedAt, now);
  assertValidPeriod(context, input, toLocalDate(createdAt, config.timeZone));
  const approverId = getActiveApproverId(context);
  assertNoOverlap(context, input);
  const charges = listLeaveCharges({ ...input, holidayDates: listHolidayDates(database, user.officeId, input) });
  if (charges.length === 0) {
    throw new ProblemError('NO_WORKING_DAYS', `startDate ${startDate} to endDate ${endDate} has no working day.`);
  }
  assertSufficientDays(context, { userId: user.id, leaveTypeId }, charges, 'available');

  insertRequest(database, {
    ...input,
    userId: user.id,
    officeId: user.officeId,
    approverId,
    createdAt,
    updatedAt: now,
  });
  upsertCharges(database, clientId, charges);
  recordLeaveEvent(context, getRequestRow(context, clientId), { type: 'applied', at: createdAt });
}

export function createLeaveRequest(context: RequestContext, input: NewLeaveRequest): Creation<LeaveRequest> {
  return writeOnce(context, {
    operation: 'createLeaveRequest',
    input,
    write: () => submitRequest(context, input),
    load: () => getLeaveRequest(context, input.clientId),
  });
}

import type { OperationContext } from '../../context.ts';
import { listLeaveCharges, sumDays } from '../../domain/leave.ts';
import { listHolidayDates } from '../holidays/queries.ts';
import type { HolidayFields } from '../holidays/schemas.ts';
import { changeRequestState } from './changes.ts';
import { listCharges, listRequestsCovering, upsertCharges, type LeaveRow } from './queries.ts';

function recountRequest(context: OperationContext, request: LeaveRow, holidayName: string): void {
  const { database } = context;
  const holidayDates = listHolidayDates(database, request.officeId, request);
  const recountedCharges = listLeaveCharges({ ...request, halfDay: request.halfDay === 1, holidayDates });
  // A withdrawn holiday can make the new count the higher one, and a recount never raises a charge.
  const charges = listCharges(database, request.id).map(({ year, days }) => ({
    year,
    days: Math.min(days, recountedCharges.find((charge) => charge.year === year)?.days ?? 0),
  }));
  const days = sumDays(charges);
  if (days === request.days) return;

  upsertCharges(database, request.id, charges);
  const status = days === 0 ? 'Cancelled' : request.status;
  changeRequestState(context, { ...request, days }, { status }, { type: 'recounted', text: holidayName });
}

/** Recounts the Pending and Approved requests that cover a stored holiday. Call inside its transaction. */
export function recountRequests(context: OperationContext, { date, name, officeId }: HolidayFields): void {
  for (const request of listRequestsCovering(context.database, date, officeId)) recountRequest(context, request, name);
}

import { randomUUID } from 'node:crypto';
import type { OperationContext, RequestContext } from '../../context.ts';
import { getYearRange } from '../../domain/leave.ts';
import { assertUnique, requireRecord } from '../../http/problems.ts';
import { getCurrentYear } from '../../time-zone.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { recountRequests } from '../leave/recount-service.ts';
import { assertActiveOffice } from '../offices/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import {
  findHoliday,
  findHolidayByKey,
  selectAllHolidays,
  selectOfficeHolidays,
  upsertHoliday,
  type StoredHoliday,
} from './queries.ts';
import type { Holiday, HolidayChanges, HolidayFields, NewHoliday } from './schemas.ts';
import type { UpsertOutcome } from '../../domain/imports.ts';

function saveHoliday(context: OperationContext, holiday: StoredHoliday): void {
  assertUnique('name', holiday.name, holiday.id, findHolidayByKey(context.database, holiday));
  upsertHoliday(context.database, holiday);
  if (holiday.active) recountRequests(context, holiday);
}

function addHoliday(context: OperationContext, id: string, { date, name, officeId }: HolidayFields): void {
  if (officeId) assertActiveOffice(context, officeId);
  saveHoliday(context, { id, date, name, officeId, active: true });
  recordAuditEvent(context, { action: 'holiday.created', targetId: id, targetLabel: name, details: { date } });
}

export function getHoliday(context: OperationContext, id: string): Holiday {
  return requireRecord(findHoliday(context.database, id), 'Holiday', id);
}

export function listHolidays(context: RequestContext, year = getCurrentYear(context)): Holiday[] {
  return selectOfficeHolidays(context.database, context.user.officeId, getYearRange(year));
}

export function listAllHolidays(context: OperationContext, year = getCurrentYear(context)): Holiday[] {
  return selectAllHolidays(context.database, getYearRange(year));
}

export function createHoliday(context: RequestContext, input: NewHoliday): Creation<Holiday> {
  return writeOnce(context, {
    operation: 'createHoliday',
    input,
    write: () => addHoliday(context, input.clientId, input),
    load: () => getHoliday(context, input.clientId),
  });
}

/** Corrects, withdraws or restores a holiday. The date that stops being a holiday raises no request's days. */
export function updateHoliday(context: OperationContext, id: string, changes: HolidayChanges): Holiday {
  return context.database.runInTransaction(() => {
    const currentHoliday = getHoliday(context, id);
    const holiday = { ...currentHoliday, ...changes };
    if (holiday.officeId && holiday.officeId !== currentHoliday.officeId) assertActiveOffice(context, holiday.officeId);
    saveHoliday(context, holiday);
    const details = describeChanges(currentHoliday, changes);
    recordAuditEvent(context, { action: 'holiday.updated', targetId: id, targetLabel: holiday.name, details });
    return getHoliday(context, id);
  });
}

/** Adds the holiday, or restores a withdrawn one, and recounts the requests that cover it. Call inside a transaction. */
export function ensureHoliday(context: OperationContext, fields: HolidayFields): UpsertOutcome {
  const existingHoliday = findHolidayByKey(context.database, fields);
  if (existingHoliday?.active) return 'unchanged';
  if (existingHoliday) {
    updateHoliday(context, existingHoliday.id, { active: true });
    return 'updated';
  }
  addHoliday(context, randomUUID(), fields);
  return 'created';
}

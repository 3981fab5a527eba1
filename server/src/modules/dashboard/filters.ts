import type { RequestContext } from '../../context.ts';
import { createFieldProblem } from '../../http/problems.ts';
import { toLocalDate } from '../../time-zone.ts';
import { getOffice } from '../offices/service.ts';
import type { DashboardQuery, DashboardRanges, RangeQuery } from './schemas.ts';
import { resolveOfficeFilter } from '../auth/permissions.ts';

export function assertRangeOrdered({ from, to }: RangeQuery): void {
  if (from && to && from > to) throw createFieldProblem('to', 'INVALID', `to (${to}) is before from (${from}).`);
}

/** Refuses an `officeId` that is outside the caller's scope or does not exist. */
export function assertOfficeVisible(context: RequestContext, { officeId }: DashboardQuery): void {
  if (!officeId) return;
  resolveOfficeFilter(context.user, officeId);
  getOffice(context, officeId);
}

/** `to` defaults to today and `from` to the first of that month. With neither, verifications cover today only. */
export function resolveRanges({ now, config }: RequestContext, query: RangeQuery): DashboardRanges {
  const { to = toLocalDate(now, config.timeZone), from = `${to.slice(0, 8)}01` } = query;
  const range = { from, to };
  assertRangeOrdered(range);
  return { range, verificationRange: query.from || query.to ? range : { from: to, to } };
}

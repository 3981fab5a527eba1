import type { RequestContext } from '../../context.ts';
import { ProblemError } from '../../http/problems.ts';
import { countPendingApprovals } from '../leave/list-service.ts';
import { assertOfficeVisible, resolveRanges } from './filters.ts';
import { selectOffices } from './queries.ts';
import type { Dashboard, DashboardOffice, DashboardQuery, OfficeComparison, RangeQuery } from './schemas.ts';

export async function getDashboard(context: RequestContext, query: DashboardQuery): Promise<Dashboard> {
  assertOfficeVisible(context, query);
  const ranges = resolveRanges(context, query);
  const figures = await context.reports.run(context, 'computeDashboard', { ...ranges, officeId: query.officeId });
  return { ...ranges, ...figures, pendingLeaveCount: countPendingApprovals(context) };
}

function assertStatewideScope({ user }: RequestContext): void {
  if (!user.hasStatewideScope) throw new ProblemError('FORBIDDEN', 'The caller does not have statewide scope.');
}

export function listDashboardOffices(context: RequestContext): { items: DashboardOffice[] } {
  assertStatewideScope(context);
  return { items: selectOffices(context.database).map(({ id, name }) => ({ id, name })) };
}

export async function getOfficeComparison(context: RequestContext, query: RangeQuery): Promise<OfficeComparison> {
  assertStatewideScope(context);
  const ranges = resolveRanges(context, query);
  return { ...ranges, offices: await context.reports.run(context, 'compareOffices', ranges) };
}

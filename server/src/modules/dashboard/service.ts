import { setImmediate } from 'node:timers/promises';
import type { RequestContext } from '../../context.ts';
import { addDays } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import { toLocalDate } from '../../time-zone.ts';
import { countBreakdowns } from '../breakdowns/queries.ts';
import { countGrievances } from '../grievances/list-queries.ts';
import { countPendingApprovals } from '../leave/list-service.ts';
import { assertOfficeVisible, resolveRanges } from './filters.ts';
import {
  selectInspectionFigures,
  selectOffices,
  selectResolutionFigures,
  selectVerificationFigures,
} from './queries.ts';
import type {
  DailyCount,
  Dashboard,
  DashboardOffice,
  DashboardQuery,
  DashboardRanges,
  Figures,
  OfficeComparison,
  OfficeFigures,
  RangeQuery,
} from './schemas.ts';
import { resolveOfficeFilter } from '../auth/permissions.ts';

const CHART_DAY_COUNT = 30;

/** Lets waiting requests run first. A year's figures take tens of milliseconds each while they are not cached. */
async function runInNextTurn<Result>(readFigures: () => Result): Promise<Result> {
  await setImmediate();
  return readFigures();
}

/** Each figure comes from the filter of the list that its tile opens, so the two cannot differ. */
async function computeFigures(
  context: RequestContext,
  ranges: DashboardRanges,
  officeId: string | undefined,
): Promise<Figures> {
  return {
    openGrievanceCount: countGrievances(context, { status: 'Open', officeId }),
    overdueGrievanceCount: countGrievances(context, { status: 'Overdue', officeId }),
    ...selectVerificationFigures(context, { ...ranges.verificationRange, officeId }),
    ...(await runInNextTurn(() => selectResolutionFigures(context, { ...ranges.range, officeId }))),
    ...(await runInNextTurn(() => selectInspectionFigures(context, { ...ranges.range, officeId }))),
  };
}

function countGrievancesByDay(context: RequestContext, officeId: string | undefined): DailyCount[] {
  const today = toLocalDate(context.now, context.config.timeZone);
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addDays(today, index + 1 - CHART_DAY_COUNT);
    return { date, count: countGrievances(context, { from: date, to: date, officeId }) };
  });
}

export async function getDashboard(context: RequestContext, query: DashboardQuery): Promise<Dashboard> {
  assertOfficeVisible(context, query);
  const { officeId } = query;
  const ranges = resolveRanges(context, query);
  return {
    ...ranges,
    ...(await computeFigures(context, ranges, officeId)),
    openGrievancesByStatus: {
      Submitted: countGrievances(context, { status: 'Submitted', officeId }),
      Assigned: countGrievances(context, { status: 'Assigned', officeId }),
      InProgress: countGrievances(context, { status: 'InProgress', officeId }),
      Reopened: countGrievances(context, { status: 'Reopened', officeId }),
    },
    pendingLeaveCount: countPendingApprovals(context),
    activeBreakdownCount: countBreakdowns(context.database, {
      status: 'Open',
      officeId: resolveOfficeFilter(context.user, officeId),
    }),
    grievancesByDay: countGrievancesByDay(context, officeId),
  };
}

function assertStatewideScope({ user }: RequestContext): void {
  if (!user.hasStatewideScope) throw new ProblemError('FORBIDDEN', 'The caller does not have statewide scope.');
}

export function listDashboardOffices(context: RequestContext): { items: DashboardOffice[] } {
  assertStatewideScope(context);
  return { items: selectOffices(context.database).map(({ id, name }) => ({ id, name })) };
}

/** A deactivated office is listed only while it has a figure to show. */
export async function getOfficeComparison(context: RequestContext, query: RangeQuery): Promise<OfficeComparison> {
  assertStatewideScope(context);
  const ranges = resolveRanges(context, query);
  const offices: OfficeFigures[] = [];
  for (const { id, name, active } of selectOffices(context.database)) {
    const figures = await computeFigures(context, ranges, id);
    if (active || Object.values(figures).some(Boolean)) offices.push({ id, name, ...figures });
  }
  return { ...ranges, offices };
}

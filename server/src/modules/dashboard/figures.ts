import type { ReadContext } from '../../context.ts';
import { addDays } from '../../domain/time.ts';
import { toLocalDate } from '../../time-zone.ts';
import { resolveOfficeFilter } from '../auth/permissions.ts';
import { countBreakdowns } from '../breakdowns/queries.ts';
import { countGrievances } from '../grievances/list-queries.ts';
import {
  selectInspectionFigures,
  selectOffices,
  selectResolutionFigures,
  selectVerificationFigures,
} from './queries.ts';
import type { DailyCount, Dashboard, DashboardRanges, Figures, OfficeFigures } from './schemas.ts';

const CHART_DAY_COUNT = 30;

interface FigureFilter extends DashboardRanges {
  officeId?: string;
}

/** Each figure comes from the filter of the list that its tile opens, so the two cannot differ. */
function computeFigures(context: ReadContext, { range, verificationRange, officeId }: FigureFilter): Figures {
  return {
    openGrievanceCount: countGrievances(context, { status: 'Open', officeId }),
    overdueGrievanceCount: countGrievances(context, { status: 'Overdue', officeId }),
    ...selectVerificationFigures(context, { ...verificationRange, officeId }),
    ...selectResolutionFigures(context, { ...range, officeId }),
    ...selectInspectionFigures(context, { ...range, officeId }),
  };
}

function countGrievancesByDay(context: ReadContext, officeId: string | undefined): DailyCount[] {
  const today = toLocalDate(context.now, context.config.timeZone);
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addDays(today, index + 1 - CHART_DAY_COUNT);
    return { date, count: countGrievances(context, { from: date, to: date, officeId }) };
  });
}

export function computeDashboard(
  context: ReadContext,
  filter: FigureFilter,
): Omit<Dashboard, keyof DashboardRanges | 'pendingLeaveCount'> {
  const { officeId } = filter;
  return {
    ...computeFigures(context, filter),
    openGrievancesByStatus: {
      Submitted: countGrievances(context, { status: 'Submitted', officeId }),
      Assigned: countGrievances(context, { status: 'Assigned', officeId }),
      InProgress: countGrievances(context, { status: 'InProgress', officeId }),
      Reopened: countGrievances(context, { status: 'Reopened', officeId }),
    },
    activeBreakdownCount: countBreakdowns(context.database, {
      status: 'Open',
      officeId: resolveOfficeFilter(context.user, officeId),
    }),
    grievancesByDay: countGrievancesByDay(context, officeId),
  };
}

/** A deactivated office is listed only while it has a figure to show. */
export function compareOffices(context: ReadContext, ranges: DashboardRanges): OfficeFigures[] {
  return selectOffices(context.database).flatMap(({ id, name, active }) => {
    const figures = computeFigures(context, { ...ranges, officeId: id });
    return active || Object.values(figures).some(Boolean) ? [{ id, name, ...figures }] : [];
  });
}

import type { RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { hasPermission } from '../auth/permissions.ts';
import { countGrievances, countOpenGrievancesByStatus, selectGrievancePage } from './list-queries.ts';
import { toGrievanceSummary } from './presentation.ts';
import type {
  GrievanceAttention,
  GrievanceCounts,
  GrievanceFilter,
  GrievanceOverview,
  GrievanceQuery,
  GrievanceStatus,
  GrievanceSummary,
} from './schemas.ts';

export function listGrievances(context: RequestContext, query: GrievanceQuery): Page<GrievanceSummary> {
  return mapPage(selectGrievancePage(context, query), (row) => toGrievanceSummary(context, row));
}

export function getGrievanceCounts(context: RequestContext, filter: GrievanceFilter): GrievanceCounts {
  const rows = countOpenGrievancesByStatus(context, filter);
  const getCount = (status: GrievanceStatus): number => rows.find((row) => row.status === status)?.count ?? 0;
  return {
    Open: rows.reduce((total, row) => total + row.count, 0),
    Overdue: rows.reduce((total, row) => total + row.overdueCount, 0),
    Submitted: getCount('Submitted'),
    Assigned: getCount('Assigned'),
    InProgress: getCount('InProgress'),
    Reopened: getCount('Reopened'),
    hasAny: selectGrievancePage(context, { limit: 1 }).items.length > 0,
  };
}

function findAttention(context: RequestContext, filter: GrievanceFilter): GrievanceAttention | null {
  const [oldestRow] = selectGrievancePage(context, { ...filter, limit: 1 }, 'ASC').items;
  return oldestRow ? { count: countGrievances(context, filter), oldest: toGrievanceSummary(context, oldestRow) } : null;
}

export function getGrievanceOverview(context: RequestContext): GrievanceOverview {
  const isHandler = hasPermission(context.user, 'grievances.handle');
  return {
    openCount: countGrievances(context, { status: 'Open' }),
    overdue: isHandler ? findAttention(context, { status: 'Overdue' }) : null,
    unassigned: isHandler ? findAttention(context, { status: 'Unassigned' }) : null,
    awaitingConfirmation: findAttention(context, { status: 'Resolved', view: 'mine' }),
  };
}

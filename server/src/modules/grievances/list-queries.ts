import type { ReadContext } from '../../context.ts';
import { toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { findRareMatches, MATCH_CONDITION } from '../../database/search.ts';
import { joinConditions } from '../../database/sql.ts';
import { GRIEVANCE_DUE_DAYS } from '../../domain/grievances.ts';
import { normalizeDigits } from '../../domain/text.ts';
import { addDuration, DAY_MS } from '../../domain/time.ts';
import { toInstantRange } from '../../time-zone.ts';
import { hasPermission } from '../auth/permissions.ts';
import { SUMMARY_COLUMNS, type GrievanceSummaryRow } from './queries.ts';
import type { GrievanceFilter, GrievanceQuery, GrievanceStatus } from './schemas.ts';

/** A set of grievances. Without `index`, SQLite would read one user's rows through the statewide index of a status. */
interface Source {
  condition: string;
  index?: string;
}

function getAssignedSource(condition: string): Source {
  return { condition: `assigned_to = @userId AND ${condition}`, index: 'grievances_by_assignee' };
}

function getOwnSource(condition: string): Source {
  return { condition: `raised_by = @userId AND ${condition}`, index: 'grievances_by_complainant' };
}

/**
 * The SQL form of `canViewGrievance`. The sets are disjoint and each is one range of an index, so a UNION ALL of them
 * reads only the rows of one page, where an OR would sort the whole office.
 */
function getScopeSources({ user }: ReadContext, view: GrievanceFilter['view']): Source[] {
  const isHandler = hasPermission(user, 'grievances.handle');
  if (view === 'mine' || !isHandler) return [getOwnSource('TRUE')];
  if (user.hasStatewideScope) return [view === 'assigned' ? getAssignedSource('TRUE') : { condition: 'TRUE' }];
  if (view === 'assigned') return [getAssignedSource('is_confidential = 0')];
  return [
    { condition: 'office_id = @userOfficeId AND is_confidential = 0' },
    getAssignedSource('office_id < @userOfficeId AND is_confidential = 0'),
    getAssignedSource('office_id > @userOfficeId AND is_confidential = 0'),
    getOwnSource('(is_confidential = 1 OR office_id <> @userOfficeId)'),
  ];
}

function hasResolutionRange({ resolvedFrom, resolvedTo }: GrievanceFilter): boolean {
  return Boolean(resolvedFrom || resolvedTo);
}

function getStatusCondition(filter: GrievanceFilter): string | undefined {
  const { status } = filter;
  // An open grievance has no resolution time. The unary plus keeps SQLite off the index of all Closed grievances.
  if (hasResolutionRange(filter) && status && status !== 'Resolved') {
    return status === 'Closed' ? '+status = @status' : 'FALSE';
  }
  if (status === 'Open') return 'is_open = 1';
  if (status === 'Overdue') return 'is_open = 1 AND created_at < @overdueBefore';
  if (status === 'Unassigned') return "is_open = 1 AND status IN ('Submitted', 'Reopened') AND raised_by <> @userId";
  return status && 'status = @status';
}

/** A reference has Latin digits, whereas a subject keeps the digits that were typed. */
function toSearchText(search: string): string {
  return /^[grv\d-]+$/i.test(normalizeDigits(search)) ? normalizeDigits(search) : search;
}

/** Returns a compound SELECT of `columns` from the grievances that match `filter` in the caller's scope. */
export function buildGrievanceSelection(
  context: ReadContext,
  columns: string,
  filter: GrievanceFilter,
  extraCondition?: string,
): { sql: string; parameters: object } {
  const search = toSearchText(filter.search ?? '');
  const matches = search && findRareMatches(context.database, 'grievance_search', search);
  const { timeZone } = context.config;
  const creation = toInstantRange(filter, timeZone);
  const resolution = toInstantRange({ from: filter.resolvedFrom, to: filter.resolvedTo }, timeZone);
  const conditions = joinConditions([
    // SQLite seeks by the first upper bound on a column, and a cursor is the tightest one.
    extraCondition,
    getStatusCondition(filter),
    filter.officeId && 'office_id = @officeId',
    filter.category && 'category = @category',
    filter.from && 'created_at >= @startTime',
    filter.to && 'created_at < @endTime',
    filter.resolvedFrom && 'resolved_at >= @resolvedStartTime',
    filter.resolvedTo && 'resolved_at < @resolvedEndTime',
    matches ? MATCH_CONDITION : search && "instr(lower(ref_no || ' ' || subject), lower(@search))",
  ]);
  return {
    sql: getScopeSources(context, filter.view)
      .map(({ condition, index }) => {
        const indexClause = matches ? 'NOT INDEXED' : index && `INDEXED BY ${index}`;
        return `SELECT ${columns} FROM grievances ${indexClause ?? ''} WHERE ${condition} AND ${conditions}`;
      })
      .join(' UNION ALL '),
    parameters: {
      ...filter,
      ...creation,
      resolvedStartTime: resolution.startTime,
      resolvedEndTime: resolution.endTime,
      userId: context.user.id,
      userOfficeId: context.user.officeId,
      overdueBefore: addDuration(context.now, -GRIEVANCE_DUE_DAYS * DAY_MS),
      search,
      matches,
    },
  };
}

export function selectGrievancePage(
  context: ReadContext,
  query: GrievanceQuery,
  direction: 'ASC' | 'DESC' = 'DESC',
): Page<GrievanceSummaryRow> {
  const sortColumn = hasResolutionRange(query) ? 'resolved_at' : 'created_at';
  const cursorCondition = query.cursor && `(${sortColumn}, sequence) < (@cursorValue, @cursorSequence)`;
  const { sql, parameters } = buildGrievanceSelection(
    context,
    `sequence, ${sortColumn} AS sort_value`,
    query,
    cursorCondition,
  );
  const rows = context.database.listRows<GrievanceSummaryRow & { sequence: number }>(
    `SELECT sequence, ${SUMMARY_COLUMNS}
     FROM (${sql} ORDER BY sort_value ${direction}, sequence ${direction} LIMIT +@rowLimit) AS page
     CROSS JOIN grievances USING (sequence)
     ORDER BY sort_value ${direction}, sequence ${direction}`,
    { ...parameters, ...toPageParameters(query) },
  );
  return toPage(rows, query, (row) => (sortColumn === 'resolved_at' && row.resolvedAt) || row.createdAt);
}

export function countGrievances(context: ReadContext, filter: GrievanceFilter): number {
  const { sql, parameters } = buildGrievanceSelection(context, '1', filter);
  return context.database.getRow<{ count: number }>(`SELECT count(*) AS count FROM (${sql})`, parameters).count;
}

export function countOpenGrievancesByStatus(
  context: ReadContext,
  filter: GrievanceFilter,
): { status: GrievanceStatus; count: number; overdueCount: number }[] {
  const { sql, parameters } = buildGrievanceSelection(context, 'status, created_at', { ...filter, status: 'Open' });
  return context.database.listRows(
    `SELECT status, count(*) AS count, sum(created_at < @overdueBefore) AS overdueCount FROM (${sql}) GROUP BY status`,
    parameters,
  );
}

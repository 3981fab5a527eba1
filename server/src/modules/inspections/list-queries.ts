import type { ReadContext } from '../../context.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import { toNameKey } from '../../domain/text.ts';
import { toLocalDate } from '../../time-zone.ts';
import { SUMMARY_COLUMNS, type InspectionSummaryRow } from './queries.ts';
import type { InspectionFilter, InspectionQuery } from './schemas.ts';

/** The SQL form of `canViewInspection`. The conditions are disjoint, and each has its own index. */
function getScopeConditions({ user }: ReadContext, view: InspectionFilter['view']): string[] {
  if (view === 'mine') return ['inspector_id = @userId'];
  if (user.hasStatewideScope) return ['TRUE'];
  return ['office_id = @userOfficeId', 'inspector_id = @userId AND office_id <> @userOfficeId'];
}

function getStatusCondition(status: InspectionFilter['status']): string | undefined {
  return status === 'Overdue' ? "status = 'Scheduled' AND effective_date < @today" : status && 'status = @status';
}

/**
 * Returns a compound SELECT of `columns` from the inspections that match `filter` in the caller's scope. With a status
 * filter, the indexes cover `effective_date`, `office_id` and `compliance_score`.
 */
export function buildInspectionSelection(
  context: ReadContext,
  columns: string,
  filter: InspectionFilter,
  extraCondition?: string,
): { sql: string; parameters: object } {
  const searchKey = toNameKey(filter.search ?? '');
  const conditions = joinConditions([
    getStatusCondition(filter.status),
    filter.officeId && 'office_id = @officeId',
    filter.from && 'effective_date >= @from',
    filter.to && 'effective_date <= @to',
    searchKey && 'instr(site_key, @searchKey)',
    extraCondition,
  ]);
  return {
    sql: getScopeConditions(context, filter.view)
      .map((scopeCondition) => `SELECT ${columns} FROM inspections WHERE ${scopeCondition} AND ${conditions}`)
      .join(' UNION ALL '),
    parameters: {
      ...filter,
      userId: context.user.id,
      userOfficeId: context.user.officeId,
      today: toLocalDate(context.now, context.config.timeZone),
      searchKey,
    },
  };
}

/** Work that is still to do is listed earliest first, and everything else newest first. */
export function selectInspectionPage(context: ReadContext, query: InspectionQuery): Page<InspectionSummaryRow> {
  const isAscending = query.status === 'Scheduled' || query.status === 'Overdue';
  const [direction, comparison] = isAscending ? ['ASC', '>'] : ['DESC', '<'];
  const cursorCondition = query.cursor && `(effective_date, sequence) ${comparison} (@cursorValue, @cursorSequence)`;
  const { sql, parameters } = buildInspectionSelection(context, 'sequence, effective_date', query, cursorCondition);
  const rows = context.database.listRows<InspectionSummaryRow & { sequence: number; effectiveDate: string }>(
    `SELECT sequence, page.effective_date AS effectiveDate, ${SUMMARY_COLUMNS}
     FROM (${sql} ORDER BY effective_date ${direction}, sequence ${direction} LIMIT +@rowLimit) AS page
     CROSS JOIN inspections USING (sequence)
     ORDER BY page.effective_date ${direction}, sequence ${direction}`,
    { ...parameters, ...toPageParameters(query) },
  );
  const page = toPage(rows, query, (row) => row.effectiveDate);
  return mapPage(page, ({ effectiveDate, ...summary }) => summary);
}

export function countInspections(context: ReadContext, filter: InspectionFilter): number {
  const { sql, parameters } = buildInspectionSelection(context, '1', filter);
  return context.database.getRow<{ count: number }>(`SELECT count(*) AS count FROM (${sql})`, parameters).count;
}

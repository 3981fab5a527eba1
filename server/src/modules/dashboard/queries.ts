import type { ReadContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { DAY_MS, SECOND_MS } from '../../domain/time.ts';
import { getScopeCondition } from '../etp/access.ts';
import { buildGrievanceSelection } from '../grievances/list-queries.ts';
import { buildInspectionSelection } from '../inspections/list-queries.ts';
import type { DashboardOffice, DashboardQuery, Figures } from './schemas.ts';

const DAY_SECONDS = DAY_MS / SECOND_MS;

export function selectResolutionFigures(
  context: ReadContext,
  { from, to, officeId }: DashboardQuery,
): Pick<Figures, 'resolvedGrievanceCount' | 'averageResolutionDays'> {
  const filter = { resolvedFrom: from, resolvedTo: to, officeId };
  const { sql, parameters } = buildGrievanceSelection(context, 'resolution_seconds', filter);
  return context.database.getRow(
    `SELECT count(*) AS resolvedGrievanceCount,
       round(avg(resolution_seconds) * 10 / ${DAY_SECONDS}) / 10 AS averageResolutionDays
     FROM (${sql})`,
    parameters,
  );
}

export function selectInspectionFigures(
  context: ReadContext,
  query: DashboardQuery,
): Pick<Figures, 'completedInspectionCount' | 'complianceRate'> {
  const { sql, parameters } = buildInspectionSelection(context, 'compliance_score', { ...query, status: 'Completed' });
  return context.database.getRow(
    `SELECT count(*) AS completedInspectionCount, round(avg(compliance_score)) AS complianceRate FROM (${sql})`,
    parameters,
  );
}

/** Names every office, so that the primary key yields the dates of the range and no others. */
export function selectVerificationFigures(
  { database, user }: ReadContext,
  query: DashboardQuery,
): Pick<Figures, 'validVerificationCount' | 'invalidVerificationCount'> {
  return database.getRow(
    `SELECT coalesce(sum(valid_count), 0) AS validVerificationCount,
       coalesce(sum(invalid_count), 0) AS invalidVerificationCount
     FROM office_daily_verification_counts
     WHERE ${getScopeCondition(user, 'scope')} AND local_date BETWEEN @from AND @to
       AND office_id ${query.officeId ? '= @officeId' : 'IN (SELECT id FROM offices)'}`,
    { ...query, userOfficeId: user.officeId },
  );
}

/** Includes deactivated offices, whose records still count towards the state's totals. */
export function selectOffices(database: Database): (DashboardOffice & { active: number })[] {
  return database.listRows('SELECT id, name, active FROM offices ORDER BY name');
}

import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { DAY_MS, SECOND_MS } from '../../domain/time.ts';
import { buildGrievanceSelection } from '../grievances/list-queries.ts';
import { buildInspectionSelection } from '../inspections/list-queries.ts';
import type { DashboardOffice, DashboardQuery, Figures } from './schemas.ts';

const DAY_SECONDS = DAY_MS / SECOND_MS;

export function selectResolutionFigures(
  context: RequestContext,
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
  context: RequestContext,
  query: DashboardQuery,
): Pick<Figures, 'completedInspectionCount' | 'complianceRate'> {
  const { sql, parameters } = buildInspectionSelection(context, 'compliance_score', { ...query, status: 'Completed' });
  return context.database.getRow(
    `SELECT count(*) AS completedInspectionCount, round(avg(compliance_score)) AS complianceRate FROM (${sql})`,
    parameters,
  );
}

/** Includes deactivated offices, whose records still count towards the state's totals. */
export function selectOffices(database: Database): (DashboardOffice & { active: number })[] {
  return database.listRows('SELECT id, name, active FROM offices ORDER BY name');
}

import type { RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { MAX_SCHEDULE_LENGTH } from '../../domain/inspections.ts';
import { toLocalDate } from '../../time-zone.ts';
import { searchOfficials } from '../users/official-queries.ts';
import type { Official } from '../users/schemas.ts';
import { countInspections, selectInspectionPage } from './list-queries.ts';
import { toInspection, toInspectionSummary } from './presentation.ts';
import { countScheduledInspections, listScheduledInspections } from './queries.ts';
import type {
  Inspection,
  InspectionAttention,
  InspectionFilter,
  InspectionOverview,
  InspectionQuery,
  InspectionSite,
  InspectionSummary,
} from './schemas.ts';
import { listOfficeSites } from './site-queries.ts';

export function listInspections(context: RequestContext, query: InspectionQuery): Page<InspectionSummary> {
  return mapPage(selectInspectionPage(context, query), (row) => toInspectionSummary(context, row));
}

export function getInspectionSchedule(context: RequestContext): { items: Inspection[] } {
  const rows = listScheduledInspections(context.database, context.user.id, MAX_SCHEDULE_LENGTH);
  return { items: rows.map((row) => toInspection(context, row)) };
}

export function listInspectors({ database, user }: RequestContext, search: string | undefined): { items: Official[] } {
  return { items: searchOfficials(database, { search, preferredOfficeId: user.officeId }) };
}

export function listInspectionSites(context: RequestContext): { items: InspectionSite[] } {
  return { items: listOfficeSites(context) };
}

function findAttention(context: RequestContext, filter: InspectionFilter): InspectionAttention | null {
  const [earliest] = listInspections(context, { ...filter, limit: 1 }).items;
  return earliest ? { count: countInspections(context, filter), earliest } : null;
}

export function getInspectionOverview(context: RequestContext): InspectionOverview {
  const today = toLocalDate(context.now, context.config.timeZone);
  return {
    scheduledCount: countScheduledInspections(context.database, context.user.id),
    overdue: findAttention(context, { view: 'mine', status: 'Overdue' }),
    dueToday: findAttention(context, { view: 'mine', status: 'Scheduled', from: today, to: today }),
  };
}

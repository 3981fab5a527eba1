import type { ReadContext } from '../../context.ts';
import { toInstantRange } from '../../time-zone.ts';
import {
  countBreakdowns,
  selectBreakdownPage,
  type BreakdownFilter,
  type BreakdownRow,
} from '../breakdowns/queries.ts';
import type { DashboardQuery } from '../dashboard/schemas.ts';
import type { ExportSource } from './source.ts';
import { resolveOfficeFilter } from '../auth/permissions.ts';

function toBreakdownFilter({ user, config }: ReadContext, filter: DashboardQuery): BreakdownFilter {
  return { officeId: resolveOfficeFilter(user, filter.officeId), ...toInstantRange(filter, config.timeZone) };
}

export const breakdownSource: ExportSource<BreakdownRow> = {
  sheetName: 'Breakdowns',
  countRecords: (context, filter) => countBreakdowns(context.database, toBreakdownFilter(context, filter)),
  selectPage: (context, query) =>
    selectBreakdownPage(context.database, { ...query, ...toBreakdownFilter(context, query) }),
  columns: [
    { header: 'Vehicle', getValue: (row) => row.vehicleRegNo },
    { header: 'Reported', format: 'dateTime', getValue: (row) => row.createdAt },
    { header: 'Office', format: 'office', getValue: (row) => row.officeId },
    { header: 'Driver', getValue: (row) => row.driverName },
    { header: 'Issue', width: 12, getValue: (row) => row.issueType },
    { header: 'Description', width: 50, getValue: (row) => row.description },
    { header: 'Location', width: 32, getValue: (row) => row.locationText },
    { header: 'Latitude', format: 'number', width: 12, getValue: (row) => row.lat },
    { header: 'Longitude', format: 'number', width: 12, getValue: (row) => row.lng },
    { header: 'Odometer km', format: 'number', width: 14, getValue: (row) => row.odometer },
    { header: 'Status', width: 14, getValue: (row) => row.status },
    { header: 'Helper', getValue: (row) => row.helperName },
    { header: 'Dispatched', format: 'dateTime', getValue: (row) => row.dispatchedAt },
    { header: 'Resolved', format: 'dateTime', getValue: (row) => row.resolvedAt },
  ],
};

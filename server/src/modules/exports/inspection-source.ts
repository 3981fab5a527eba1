import { mapPage } from '../../database/paging.ts';
import { requireRecord } from '../../http/problems.ts';
import { countInspections, selectInspectionPage } from '../inspections/list-queries.ts';
import { findInspection, type InspectionRow } from '../inspections/queries.ts';
import type { Inspection } from '../inspections/schemas.ts';
import type { ExportSource } from './source.ts';

function listFailedItems(row: InspectionRow): string {
  const checklist: Inspection['checklist'] = JSON.parse(row.checklist);
  return checklist
    .filter(({ result }) => result === 'fail')
    .map(({ item }) => item)
    .join('; ');
}

export const inspectionSource: ExportSource<InspectionRow> = {
  sheetName: 'Inspections',
  countRecords: countInspections,
  selectPage(context, query) {
    // SQLite seeks by one upper bound only, so `to` follows the cursor.
    const page = selectInspectionPage(context, { ...query, to: query.cursor?.sortValue ?? query.to });
    return mapPage(page, ({ id }) => requireRecord(findInspection(context.database, id), 'Inspection', id));
  },
  columns: [
    { header: 'Site', width: 36, getValue: (row) => row.siteName },
    { header: 'Site type', width: 12, getValue: (row) => row.siteType },
    { header: 'Office', format: 'office', getValue: (row) => row.officeId },
    { header: 'Inspector', getValue: (row) => row.inspectorName },
    { header: 'Scheduled', format: 'date', width: 12, getValue: (row) => row.scheduledDate },
    { header: 'Status', width: 12, getValue: (row) => row.status },
    { header: 'Completed', format: 'dateTime', getValue: (row) => row.completedAt },
    { header: 'Score', format: 'number', width: 8, getValue: (row) => row.complianceScore },
    { header: 'Failed items', width: 50, getValue: listFailedItems },
    { header: 'Remarks', width: 50, getValue: (row) => row.remarks },
    { header: 'Follow-up', format: 'date', width: 12, getValue: (row) => row.followUpDate },
    { header: 'Latitude', format: 'number', width: 12, getValue: (row) => row.findingsLat ?? row.lat },
    { header: 'Longitude', format: 'number', width: 12, getValue: (row) => row.findingsLng ?? row.lng },
  ],
};

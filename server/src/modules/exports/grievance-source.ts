import { mapPage } from '../../database/paging.ts';
import { requireRecord } from '../../http/problems.ts';
import { countGrievances, selectGrievancePage } from '../grievances/list-queries.ts';
import { findGrievance, type GrievanceRow } from '../grievances/queries.ts';
import type { ExportSource } from './source.ts';

export const grievanceSource: ExportSource<GrievanceRow> = {
  sheetName: 'Grievances',
  countRecords: countGrievances,
  selectPage: (context, query) =>
    mapPage(selectGrievancePage(context, query), ({ id }) =>
      requireRecord(findGrievance(context.database, id), 'Grievance', id),
    ),
  columns: [
    { header: 'Reference', getValue: (row) => row.refNo },
    { header: 'Received', format: 'dateTime', getValue: (row) => row.createdAt },
    { header: 'Office', format: 'office', getValue: (row) => row.officeId },
    { header: 'Raised by', getValue: (row) => row.raisedByName },
    { header: 'Category', width: 12, getValue: (row) => row.category },
    { header: 'Subject', width: 40, getValue: (row) => row.subject },
    { header: 'Description', width: 60, getValue: (row) => row.description },
    { header: 'Confidential', width: 13, getValue: (row) => (row.isConfidential ? 'Yes' : 'No') },
    { header: 'Status', width: 12, getValue: (row) => row.status },
    { header: 'Assigned to', getValue: (row) => row.assignedToName },
    { header: 'Resolved', format: 'dateTime', getValue: (row) => row.resolvedAt },
    { header: 'Resolution note', width: 40, getValue: (row) => row.resolutionNote },
  ],
};

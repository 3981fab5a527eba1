import { MAX_IMPORT_BYTES } from '../../domain/imports.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { XLSX_CONTENT_TYPE } from '../../spreadsheets/xlsx-writer.ts';
import { importParamsSchema, importQuerySchema, importResultSchema } from './schemas.ts';
import { createTemplate, importFile } from './service.ts';

const tag = 'Imports';

export const importRoutes: Route[] = [
  defineRoute({
    operationId: 'importFile',
    summary: 'Create and update records from a CSV or XLSX file, or only count the changes',
    tag,
    method: 'post',
    path: '/admin/imports/{kind}',
    access: ['admin.manage'],
    params: importParamsSchema,
    query: importQuerySchema,
    upload: { maxBytes: MAX_IMPORT_BYTES },
    response: importResultSchema,
    handler: (context, { params, query, file }) =>
      importFile(context, { kind: params.kind, file, isDryRun: query.dryRun ?? false }),
  }),
  defineRoute({
    operationId: 'getImportTemplate',
    summary: 'Get an empty workbook with the columns of a kind',
    tag,
    method: 'get',
    path: '/admin/imports/{kind}/template',
    access: ['admin.manage'],
    params: importParamsSchema,
    response: { contentType: XLSX_CONTENT_TYPE },
    handler: (_context, { params }) => createTemplate(params.kind),
  }),
];

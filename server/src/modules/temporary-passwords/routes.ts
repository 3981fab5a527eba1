import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { XLSX_CONTENT_TYPE } from '../../spreadsheets/xlsx-writer.ts';
import { issueOfficePasswords } from './service.ts';

export const temporaryPasswordRoutes: Route[] = [
  defineRoute({
    operationId: 'issueOfficePasswords',
    summary: "Issue temporary passwords to the office's users who have never signed in",
    tag: 'Users',
    method: 'post',
    path: '/admin/offices/{id}/temporary-passwords',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: { contentType: XLSX_CONTENT_TYPE },
    handler: (context, { params }) => issueOfficePasswords(context, params.id),
  }),
];

import { createPageSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { checklistTemplateSchema, templateChangesSchema, templateParamsSchema } from './schemas.ts';
import { getTemplate, listTemplates, updateTemplate } from './service.ts';

const tag = 'ChecklistTemplates';

export const checklistTemplateRoutes: Route[] = [
  defineRoute({
    operationId: 'listChecklistTemplates',
    summary: 'List the checklist of each site type, for recording findings',
    tag,
    method: 'get',
    path: '/checklist-templates',
    access: ['inspections.manage'],
    response: createPageSchema(checklistTemplateSchema),
    handler: (context) => listTemplates(context),
  }),
  defineRoute({
    operationId: 'listAdminChecklistTemplates',
    summary: 'List the checklist of each site type, for editing',
    tag,
    method: 'get',
    path: '/admin/checklist-templates',
    access: ['admin.manage'],
    response: createPageSchema(checklistTemplateSchema),
    handler: (context) => listTemplates(context),
  }),
  defineRoute({
    operationId: 'getChecklistTemplate',
    summary: 'Get the checklist of a site type',
    tag,
    method: 'get',
    path: '/admin/checklist-templates/{id}',
    access: ['admin.manage'],
    params: templateParamsSchema,
    response: checklistTemplateSchema,
    handler: (context, { params }) => getTemplate(context, params.id),
  }),
  defineRoute({
    operationId: 'updateChecklistTemplate',
    summary: 'Replace the items of a checklist. Completed inspections keep their own copy',
    tag,
    method: 'patch',
    path: '/admin/checklist-templates/{id}',
    access: ['admin.manage'],
    params: templateParamsSchema,
    body: templateChangesSchema,
    response: checklistTemplateSchema,
    handler: (context, { params, body }) => updateTemplate(context, params.id, body),
  }),
];

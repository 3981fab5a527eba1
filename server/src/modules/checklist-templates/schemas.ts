import { z } from 'zod';
import { CHECKLIST_ITEM_LENGTH, MAX_TEMPLATE_ITEM_COUNT, SITE_TYPES } from '../../domain/inspections.ts';
import { createTextSchema } from '../../http/fields.ts';

export const siteTypeSchema = z.enum(SITE_TYPES).meta({ id: 'SiteType' });

export const templateItemSchema = z
  .object({
    item: z.string(),
    hindiItem: z.string().optional().meta({ description: 'Shown instead of `item` to users who read Hindi.' }),
  })
  .meta({ id: 'ChecklistTemplateItem' });

export const checklistTemplateSchema = z
  .object({ id: siteTypeSchema, siteType: siteTypeSchema, items: z.array(templateItemSchema) })
  .meta({ id: 'ChecklistTemplate', description: 'Each site type has exactly one, whose id is the site type.' });

export const itemFieldsSchema = z.object({
  item: createTextSchema(CHECKLIST_ITEM_LENGTH),
  hindiItem: createTextSchema({ ...CHECKLIST_ITEM_LENGTH, min: 0 }).optional(),
});

export const templateParamsSchema = z.object({ id: siteTypeSchema });
export const templateChangesSchema = z.object({ items: z.array(itemFieldsSchema).min(1).max(MAX_TEMPLATE_ITEM_COUNT) });

export type SiteType = z.output<typeof siteTypeSchema>;
export type ChecklistTemplate = z.output<typeof checklistTemplateSchema>;
export type TemplateChanges = z.output<typeof templateChangesSchema>;

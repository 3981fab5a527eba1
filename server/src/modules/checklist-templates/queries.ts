import type { Database } from '../../database/database.ts';
import type { ChecklistTemplate, SiteType } from './schemas.ts';

export function selectTemplate(database: Database, siteType: SiteType): ChecklistTemplate {
  const sql = 'SELECT items FROM checklist_templates WHERE site_type = @siteType';
  return { id: siteType, siteType, items: JSON.parse(database.getRow<{ items: string }>(sql, { siteType }).items) };
}

export function updateTemplateItems(database: Database, { siteType, items }: ChecklistTemplate): void {
  database.run('UPDATE checklist_templates SET items = @items WHERE site_type = @siteType', {
    siteType,
    items: JSON.stringify(items),
  });
}

import type { OperationContext } from '../../context.ts';
import { toSinglePage, type Page } from '../../database/paging.ts';
import { SITE_TYPES } from '../../domain/inspections.ts';
import { toNameKey } from '../../domain/text.ts';
import { createFieldProblem } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { selectTemplate, updateTemplateItems } from './queries.ts';
import type { ChecklistTemplate, SiteType, TemplateChanges } from './schemas.ts';

export function getTemplate(context: OperationContext, siteType: SiteType): ChecklistTemplate {
  return selectTemplate(context.database, siteType);
}

export function listTemplates(context: OperationContext): Page<ChecklistTemplate> {
  return toSinglePage(SITE_TYPES.map((siteType) => getTemplate(context, siteType)));
}

/** A repeated item would count twice in the score. */
function assertDistinctItems({ items }: TemplateChanges): void {
  const keys = items.map(({ item }) => toNameKey(item));
  const repeatedIndex = keys.findIndex((key, index) => keys.indexOf(key) !== index);
  if (repeatedIndex !== -1) {
    const field = `items.${repeatedIndex}.item`;
    throw createFieldProblem(field, 'ALREADY_EXISTS', `${field} repeats an earlier item.`);
  }
}

export function updateTemplate(
  context: OperationContext,
  siteType: SiteType,
  changes: TemplateChanges,
): ChecklistTemplate {
  assertDistinctItems(changes);
  return context.database.runInTransaction(() => {
    const currentTemplate = getTemplate(context, siteType);
    const template = { ...currentTemplate, ...changes };
    updateTemplateItems(context.database, template);
    recordAuditEvent(context, {
      action: 'checklistTemplate.updated',
      targetId: siteType,
      targetLabel: siteType,
      details: describeChanges(currentTemplate, changes),
    });
    return template;
  });
}

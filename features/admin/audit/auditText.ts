import type { TFunction } from 'i18next';
import type { TextContext } from '@/features/modules/types';
import { auditActions } from '@/i18n/en/audit';
import type { AuditAction, AuditDetail, AuditEvent } from '@/services/api/generated';
import { formatCount, joinDetails } from '@/utils/text';

const DATE_FIELDS = ['date', 'startDate', 'endDate', 'from', 'to'];

/** The fields whose values are codes, and the texts that translate them. */
const TEXT_PREFIX_BY_FIELD: Record<string, string> = {
  roles: 'roles',
  kind: 'audit.kinds',
  status: 'fleet.breakdownStatus',
};

export const AUDIT_ACTIONS = Object.entries(auditActions).flatMap(([subject, verbs]) =>
  Object.keys(verbs).map((verb) => `${subject}.${verb}` as AuditAction),
);

/** A newer server may send a name that this release does not know, which is then shown as it is. */
function translateName(t: TFunction, prefix: string, name: string): string {
  return t(`${prefix}.${name}`, { defaultValue: name });
}

function formatValue(field: string, value: AuditDetail['value'], context: TextContext): string {
  const { t, dates } = context;
  if (value === null || value === '') return t('common.none');
  if (typeof value === 'boolean') return t(value ? 'admin.yes' : 'admin.no');
  if (typeof value === 'number') return field.endsWith('Count') ? formatCount(value) : `${value}`;
  if (Array.isArray(value)) return value.map((item) => formatValue(field, item, context)).join(', ');
  if (DATE_FIELDS.includes(field)) return dates.formatDate(value);
  const prefix = TEXT_PREFIX_BY_FIELD[field];
  return prefix ? translateName(t, prefix, value) : value;
}

function describeValue({ field, previousValue, value }: AuditDetail, context: TextContext): string {
  const text = formatValue(field, value, context);
  if (previousValue === undefined) return text;
  if (!Array.isArray(previousValue) || !Array.isArray(value))
    return `${formatValue(field, previousValue, context)} → ${text}`;

  const listChanges = (items: string[], otherItems: string[], sign: string): string[] =>
    items.filter((item) => !otherItems.includes(item)).map((item) => `${sign} ${formatValue(field, item, context)}`);
  const changes = [...listChanges(value, previousValue, '+'), ...listChanges(previousValue, value, '−')];
  return changes.join('; ') || context.t('audit.reordered');
}

export function describeDetail(detail: AuditDetail, context: TextContext): string {
  return `${translateName(context.t, 'admin.fields', detail.field)}: ${describeValue(detail, context)}`;
}

export function describeAction({ action }: AuditEvent, t: TFunction): string {
  return translateName(t, 'auditActions', action);
}

export function describeTarget({ action, targetLabel, accountHolderName }: AuditEvent, t: TFunction): string {
  if (action === 'checklistTemplate.updated') return translateName(t, 'inspections.siteTypes', targetLabel);
  if (action === 'export.created') return translateName(t, 'audit.kinds', targetLabel);
  if (action === 'passes.received') return t('audit.passCount', { count: Number(targetLabel) });
  if (action === 'auth.signInFailed' && !targetLabel) return t('audit.unknownLogin');
  return joinDetails(accountHolderName, targetLabel);
}

import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { toInstantRange } from '../../time-zone.ts';
import { findReferencedName, selectAuditPage } from './list-queries.ts';
import type { AuditDetail, AuditEvent, AuditQuery } from './schemas.ts';

type AuditValue = AuditDetail['value'];
type StoredValue = Exclude<AuditValue, string[]> | (string | object)[];
/** An entry of `describeChanges`, or a plain value. */
type StoredDetail = { from?: StoredValue; to?: StoredValue } | StoredValue;

function toDetail(database: Database, field: string, detail: StoredDetail): AuditDetail {
  function resolveValue(value: StoredValue = null): AuditValue {
    // A checklist item is an object with one text per language.
    if (Array.isArray(value))
      return value.map((item) => (typeof item === 'string' ? item : Object.values(item).join(' / ')));
    return typeof value === 'string' ? (findReferencedName(database, field, value) ?? value) : value;
  }
  if (typeof detail !== 'object' || detail === null || Array.isArray(detail)) {
    return { field, value: resolveValue(detail) };
  }
  return { field, previousValue: resolveValue(detail.from), value: resolveValue(detail.to) };
}

export function listAuditEvents({ database, config }: RequestContext, query: AuditQuery): Page<AuditEvent> {
  return mapPage(selectAuditPage(database, { ...query, ...toInstantRange(query, config.timeZone) }), (row) => ({
    ...row,
    details: Object.entries<StoredDetail>(JSON.parse(row.details)).map(([field, detail]) =>
      toDetail(database, field, detail),
    ),
  }));
}

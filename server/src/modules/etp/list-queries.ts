import type { Actor, ReadContext } from '../../context.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { MATCH_CONDITION } from '../../database/search.ts';
import { joinConditions } from '../../database/sql.ts';
import { toRegistrationKey } from '../../domain/registrations.ts';
import { toInstantRange } from '../../time-zone.ts';
import { getScopeCondition } from './access.ts';
import {
  toVerificationRecord,
  VERIFICATION_COLUMNS,
  type VerificationRecord,
  type VerificationRow,
} from './queries.ts';
import type { VerificationCounts, VerificationFilter, VerificationQuery, VerificationRange } from './schemas.ts';
import { findSearchCandidates, findScanEnd } from './search-queries.ts';

function getScopeParameters(user: Actor): object {
  return { userOfficeId: user.officeId, userCheckpostId: user.checkpostId };
}

/** SQLite chooses a partial index only if a condition repeats its literal WHERE clause. */
function getVerdictCondition(verdict: VerificationFilter['verdict']): string | undefined {
  if (verdict === 'Verified') return "verdict = 'Verified'";
  if (verdict === 'Invalid') return "verdict <> 'Verified'";
  if (verdict === 'NotFound') return "verdict <> 'Verified' AND verdict = 'NotFound'";
  return verdict && "verdict <> 'Verified' AND verdict = 'Flagged'";
}

/** Returns the verifications that match `query` in the caller's scope, by descending capture time. */
export function selectVerificationPage(context: ReadContext, query: VerificationQuery): Page<VerificationRecord> {
  const { user, config, database } = context;
  const searchKey = toRegistrationKey(query.search ?? '');
  const matches = searchKey && findSearchCandidates(database, searchKey);
  const { startTime, endTime: rangeEnd } = toInstantRange(query, config.timeZone);
  const scanEnd = searchKey && !matches && findScanEnd(database, searchKey);
  const [endTime] = [rangeEnd, scanEnd].filter(Boolean).sort();
  const conditions = joinConditions([
    getScopeCondition(user, query.view),
    query.officeId && 'office_id = @officeId',
    query.from && 'at >= @startTime',
    // SQLite seeks by one upper bound only, and a cursor is the tighter one.
    query.cursor ? '(at, sequence) < (@cursorValue, @cursorSequence)' : endTime && 'at < @endTime',
    getVerdictCondition(query.verdict),
    query.reviewStatus && 'review_status = @reviewStatus',
    matches && MATCH_CONDITION,
    searchKey && 'instr(search_key, @searchKey)',
  ]);
  const rows = database.listRows<VerificationRow & { sequence: number }>(
    `SELECT sequence, ${VERIFICATION_COLUMNS} FROM verifications WHERE sequence IN (
       SELECT sequence FROM verifications ${matches ? 'NOT INDEXED' : ''} WHERE ${conditions}
       ORDER BY at DESC, sequence DESC LIMIT +@rowLimit
     ) ORDER BY at DESC, sequence DESC`,
    {
      ...query,
      ...getScopeParameters(user),
      ...toPageParameters(query),
      startTime,
      endTime,
      searchKey,
      matches,
    },
  );
  return mapPage(
    toPage(rows, query, (row) => row.at),
    toVerificationRecord,
  );
}

export function countVerifications({ database, user }: ReadContext, range: VerificationRange): VerificationCounts {
  const conditions = joinConditions([
    getScopeCondition(user, range.view),
    range.officeId && 'office_id = @officeId',
    range.from && 'local_date >= @from',
    range.to && 'local_date <= @to',
  ]);
  return database.getRow(
    `SELECT coalesce(sum(verification_count) FILTER (WHERE verdict = 'Verified'), 0) AS Verified,
       coalesce(sum(verification_count) FILTER (WHERE verdict = 'Flagged'), 0) AS Flagged,
       coalesce(sum(verification_count) FILTER (WHERE verdict = 'NotFound'), 0) AS NotFound
     FROM verification_daily_counts WHERE ${conditions}`,
    { ...range, ...getScopeParameters(user) },
  );
}

export function countOpenReviews({ database, user }: ReadContext): number {
  return database.getRow<{ count: number }>(
    `SELECT coalesce(sum(review_count), 0) AS count FROM open_review_counts WHERE ${getScopeCondition(user, 'scope')}`,
    getScopeParameters(user),
  ).count;
}

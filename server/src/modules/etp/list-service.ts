import type { OperationContext, RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { addDays } from '../../domain/time.ts';
import { toLocalDate } from '../../time-zone.ts';
import { hasPermission } from '../auth/permissions.ts';
import { toVerification } from './access.ts';
import { countOpenReviews, countVerifications, selectVerificationPage } from './list-queries.ts';
import type { VerificationRecord } from './queries.ts';
import type { EtpOverview, Verification, VerificationCounts, VerificationQuery, VerificationRange } from './schemas.ts';
import { indexNewVerifications } from './search-queries.ts';

/** Three years of 100 checkposts take about 60 ms to sum, so a range of more days is summed in the report process. */
const MAX_INLINE_DAY_COUNT = 31;

/** Text that thousands of passes share takes about 100 ms to find, which is too long for the event loop. */
function searchVerifications(context: RequestContext, query: VerificationQuery): Promise<Page<VerificationRecord>> {
  while (indexNewVerifications(context.database));
  return context.reports.run(context, 'selectVerificationPage', query);
}

export async function listVerifications(
  context: RequestContext,
  query: VerificationQuery,
): Promise<Page<Verification>> {
  const page = query.search ? await searchVerifications(context, query) : selectVerificationPage(context, query);
  return mapPage(page, (record) => toVerification(context.user, record));
}

/** An absent bound of `range` is today. */
export async function getVerificationCounts(
  context: RequestContext,
  range: VerificationRange,
): Promise<VerificationCounts> {
  const today = toLocalDate(context.now, context.config.timeZone);
  const boundedRange = { ...range, from: range.from ?? today, to: range.to ?? today };
  return boundedRange.to < addDays(boundedRange.from, MAX_INLINE_DAY_COUNT)
    ? countVerifications(context, boundedRange)
    : context.reports.run(context, 'countVerifications', boundedRange);
}

function countCheckpostVerificationsToday(context: RequestContext): number {
  const today = toLocalDate(context.now, context.config.timeZone);
  const counts = countVerifications(context, { view: 'checkpost', from: today, to: today });
  return counts.Verified + counts.Flagged + counts.NotFound;
}

export function getEtpOverview(context: RequestContext): EtpOverview | null {
  const isOperator = hasPermission(context.user, 'etp.verify');
  const isOfficial = hasPermission(context.user, 'etp.review');
  if (!isOperator && !isOfficial) return null;
  return {
    checkpostCountToday: isOperator ? countCheckpostVerificationsToday(context) : null,
    openReviewCount: isOfficial ? countOpenReviews(context) : null,
  };
}

/** Runs each minute, so that a search has little to catch up on. */
export function indexVerifications({ database }: OperationContext): boolean {
  return indexNewVerifications(database);
}

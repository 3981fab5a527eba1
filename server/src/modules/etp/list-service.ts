import type { OperationContext, RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { toLocalDate } from '../../time-zone.ts';
import { hasPermission } from '../auth/permissions.ts';
import { toVerification } from './access.ts';
import { countOpenReviews, countVerifications, selectVerificationPage } from './list-queries.ts';
import type { EtpOverview, Verification, VerificationCounts, VerificationQuery, VerificationRange } from './schemas.ts';
import { indexNewVerifications } from './search-queries.ts';

export function listVerifications(context: RequestContext, query: VerificationQuery): Page<Verification> {
  return mapPage(selectVerificationPage(context, query), (record) => toVerification(context.user, record));
}

/** An absent bound of `range` is today. */
export function getVerificationCounts(context: RequestContext, range: VerificationRange): VerificationCounts {
  const today = toLocalDate(context.now, context.config.timeZone);
  return countVerifications(context, { ...range, from: range.from ?? today, to: range.to ?? today });
}

function countCheckpostVerificationsToday(context: RequestContext): number {
  const counts = getVerificationCounts(context, { view: 'checkpost' });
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

import type { Actor, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { hasPermission, isOfficeInScope } from '../auth/permissions.ts';
import { findVerification, type VerificationRecord } from './queries.ts';
import type { Verification, VerificationRange } from './schemas.ts';

function isReviewer(user: Actor, verification: VerificationRecord): boolean {
  return hasPermission(user, 'etp.review') && isOfficeInScope(user, verification.officeId);
}

/** Nobody closes the review of their own verification. */
export function canReview(user: Actor, verification: VerificationRecord): boolean {
  return isReviewer(user, verification) && verification.operatorId !== user.id;
}

export function toVerification(user: Actor, verification: VerificationRecord): Verification {
  const isReviewable = verification.reviewStatus === 'Open' && canReview(user, verification);
  return { ...verification, allowedActions: isReviewable ? ['review'] : [] };
}

export function getVisibleVerification({ database, user }: RequestContext, id: string): VerificationRecord {
  const verification = requireRecord(findVerification(database, id), 'Verification', id);
  const isOperatorRecord = verification.operatorId === user.id || verification.checkpostId === user.checkpostId;
  if (isReviewer(user, verification) || (isOperatorRecord && hasPermission(user, 'etp.verify'))) return verification;
  throw new ProblemError('FORBIDDEN', `Verification ${id} is outside the caller's scope.`);
}

/** Returns the SQL condition of a list's scope. It needs the parameters `@userOfficeId` and `@userCheckpostId`. */
export function getScopeCondition(user: Actor, view: VerificationRange['view']): string {
  const isCheckpostView = view ? view === 'checkpost' : !hasPermission(user, 'etp.review');
  const permission = isCheckpostView ? 'etp.verify' : 'etp.review';
  if (!hasPermission(user, permission)) {
    throw new ProblemError('FORBIDDEN', `view=${view} needs the permission ${permission}.`);
  }
  if (isCheckpostView) return 'checkpost_id = @userCheckpostId';
  return user.hasStatewideScope ? 'TRUE' : 'office_id = @userOfficeId';
}

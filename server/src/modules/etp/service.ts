import type { RequestContext } from '../../context.ts';
import { PENDING_CHECK_DELAY_MS } from '../../domain/etp.ts';
import { addDuration, clampCaptureTime, DAY_MS } from '../../domain/time.ts';
import { createFieldProblem, ProblemError } from '../../http/problems.ts';
import { toLocalDate } from '../../time-zone.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { listResponsibleOfficialIds } from '../users/official-queries.ts';
import { canReview, getVisibleVerification, toVerification } from './access.ts';
import { notifyAboutVerification, publishReviewUpdate } from './changes.ts';
import { findLastIntakeTime, findPass, markPassUsed } from './pass-queries.ts';
import { findPastCheckpostId } from './posting-queries.ts';
import { findLatestFlag, hasFlagOnPass, insertVerification, markReviewClosed } from './queries.ts';
import type { NewVerification, Observation, VerdictPreview, Verification } from './schemas.ts';
import { assessObservation, listReviewReasons } from './verdict.ts';

export function previewVerdict({ database, now }: RequestContext, observation: Observation): VerdictPreview {
  const pass = findPass(database, observation.passNo);
  return {
    ...assessObservation(pass, observation, now),
    recentFlag: findLatestFlag(database, observation.seenVehicleRegNo, addDuration(now, -DAY_MS)) ?? null,
    passesLastReceivedAt: pass ? null : (findLastIntakeTime(database) ?? null),
  };
}

export function getVerification(context: RequestContext, id: string): Verification {
  return toVerification(context.user, getVisibleVerification(context, id));
}

function reportReviewEntry(context: RequestContext, input: NewVerification): void {
  const verification = getVisibleVerification(context, input.clientId);
  const { verdict, at, officeId, operatorId } = verification;
  publishReviewUpdate(context, verification);
  if (verdict === 'Flagged') {
    const officialIds = listResponsibleOfficialIds(context.database, officeId, operatorId);
    notifyAboutVerification(context, verification, 'verificationFlagged', officialIds);
  }
  const isPendingCheck = input.isPendingCheck || context.now > addDuration(at, PENDING_CHECK_DELAY_MS);
  if (isPendingCheck && verdict !== 'Verified') {
    // Without an acting user, because notifyUsers skips that user.
    notifyAboutVerification({ ...context, user: undefined }, verification, `pendingCheck${verdict}`, [operatorId]);
  }
}

function recordVerification(context: RequestContext, input: NewVerification): void {
  const { database, config, user, now } = context;
  const { passNo, remark = '' } = input;
  const at = clampCaptureTime(input.capturedAt, now);
  const checkpostId = findPastCheckpostId(database, user.id, at) ?? user.checkpostId;
  if (!checkpostId) throw new ProblemError('NO_CHECKPOST', `User ${user.id} is not posted to a checkpost.`);
  if (input.isFlaggedByOperator && !remark) {
    throw createFieldProblem('remark', 'REQUIRED', 'isFlaggedByOperator needs a remark.');
  }
  const assessment = assessObservation(findPass(database, passNo), input, at);
  const isVerified = assessment.verdict === 'Verified';
  const hasEarlierFlag = isVerified && hasFlagOnPass(database, passNo);
  const reviewReasons = listReviewReasons(assessment, { receivedAt: now, hasEarlierFlag });
  insertVerification(database, {
    ...assessment,
    id: input.clientId,
    checkpostId,
    operatorId: user.id,
    localDate: toLocalDate(at, config.timeZone),
    receivedAt: now,
    remark,
    reviewReasons,
  });
  if (isVerified) markPassUsed(database, { passNo, at, checkpostId });
  if (reviewReasons.length > 0) reportReviewEntry(context, input);
}

export function createVerification(context: RequestContext, input: NewVerification): Creation<Verification> {
  return writeOnce(context, {
    operation: 'createVerification',
    input,
    write: () => recordVerification(context, input),
    load: () => getVerification(context, input.clientId),
  });
}

export function closeReview(context: RequestContext, id: string, note: string): Verification {
  const { database, user, now } = context;
  return database.runInTransaction(() => {
    const currentVerification = getVisibleVerification(context, id);
    if (!canReview(user, currentVerification)) {
      throw new ProblemError('FORBIDDEN', `Verification ${id} needs an official in scope other than its operator.`);
    }
    if (currentVerification.reviewStatus !== 'Open') {
      throw new ProblemError('INVALID_STATE', `Verification ${id} has no open review.`);
    }
    markReviewClosed(database, { id, reviewedBy: user.id, reviewedAt: now, note });
    const verification = getVerification(context, id);
    recordAuditEvent(context, { action: 'verification.reviewed', targetId: id, targetLabel: verification.passNo });
    notifyAboutVerification(context, verification, 'verificationReviewed', [verification.operatorId]);
    publishReviewUpdate(context, verification);
    return verification;
  });
}

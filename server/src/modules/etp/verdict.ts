import { isQuantityExceeded } from '../../domain/etp.ts';
import { toRegistrationKey } from '../../domain/registrations.ts';
import { addDuration, HOUR_MS } from '../../domain/time.ts';
import type { TransitPass } from './pass-schemas.ts';
import type { Assessment, Observation, ReviewReason, VerdictReason } from './schemas.ts';

const LATE_RECEIPT_MS = 72 * HOUR_MS;

function listFailedChecks(pass: TransitPass, observation: Observation, at: string): VerdictReason[] {
  const { seenVehicleRegNo, observedQuantityTonnes } = observation;
  const reasons: VerdictReason[] = [];
  if (pass.status === 'Cancelled') reasons.push('PASS_CANCELLED');
  if (pass.status === 'Expired' || at > pass.validUntil) reasons.push('PASS_EXPIRED');
  if (pass.status === 'Used') reasons.push('ALREADY_USED');
  if (toRegistrationKey(seenVehicleRegNo) !== toRegistrationKey(pass.vehicleRegNo)) reasons.push('VEHICLE_MISMATCH');
  if (observedQuantityTonnes && isQuantityExceeded(observedQuantityTonnes, pass.quantityTonnes)) {
    reasons.push('QUANTITY_EXCEEDED');
  }
  return reasons;
}

/** Judges what the operator saw at the instant `at`. The operator's flag can only turn Verified into Flagged. */
export function assessObservation(pass: TransitPass | undefined, observation: Observation, at: string): Assessment {
  const { passNo, seenVehicleRegNo, observedQuantityTonnes = null, isFlaggedByOperator } = observation;
  const failedChecks = pass ? listFailedChecks(pass, observation, at) : [];
  const computedVerdict = !pass ? 'NotFound' : failedChecks.length > 0 ? 'Flagged' : 'Verified';
  return {
    passNo,
    seenVehicleRegNo,
    observedQuantityTonnes,
    at,
    pass: pass ?? null,
    computedVerdict,
    verdict: isFlaggedByOperator && computedVerdict === 'Verified' ? 'Flagged' : computedVerdict,
    reasons: isFlaggedByOperator ? [...failedChecks, 'OPERATOR_FLAG'] : failedChecks,
  };
}

/** Returns why an official must look at the result. The capture time comes from a phone, hence the receipt checks. */
export function listReviewReasons(
  { pass, verdict, at }: Assessment,
  { receivedAt, hasEarlierFlag }: { receivedAt: string; hasEarlierFlag: boolean },
): ReviewReason[] {
  if (!pass) return ['NOT_FOUND'];
  if (verdict === 'Flagged') return ['FLAGGED'];
  const reasons: ReviewReason[] = [];
  if (hasEarlierFlag) reasons.push('FOLLOWED_FLAG');
  if (receivedAt > pass.validUntil) reasons.push('RECEIVED_AFTER_EXPIRY');
  if (receivedAt > addDuration(at, LATE_RECEIPT_MS)) reasons.push('RECEIVED_LATE');
  return reasons;
}

import { useWatch, type Control } from 'react-hook-form';
import { CODE_LENGTH } from '@domain/limits';
import { toRegistrationKey } from '@domain/registrations';
import { normalizeCode } from '@domain/text';
import { api, type TransitPass, type VerdictPreview } from '@/services/api/generated';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import type { VerificationValues } from './outboxKinds';
import { parseQuantity } from './quantity';
import { useUncachedRequest } from './useUncachedRequest';

const TYPING_DELAY_MS = 300;
/** A registration shorter than the one on the pass is probably unfinished, and would flash a false mismatch. */
const UNFINISHED_REGISTRATION_DELAY_MS = 3000;

export interface PreviewState {
  /** `unavailable` means that the phone is offline or that the request failed. */
  status: 'blank' | 'incomplete' | 'loading' | 'unavailable' | 'notFound' | 'ready';
  pass?: TransitPass;
  preview?: VerdictPreview;
  passesLastReceivedAt?: string;
}

function isValidCode(code: string): boolean {
  return code.length >= CODE_LENGTH.min && code.length <= CODE_LENGTH.max;
}

/** Looks the pass up as soon as it has a number, and asks for a verdict once the form is complete. */
export function useVerdictPreview(control: Control<VerificationValues>): PreviewState {
  const isOnline = useAppSelector(selectIsOnline);
  const [passText, registrationText, quantityText] = useWatch({
    control,
    name: ['passNo', 'seenVehicleRegNo', 'observedQuantityTonnes'],
  });
  const passNo = normalizeCode(passText);
  const seenVehicleRegNo = normalizeCode(registrationText);
  const observedQuantityTonnes = parseQuantity(quantityText);
  const isQuantityValid = observedQuantityTonnes !== undefined || quantityText.trim() === '';
  const isComplete = isValidCode(passNo) && isValidCode(seenVehicleRegNo) && isQuantityValid;

  const lookup = useUncachedRequest(
    api.endpoints.getPass,
    isValidCode(passNo) ? { passNo } : undefined,
    TYPING_DELAY_MS,
  );
  const isUnfinished =
    toRegistrationKey(seenVehicleRegNo).length < toRegistrationKey(lookup?.data?.vehicleRegNo ?? '').length;
  const verdict = useUncachedRequest(
    api.endpoints.previewVerdict,
    isComplete ? { body: { passNo, seenVehicleRegNo, observedQuantityTonnes } } : undefined,
    isUnfinished ? UNFINISHED_REGISTRATION_DELAY_MS : TYPING_DELAY_MS,
  );

  const pass = lookup?.data;
  const preview = verdict?.data;
  if (!isValidCode(passNo)) return { status: 'blank' };
  if (preview?.pass) return { status: 'ready', pass: preview.pass, preview };
  if (preview) return { status: 'notFound', preview, passesLastReceivedAt: preview.passesLastReceivedAt ?? undefined };
  if (!isOnline || verdict?.error) return { status: 'unavailable', pass };
  if (lookup?.error?.code === 'NOT_FOUND') {
    return { status: 'notFound', passesLastReceivedAt: lookup.error.parameters?.passesLastReceivedAt?.toString() };
  }
  if (isComplete) return { status: isUnfinished ? 'incomplete' : 'loading', pass };
  if (lookup?.error) return { status: 'unavailable' };
  return { status: pass ? 'incomplete' : 'loading', pass };
}

import { normalizeCode } from '@domain/text';
import { api, type Verification } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import type { OutboxKind } from '../outbox/types';
import { MODULE_APPEARANCE } from './appearances';
import { parseQuantity } from './quantity';

export interface VerificationValues {
  passNo: string;
  seenVehicleRegNo: string;
  /** As typed. Blank means not weighed. */
  observedQuantityTonnes: string;
  remark: string;
  isFlaggedByOperator: boolean;
  /** No verdict was on screen when the operator recorded it. */
  isPendingCheck: boolean;
}

export function describeTruck({ passNo, seenVehicleRegNo }: Pick<Verification, 'passNo' | 'seenVehicleRegNo'>): string {
  return joinDetails(normalizeCode(passNo), normalizeCode(seenVehicleRegNo));
}

export const verificationKind: OutboxKind<VerificationValues, Verification> = {
  ...MODULE_APPEARANCE,
  name: 'verification',
  isProtected: true,
  isObservation: true,
  send: ({ id, createdAt, payload }) =>
    startMutation(api.endpoints.createVerification, {
      body: {
        ...payload,
        observedQuantityTonnes: parseQuantity(payload.observedQuantityTonnes),
        clientId: id,
        capturedAt: createdAt,
      },
    }),
  describe: (values, { t }) => ({ title: t('etp.check'), summary: describeTruck(values) }),
  getEditPath: () => '/etp',
};

import { QUANTITY_TOLERANCE_PERCENT } from '@domain/etp';
import { MINUTE_MS } from '@domain/time';
import type { TransitPass, VerdictPreview, VerdictReason } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { TextContext } from '../modules/types';
import { compareQuantities } from './quantity';

/** The fields that a preview and a recorded verification share. */
export type Assessment = Omit<VerdictPreview, 'recentFlag' | 'passesLastReceivedAt'>;

/** The words for one rule's result. The server decides the result. */
export interface Check {
  title: string;
  value: string;
}

function formatTimeLeft(at: string, validUntil: string, { t }: TextContext): string {
  const minuteCount = Math.floor((Date.parse(validUntil) - Date.parse(at)) / MINUTE_MS);
  const hours = Math.floor(minuteCount / 60);
  if (hours >= 48) return t('etp.checks.daysLeft', { days: Math.floor(hours / 24) });
  return t(hours > 0 ? 'etp.checks.hoursLeft' : 'etp.checks.minutesLeft', { hours, minutes: minuteCount % 60 });
}

export function listPassedChecks(assessment: Assessment, pass: TransitPass, context: TextContext): Check[] {
  const { t } = context;
  const { at, observedQuantityTonnes } = assessment;
  const checks: Check[] = [
    { title: t('etp.checks.active'), value: t('etp.checks.notUsed') },
    { title: t('etp.checks.valid'), value: formatTimeLeft(at, pass.validUntil, context) },
    { title: t('etp.checks.vehicle'), value: pass.vehicleRegNo },
  ];
  if (observedQuantityTonnes === null) return checks;
  const quantityCheck = {
    title: t('etp.checks.quantity', { tolerance: QUANTITY_TOLERANCE_PERCENT }),
    value: t('etp.checks.difference', compareQuantities(observedQuantityTonnes, pass.quantityTonnes)),
  };
  return [...checks, quantityCheck];
}

export function describeReason(reason: VerdictReason, assessment: Assessment, { t, dates }: TextContext): Check {
  const { pass, observedQuantityTonnes, at } = assessment;
  if (reason === 'ALREADY_USED' && pass?.usedAt) {
    return {
      title: t('etp.checks.usedAt', { checkpost: pass.usedAtCheckpostName }),
      value: dates.formatDateTime(pass.usedAt),
    };
  }
  if (reason === 'QUANTITY_EXCEEDED' && pass && observedQuantityTonnes) {
    const comparison = compareQuantities(observedQuantityTonnes, pass.quantityTonnes);
    return {
      title: t('etp.checks.quantityOver', comparison),
      value: t('etp.checks.overTolerance', { ...comparison, tolerance: QUANTITY_TOLERANCE_PERCENT }),
    };
  }
  const isPastValidity = reason === 'PASS_EXPIRED' && pass && at > pass.validUntil;
  return {
    title: t(`etp.reasons.${reason}`),
    value: isPastValidity ? t('etp.checks.validUntil', { time: dates.formatDateTime(pass.validUntil) }) : '',
  };
}

export function summarizeReasons(assessment: Assessment, context: TextContext): string {
  return joinDetails(...assessment.reasons.map((reason) => describeReason(reason, assessment, context).title));
}

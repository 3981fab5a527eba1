import type { TFunction } from 'i18next';
import type { BreakdownSummary, OpenBreakdown } from '@/services/api/generated';

/** Says how far the help for an open report has come. */
export function describeProgress(t: TFunction, { status, etaNote }: OpenBreakdown): string {
  if (status === 'Dispatched') return t('fleet.progress.dispatched', { etaNote });
  return t(status === 'Acknowledged' ? 'fleet.progress.acknowledged' : 'fleet.progress.reported');
}

/** A report that was closed without being resolved was withdrawn by its driver. */
export function describeStatus(t: TFunction, { status, resolvedAt }: BreakdownSummary): string {
  return t(status === 'Closed' && resolvedAt === null ? 'fleet.withdrawn' : `fleet.breakdownStatus.${status}`);
}

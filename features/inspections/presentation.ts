import type { TFunction } from 'i18next';
import { countResults } from '@domain/inspections';
import type { ChecklistTemplateItem, InspectionStatusFilter, InspectionSummary } from '@/services/api/generated';

/** Overdue is derived on the phone, so that a cached inspection becomes overdue without a connection. */
export function getDisplayedStatus(
  { status, scheduledDate }: InspectionSummary,
  today: string,
): InspectionStatusFilter {
  return status === 'Scheduled' && scheduledDate < today ? 'Overdue' : status;
}

export function getItemText({ item, hindiItem }: ChecklistTemplateItem, language: string): string {
  return (language === 'hi' && hindiItem) || item;
}

export function formatScore(score: number | null): string {
  return score === null ? '—' : String(score);
}

export function describeScore(t: TFunction, checklist: { result: string }[]): string {
  const { pass, fail } = countResults(checklist);
  return pass + fail === 0 ? t('inspections.noScore') : t('inspections.scoreBasis', { pass, total: pass + fail });
}

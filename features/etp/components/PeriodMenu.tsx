import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@domain/time';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { useDateFormatter } from '@/hooks/useDateFormatter';

/** Inclusive local dates. Without them, the period is unlimited. */
export interface Period {
  from?: string;
  to?: string;
}

export function PeriodMenu({ period, onChange }: { period: Period; onChange(period: Period): void }): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDateRange } = useDateFormatter();
  const today = getToday();
  const presets: { label: string; period: Period }[] = [
    { label: t('common.today'), period: { from: today, to: today } },
    { label: t('etp.history.yesterday'), period: { from: addDays(today, -1), to: addDays(today, -1) } },
    { label: t('etp.history.lastDays', { dayCount: 7 }), period: { from: addDays(today, -6), to: today } },
    { label: t('etp.history.lastDays', { dayCount: 30 }), period: { from: addDays(today, -29), to: today } },
    { label: t('etp.history.allDates'), period: {} },
  ];
  const currentChoice = presets.find(
    (preset) => preset.period.from === period.from && preset.period.to === period.to,
  ) ?? {
    label: formatDateRange(period.from ?? today, period.to ?? today),
    period,
  };
  const choices = presets.includes(currentChoice) ? presets : [currentChoice, ...presets];
  return (
    <FilterMenu
      label={t('etp.history.period')}
      options={choices.map(({ label }) => ({ value: label, label }))}
      value={currentChoice.label}
      onChange={(label) => onChange(choices.find((choice) => choice.label === label)?.period ?? period)}
    />
  );
}

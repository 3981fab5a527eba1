import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import { Button, ButtonRow } from '@/components/forms/Button';
import { DateField } from '@/components/forms/DateField';
import { FilterChips } from '@/components/forms/FilterChips';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DateRange } from '@/services/api/generated';
import { DEFAULT_PERIOD, getPeriodRange, PRESETS, type Period, type Preset } from '../period';

interface RangeSheetProps {
  initialRange: DateRange | undefined;
  onChange(period: Period): void;
  onClose(): void;
}

function RangeSheet({ initialRange, onChange, onClose }: RangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useDateFormatter().getToday();
  const { control, handleSubmit } = useForm<DateRange>({ defaultValues: initialRange ?? { from: '', to: today } });
  const applyRange = handleSubmit((range) => onChange({ period: 'custom', ...range }));
  const footer = (
    <ButtonRow>
      {initialRange && (
        <Button variant="outline" label={t('dashboard.clearRange')} onPress={() => onChange(DEFAULT_PERIOD)} />
      )}
      <Button label={t('dashboard.applyRange')} onPress={applyRange} />
    </ButtonRow>
  );
  return (
    <BottomSheet
      title={t('dashboard.rangeTitle')}
      message={t('dashboard.rangeMessage')}
      footer={footer}
      onClose={onClose}
    >
      <DateField control={control} name="from" label={t('dashboard.from')} maxDate={today} />
      <DateField
        control={control}
        name="to"
        label={t('dashboard.to')}
        maxDate={today}
        validate={(to, { from }) => (to < from ? t('dashboard.rangeReversed') : undefined)}
      />
    </BottomSheet>
  );
}

/** No chip is selected in the default period, to which a second tap on a preset returns. */
export function PeriodFilter({ period, onChange }: { period: Period; onChange(period: Period): void }): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectChip(value: Preset | 'custom'): void {
    if (value === 'custom') setIsSheetOpen(true);
    else onChange(value === period.period ? DEFAULT_PERIOD : { period: value });
  }

  function applyPeriod(newPeriod: Period): void {
    setIsSheetOpen(false);
    onChange(newPeriod);
  }

  return (
    <>
      <FilterChips<Preset | 'custom'>
        label={t('dashboard.period')}
        options={[
          ...PRESETS.map((value) => ({ value, label: t(`dashboard.periods.${value}`) })),
          { value: 'custom', label: t('dashboard.periods.custom'), icon: Calendar2Line },
        ]}
        value={period.period === 'default' ? undefined : period.period}
        onChange={selectChip}
      />
      {isSheetOpen && (
        <RangeSheet
          initialRange={getPeriodRange(period, getToday())}
          onChange={applyPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

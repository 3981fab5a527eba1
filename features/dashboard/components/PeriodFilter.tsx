import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import { Button } from '@/components/forms/Button';
import { DateField } from '@/components/forms/DateField';
import { FilterChips } from '@/components/forms/FilterChips';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DateRange } from '@/services/api/generated';
import { getPeriodRange, PRESETS, type Period } from '../period';

interface RangeSheetProps {
  initialRange: DateRange | undefined;
  onApply(range: DateRange): void;
  onClose(): void;
}

function RangeSheet({ initialRange, onApply, onClose }: RangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useDateFormatter().getToday();
  const { control, handleSubmit } = useForm<DateRange>({ defaultValues: initialRange ?? { from: '', to: today } });
  return (
    <BottomSheet
      title={t('dashboard.rangeTitle')}
      message={t('dashboard.rangeMessage')}
      onClose={onClose}
      footer={<Button label={t('dashboard.applyRange')} onPress={handleSubmit(onApply)} />}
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

export function PeriodFilter({ period, onChange }: { period: Period; onChange(period: Period): void }): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyRange(range: DateRange): void {
    setIsSheetOpen(false);
    onChange({ period: 'custom', ...range });
  }

  return (
    <>
      <FilterChips<Period['period']>
        label={t('dashboard.period')}
        options={[
          ...PRESETS.map((value) => ({ value, label: t(`dashboard.periods.${value}`) })),
          { value: 'custom', label: t('dashboard.periods.custom'), icon: Calendar2Line },
        ]}
        value={period.period}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : onChange({ period: value }))}
      />
      {isSheetOpen && (
        <RangeSheet
          initialRange={getPeriodRange(period, getToday())}
          onApply={applyRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import { FilterButton } from '@/components/forms/FilterMenu';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/services/ServicesContext';

interface DateFilterProps {
  /** The last date to show. Undefined means today. */
  date: string | undefined;
  onChange(date: string | undefined): void;
}

export function DateFilter({ date, onChange }: DateFilterProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const { formatDate, getToday } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(selectedDate: string): void {
    setIsPickerOpen(false);
    onChange(selectedDate < getToday() ? selectedDate : undefined);
  }

  const label = date ? t('audit.untilDate', { date: formatDate(date) }) : t('audit.untilToday');
  return (
    <>
      <FilterButton icon={Calendar2Line} label={label} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DatePicker
          label={t('admin.fields.date')}
          date={date ?? getToday()}
          maxDate={getToday()}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

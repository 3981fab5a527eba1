import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/forms/Button';
import { BottomSheet } from '@/components/layout/BottomSheet';
import type { DatePickerProps } from '@/services/device/types';

export function BrowserDatePicker({ label, date, minDate, maxDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(date);
  return (
    <BottomSheet
      title={label}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onSelect(value)} />}
    >
      <input
        type="date"
        aria-label={label}
        min={minDate}
        max={maxDate}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
    </BottomSheet>
  );
}

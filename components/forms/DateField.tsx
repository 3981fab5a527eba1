import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '../display/Icon';
import { Field, InputFrame, InputText } from './Field';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';
import { useChoiceController, type ChoiceFieldProps } from './useChoiceController';

interface DateFieldProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  minDate?: string;
  maxDate?: string;
  /** Called after the form value changed. */
  onSelect?(date: string): void;
}

/** Holds a `YYYY-MM-DD` date, or the empty string. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactNode {
  const { label, note, hint, minDate, maxDate, isOptional, onSelect } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const { formatWeekdayDate, getToday } = useDateFormatter();
  const { field, fieldState, attachField } = useChoiceController({ requiredMessage: t('common.chooseDate'), ...props });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = field.value ? formatWeekdayDate(field.value) : t('common.choose');
  const initialDate = minDate && minDate > getToday() ? minDate : getToday();

  function selectDate(date: string): void {
    setIsPickerOpen(false);
    field.onChange(date);
    onSelect?.(date);
  }

  return (
    <Field ref={attachField} label={label} note={note} hint={hint} error={fieldState.error?.message}>
      <Touchable aria-label={`${label}: ${text}`} onPress={() => setIsPickerOpen(true)}>
        <InputFrame isFocused={isPickerOpen} hasError={fieldState.invalid}>
          <InputText isPlaceholder={!field.value}>{text}</InputText>
          <Icon icon={Calendar2Line} color="primary" />
        </InputFrame>
      </Touchable>
      {isOptional && field.value ? <TextButton label={t('common.clearDate')} onPress={() => selectDate('')} /> : null}
      {isPickerOpen && (
        <DatePicker
          label={label}
          date={field.value || initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

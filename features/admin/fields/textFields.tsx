import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LEAVE_QUOTA_DAYS } from '@domain/leave';
import { NAME_LENGTH, PHONE_PATTERN } from '@domain/limits';
import { normalizeCode } from '@domain/text';
import type { InputProps } from '@/components/forms/Input';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { translateFieldError } from '@/i18n/errorMessages';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Returns NaN for text that is not a decimal number, the empty string included. */
export function parseNumber(text: string): number {
  const normalizedText = normalizeCode(text).replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function parseOptionalNumber(text: string): number | null {
  return text.trim() ? parseNumber(text) : null;
}

/** Returns the props with which a field's return key moves to the field `nextName`. */
export function getNextFieldProps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  nextName: Path<Values>,
): Pick<InputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) };
}

export function NameField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField limit={NAME_LENGTH} autoCapitalize="words" autoCorrect={false} returnKeyType="done" {...props} />;
}

export function PhoneField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('admin.fields.phone')}
      note={t('admin.optional')}
      isOptional
      keyboardType="phone-pad"
      validate={(text) => (PHONE_PATTERN.test(normalizeCode(text)) ? undefined : t('admin.invalidPhone'))}
      {...props}
    />
  );
}

interface NumberFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  min: number;
  max: number;
  /** Accepts whole and half numbers only. */
  isDayCount?: boolean;
}

export function NumberField<Values extends FieldValues>({
  min,
  max,
  isDayCount,
  ...props
}: NumberFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  function findError(text: string): string | undefined {
    const value = parseNumber(text);
    if (Number.isNaN(value)) return t('admin.invalidNumber');
    if (value < min) return translateFieldError(t, { code: 'TOO_SMALL', limit: min });
    if (value > max) return translateFieldError(t, { code: 'TOO_LARGE', limit: max });
    return isDayCount && !Number.isInteger(value * 2) ? t('admin.invalidDayCount') : undefined;
  }
  return <TextField keyboardType="decimal-pad" validate={findError} {...props} />;
}

export function DayCountField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <NumberField min={0} max={MAX_LEAVE_QUOTA_DAYS} isDayCount {...props} />;
}

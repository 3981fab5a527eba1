import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LengthLimit } from '@domain/limits';
import { countCharacters } from '@domain/text';
import { translateFieldError } from '@/i18n/errorMessages';
import { spacing } from '@/theme/dimensions';
import { Icon, type IconComponent } from '../display/Icon';
import { Field, InputFrame, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

/** Binds a field to a react-hook-form value. */
export interface FormFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values>;
  name: Path<Values>;
  isOptional?: boolean;
  /** Replaces the general message for an empty value. */
  requiredMessage?: string;
}

export interface TextFieldProps<Values extends FieldValues> extends FormFieldProps<Values>, Omit<InputProps, 'ref'> {
  /** Text over the limit is kept and refused, never cut off. */
  limit?: LengthLimit;
  hasCounter?: boolean;
  /** Returns a message for invalid text. It is not called for empty text. */
  validate?(text: string, values: Values): string | undefined;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  note,
  hint,
  isOptional = false,
  requiredMessage,
  limit,
  hasCounter = false,
  validate,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function findError(text: string, values: Values): string | undefined {
    const characterCount = countCharacters(text);
    if (characterCount === 0) return isOptional ? undefined : (requiredMessage ?? t('fieldErrors.REQUIRED'));
    if (limit && characterCount < limit.min) return translateFieldError(t, { code: 'TOO_SHORT', limit: limit.min });
    if (limit && characterCount > limit.max) return translateFieldError(t, { code: 'TOO_LONG', limit: limit.max });
    return validate?.(text, values);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: findError } });
  const counter = hasCounter && limit ? `${countCharacters(value)} / ${limit.max}` : undefined;

  return (
    <Field label={label} note={counter ?? note} hint={hint} error={error?.message}>
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        {icon && <Icon icon={icon} color={isFocused ? 'primary' : 'textTertiary'} isInline />}
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  trailing: { minWidth: 48, alignItems: 'center', marginRight: -spacing.md },
});

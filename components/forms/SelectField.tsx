import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import { Icon } from '../display/Icon';
import { Field, InputFrame, InputText } from './Field';
import { NativePicker, type Option } from './NativePicker';
import { useChoiceController, type ChoiceFieldProps } from './useChoiceController';

interface SelectFieldProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  options: Option<string>[];
  /** Shown inside the field, after the chosen option. */
  detail?: string;
}

export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>): ReactNode {
  const { label, note, hint, options, detail, isOptional } = props;
  const { t } = useTranslation();
  const { field, fieldState, attachField } = useChoiceController(props);
  const selectedOption = options.find((option) => option.value === field.value);
  const emptyOption = { value: '', label: t(isOptional ? 'common.none' : 'common.choose') };
  return (
    <Field ref={attachField} label={label} note={note} hint={hint} error={fieldState.error?.message}>
      <NativePicker label={label} options={[emptyOption, ...options]} value={field.value} onChange={field.onChange}>
        <InputFrame hasError={fieldState.invalid}>
          {selectedOption?.icon && <Icon icon={selectedOption.icon} color="primary" isInline />}
          <InputText isPlaceholder={!selectedOption} detail={detail}>
            {(selectedOption ?? emptyOption).label}
          </InputText>
          <Icon icon={ArrowDownSLine} />
        </InputFrame>
      </NativePicker>
    </Field>
  );
}

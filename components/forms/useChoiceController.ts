import { useController, type FieldValues, type Path, type UseControllerReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from './TextField';

export interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Returns a message for an invalid value. It is not called for an empty one. */
  validate?(value: string, values: Values): string | undefined;
}

/** Binds a field whose value is chosen, not typed. The empty string means that nothing is chosen. */
export function useChoiceController<Values extends FieldValues>({
  control,
  name,
  isOptional,
  requiredMessage,
  validate,
}: ChoiceFieldProps<Values>): UseControllerReturn<Values, Path<Values>> {
  const { t } = useTranslation();
  function findError(value: string, values: Values): string | undefined {
    if (value) return validate?.(value, values);
    return isOptional ? undefined : (requiredMessage ?? t('common.chooseOne'));
  }
  return useController({ control, name, rules: { validate: findError } });
}

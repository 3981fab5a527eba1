import { use } from 'react';
import { useController, type FieldValues, type Path, type UseControllerReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { ScrollToViewContext } from '../layout/ScrollToViewContext';
import type { FormFieldProps } from './TextField';

export interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Returns a message for an invalid value. It is not called for an empty one. */
  validate?(value: string, values: Values): string | undefined;
}

interface ChoiceController<Values extends FieldValues> extends UseControllerReturn<Values, Path<Values>> {
  /** The `ref` of the `Field`. A choice cannot take the focus, so the form scrolls to it when it is invalid. */
  attachField(view: View | null): void;
}

/** Binds a field whose value is chosen, not typed. The empty string means that nothing is chosen. */
export function useChoiceController<Values extends FieldValues>({
  control,
  name,
  isOptional,
  requiredMessage,
  validate,
}: ChoiceFieldProps<Values>): ChoiceController<Values> {
  const { t } = useTranslation();
  function findError(value: string, values: Values): string | undefined {
    if (value) return validate?.(value, values);
    return isOptional ? undefined : (requiredMessage ?? t('common.chooseOne'));
  }
  const controller = useController({ control, name, rules: { validate: findError } });
  const scrollToView = use(ScrollToViewContext);
  return {
    ...controller,
    attachField(view) {
      if (view && scrollToView) controller.field.ref({ focus: () => scrollToView(view) });
    },
  };
}

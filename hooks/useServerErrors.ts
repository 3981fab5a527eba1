import type { TFunction } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/feedback/toast';
import { translateFieldError } from '@/i18n/errorMessages';
import type { ApiError } from '@/services/api/errors';

/** Shows each field error of a refusal at its field. Returns false if none names a field of `form`. */
export function setFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: ApiError,
  t: TFunction,
): boolean {
  const fieldErrors = error.errors?.filter(({ field }) => field in form.getValues()) ?? [];
  for (const fieldError of fieldErrors) {
    form.setError(
      fieldError.field as Path<Values>,
      { message: translateFieldError(t, fieldError) },
      { shouldFocus: true },
    );
  }
  return fieldErrors.length > 0;
}

/** Returns a function that shows a refusal at its fields, or as a toast if it names none. */
export function useServerErrors<Values extends FieldValues>(form: UseFormReturn<Values>): (error: ApiError) => void {
  const { t } = useTranslation();
  return (error) => {
    if (!setFieldErrors(form, error, t)) showErrorToast(error);
  };
}

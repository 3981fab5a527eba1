import type { TFunction } from 'i18next';
import type { ApiError } from '@/services/api/errors';
import type { FieldError } from '@/services/api/generated';

export function translateError(t: TFunction, { code, parameters }: ApiError): string {
  // A newer server may send a code that this release does not know.
  return t(`errors.${code}`, { replace: parameters, defaultValue: t('errors.INTERNAL_ERROR') });
}

export function translateFieldError(t: TFunction, { code, limit }: Omit<FieldError, 'field'>): string {
  return t(`fieldErrors.${code}`, { limit });
}

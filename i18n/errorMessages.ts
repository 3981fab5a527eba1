import type { TFunction } from 'i18next';
import type { ApiError } from '@/services/api/errors';
import type { FieldError } from '@/services/api/generated';
import { createDateFormatter } from './dateFormatter';
import { i18n } from '.';

/** Adds `dateRange`, in the user's language, to parameters that hold a `startDate` and an `endDate`. */
function addDateRange(t: TFunction, parameters: ApiError['parameters'] = {}): object {
  const { startDate, endDate } = parameters;
  if (typeof startDate !== 'string' || typeof endDate !== 'string') return parameters;
  // The clock only decides whether the year is shown, so the time zone does not matter here.
  const dates = createDateFormatter({ t, language: i18n.language, utcOffsetMinutes: 0, getTime: Date.now });
  return { ...parameters, dateRange: dates.formatDateRange(startDate, endDate) };
}

export function translateError(t: TFunction, { code, parameters }: ApiError): string {
  // A newer server may send a code that this release does not know.
  return t(`errors.${code}`, { replace: addDateRange(t, parameters), defaultValue: t('errors.INTERNAL_ERROR') });
}

export function translateFieldError(t: TFunction, { code, limit }: Omit<FieldError, 'field'>): string {
  return t(`fieldErrors.${code}`, { limit });
}

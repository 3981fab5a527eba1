import type { FormatterModule } from 'i18next';
import { formatCount } from '@/utils/text';

/** Placeholders whose number identifies something: a year, or a row as the spreadsheet labels it. */
const UNGROUPED_PLACEHOLDERS = ['year', 'row', 'otherRow'];

/** Groups the digits of each number that is interpolated into a text. A string, such as a code, stays as it is. */
export const numberFormatter: FormatterModule = {
  type: 'formatter',
  format: (value, _format, _language, options) =>
    typeof value === 'number' && !UNGROUPED_PLACEHOLDERS.includes(options?.interpolationkey)
      ? formatCount(value)
      : value,
  // i18next requires these three, which register named formats. No text uses one.
  init() {},
  add() {},
  addCached() {},
};

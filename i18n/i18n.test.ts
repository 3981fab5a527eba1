import { createDateFormatter } from './dateFormatter';
import * as en from './en';
import * as hi from './hi';
import { i18n } from '.';

function listEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** A singular may spell its count out, so `count` is left out of the comparison. */
function listPlaceholders(resources: object) {
  return Object.fromEntries(
    listEntries(resources).map(([key, text]) => [key, [...new Set(text.match(/{{(?!count})\w+}}/g))].sort()]),
  );
}

it('has the same keys and placeholders in English and Hindi', () => {
  expect(listPlaceholders(hi)).toEqual(listPlaceholders(en));
});

it("does not interpret a user's text", () => {
  expect(i18n.t('grievances.assignedTo', { name: '$t(common.you) {{name}} <b>' })).toBe(
    'Assigned to $t(common.you) {{name}} <b>',
  );
});

describe('dates', () => {
  const createFormatter = (language = 'en') =>
    createDateFormatter({ t: i18n.t, language, utcOffsetMinutes: 330, getTime: Date.now });

  it("shows an instant in the directorate's zone", () => {
    expect(createFormatter().formatDateTime('2027-01-09T20:38:00Z')).toBe('Today, 02:08');
  });

  it('adds the year outside the current one', () => {
    expect(createFormatter().formatDateRange('2026-12-28', '2026-12-31')).toBe('28–31 Dec 2026');
  });

  it('names the month in Hindi', () => {
    expect(createFormatter('hi').formatDate('2027-01-11')).toBe('11 जनवरी');
  });
});

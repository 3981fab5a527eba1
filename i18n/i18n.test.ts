import { readdirSync, readFileSync } from 'node:fs';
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

const SOURCE_DIRECTORIES = ['bootstrap', 'components', 'features', 'hooks', 'i18n', 'services', 'server/src/domain'];
/** The audit log looks these up by the names that the server stores. */
const AUDIT_KEY_PATTERN = /^audit\.(kinds|statuses)\./;

function readAppSource(): string {
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  );
  return paths
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^i18n.(en|hi)\b/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

/** Turns each computed key, such as `roles.${role}`, into a pattern that captures the computed parts. */
function listKeyPatterns(source: string): RegExp[] {
  const templates = source.match(/(?<=`)\w+\.[\w.]*\${[^`]*(?=`)/g) ?? [];
  const patterns = templates.map((template) => template.replace(/\${[^}]*}/g, '*'));
  return patterns
    .filter((pattern) => /^[\w.*]+$/.test(pattern))
    .map((pattern) => new RegExp(`^${pattern.replaceAll('.', '\\.').replaceAll('*', '(.+)')}$`));
}

it('has no key that the app never uses', () => {
  const source = readAppSource();
  const sourceWords = new Set(source.match(/[\w-]+/g));
  const keyPatterns = listKeyPatterns(source);
  const isComputed = (key: string) =>
    keyPatterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .join('.')
        .split('.')
        .every((part) => sourceWords.has(part)),
    );
  const keys = listEntries(en).map(([key]) => key.replace(/_(zero|one|other)$/, ''));

  const unusedKeys = keys.filter(
    (key) => !source.includes(`'${key}'`) && !isComputed(key) && !AUDIT_KEY_PATTERN.test(key),
  );

  expect(unusedKeys).toEqual([]);
});

it("does not interpret a user's text", () => {
  expect(i18n.t('grievances.assignedTo', { name: '$t(common.you) {{name}} <b>' })).toBe(
    'Assigned to $t(common.you) {{name}} <b>',
  );
});

describe('numbers', () => {
  it.each([
    [999, '999 open'],
    [23_450, '23,450 open'],
    [123_450, '1,23,450 open'],
    [1234.5678, '1,234.5678 open'],
  ])('groups the digits of %d', (count, expected) => {
    expect(i18n.t('grievances.openCount', { count })).toBe(expected);
  });

  it('does not group a year', () => {
    expect(i18n.t('errors.INSUFFICIENT_BALANCE', { year: 2027, days: 4, available: 1 })).toContain('left in 2027.');
  });

  it('does not group a code', () => {
    expect(i18n.t('grievances.assignedTo', { name: '104270' })).toBe('Assigned to 104270');
  });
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

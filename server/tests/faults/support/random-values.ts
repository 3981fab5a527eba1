import fc from 'fast-check';
import { encodeCursor } from '../../../src/database/paging.ts';
import { resolveSchema } from './openapi.ts';

const TEXT_FRAGMENTS = [
  ...['a', 'Z', '7', ' ', '\n', '\0', '\u0001', '\u200B', '\uFFFF', '\uD800', '\uDC00', '😀', 'क़', '१२३', 'ß', 'ﬃ'],
  ...[
    '"',
    "'",
    '\\',
    '%',
    '_',
    '*',
    '-',
    ':',
    '(',
    '<',
    '&',
    '=1+1',
    ' OR ',
    'NEAR(',
    '@id',
    '__proto__',
    'constructor',
  ],
];
const NUMBERS = [0, -1, 0.5, 0.0004, 1e-320, 2 ** 31, 2 ** 53, -(2 ** 63), 1e21, Number.MAX_VALUE];
const DATES = [
  ...['2026-12-11', '2026-12-31', '2027-01-09', '2027-01-10', '2027-01-26', '2027-02-08', '2028-02-29', '2028-12-31'],
  ...['0000-01-01', '1900-01-01', '1942-09-01', '1970-01-01', '2999-12-31', '9999-12-31', '2027-02-30'],
];
const TIMES = ['00:00:00Z', '04:30:00.000Z', '23:59:59.999999999-23:59', '00:00:00+23:59', '23:59:60Z', '10:00Z'];

/** A value that is wrong for most fields. `undefined` omits the field. */
export function createMalformedValue(maxLength: number) {
  const longTexts = ['x', '9', ' ', '\u0301', '\uD800'].map((character) => character.repeat(maxLength));
  return fc.oneof(
    fc.constantFrom(undefined, null, true, '', [], [null], [[]], {}, JSON.parse('{"__proto__":{"length":1}}')),
    fc.constantFrom(...NUMBERS, 'NaN', '-Infinity', '1e999', '0x10', '+275760-09-13T00:00:00Z'),
    fc.constantFrom(...TEXT_FRAGMENTS, ...longTexts),
  );
}

export function createText(minLength = 0, maxLength = 40) {
  const fragment = fc.constantFrom(...TEXT_FRAGMENTS);
  return fc.oneof(
    fc.string({ unit: fragment, minLength, maxLength: Math.min(maxLength, minLength + 8) }),
    fragment.map((text) => text.repeat(Math.min(maxLength, 2000))),
  );
}

function createNumber({ type, minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE }) {
  const candidates = [minimum, maximum, 1, 2, 2026, 2027, 2028, ...NUMBERS].filter(
    (value) => value >= minimum && value <= maximum && (type !== 'integer' || Number.isInteger(value)),
  );
  return fc.constantFrom(...candidates);
}

/** Prefers the ids of the records that the field's name refers to. */
function createId(fieldName: string, ids: Record<string, string>) {
  const isUserField = /^(user|approver|inspector|successor|assignedTo)/.test(fieldName);
  const namePattern = isUserField
    ? /official|colleague|statewide|employee|deactivated/i
    : new RegExp(`${fieldName.replace(/Id$/, '')}$`, 'i');
  const relatedIds = Object.keys(ids).flatMap((name) => (namePattern.test(name) ? [ids[name]] : []));
  const relatedId = relatedIds.length > 0 ? fc.constantFrom(...relatedIds) : fc.uuid();
  return fc.oneof({ arbitrary: relatedId, weight: 3 }, fc.constantFrom(...Object.values(ids)), fc.uuid());
}

function createString(schema, fieldName: string, ids: Record<string, string>) {
  const date = fc.constantFrom(...DATES);
  if (schema.format === 'uuid') return createId(fieldName, ids);
  if (schema.format === 'date') return date;
  if (schema.format === 'date-time') return fc.tuple(date, fc.constantFrom(...TIMES)).map((parts) => parts.join('T'));
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  if (fieldName !== 'cursor') return createText(schema.minLength, schema.maxLength);
  return fc.record({ sortValue: fc.oneof(date, createText()), sequence: fc.maxSafeNat() }).map(encodeCursor);
}

/** A value that follows a JSON schema or lies just outside it, with a bias towards the extremes. */
export function createSchemaValue(schemaOrReference, fieldName: string, ids: Record<string, string>) {
  const schema = resolveSchema(schemaOrReference);
  const alternatives = schema.anyOf ?? (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (alternatives) return fc.oneof(...alternatives.map((option) => createSchemaValue(option, fieldName, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return createNumber(schema);
    case 'string':
      return createString(schema, fieldName, ids);
    case 'array':
      return fc.array(createSchemaValue(schema.items, fieldName, ids), { minLength: schema.minItems, maxLength: 3 });
    case 'object': {
      const entries = Object.entries(schema.properties).map(([key, value]) => [
        key,
        createSchemaValue(value, key, ids),
      ]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    default:
      throw new Error(`No generator for the schema of ${fieldName}: ${JSON.stringify(schema)}`);
  }
}

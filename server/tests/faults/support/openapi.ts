import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';

const document = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));

// Each format in the document is accompanied by a pattern, which Ajv checks.
const ajv = new Ajv2020({ strict: false, validateFormats: false }).addSchema(document, 'openapi');

export const OPERATIONS = Object.fromEntries(
  Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => [
      operation.operationId,
      { parameters: [], ...operation, path, method: method.toUpperCase() },
    ]),
  ),
);

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

const validators = new Map();

/** Returns how `value` differs from a schema of the document, or undefined if it matches. */
export function findSchemaViolation(schema: object, value: unknown): string | undefined {
  const schemaText = JSON.stringify(schema).replaceAll('"#/components/', '"openapi#/components/');
  if (!validators.has(schemaText)) validators.set(schemaText, ajv.compile(JSON.parse(schemaText)));
  const validate = validators.get(schemaText);
  if (validate(value)) return undefined;
  return validate.errors
    .map((error) => `${error.instancePath} ${error.message} ${JSON.stringify(error.params)}`)
    .join();
}

/** Returns how `response` departs from the document, or undefined if it conforms. A 5xx never conforms. */
export function findContractViolation(operationId: string, { status, contentType, body }): string | undefined {
  if (status >= 500) return `status ${status}`;
  const { responses } = OPERATIONS[operationId];
  const mediaType = (status < 400 ? responses[status] : responses.default)?.content[contentType];
  if (!mediaType) return `status ${status} with content type ${contentType} is not documented`;
  return contentType.endsWith('json') ? findSchemaViolation(mediaType.schema, body) : undefined;
}

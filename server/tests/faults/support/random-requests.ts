import fc from 'fast-check';
import { CALLER_NAMES } from './access-matrix.ts';
import { buildExample } from './examples.ts';
import { OPERATIONS, resolveSchema } from './openapi.ts';
import { createMalformedValue, createSchemaValue, createText } from './random-values.ts';
import { buildRequest, MULTIPART_BOUNDARY, toText, type HttpRequest } from './requests.ts';
import type { World } from './world.ts';

// Node itself answers 431 to a request line over 16 kB.
const MAX_URL_VALUE_LENGTH = 300;
const MAX_BODY_VALUE_LENGTH = 100_000;

const setHeader = (name: string, value: string) => (request: HttpRequest) => ({
  ...request,
  headers: { ...request.headers, [name]: value },
});
const changePath = (change) => (request: HttpRequest) => ({ ...request, path: change(request.path) });
const changeBody = (change) => (request: HttpRequest) => ({
  ...request,
  body: Buffer.from(change(request.body.toString('latin1')), 'latin1'),
});

const URL_FAULTS = {
  repeatedQueryKeys: changePath((path) => `${path}&${path.split('?')[1]}&limit=1&limit=2&search=a&search=b`),
  nestedQueryKeys: changePath((path) => `${path}&status[a]=1&from[]=1&__proto__[limit]=1&toString=1`),
  invalidQueryEncoding: changePath((path) => `${path}&search=%ED%A0%80%&cursor=%00%FF`),
  invalidPathEncoding: changePath((path) => path.replace('?', '%ED%A0%80%?')),
  invalidToken: setHeader('Authorization', 'Bearer e30.e30.'),
  invalidForwardedAddress: setHeader('X-Forwarded-For', '::zz%, ['),
};

const BODY_FAULTS = {
  emptyBody: changeBody(() => ''),
  truncatedBody: changeBody((text) => text.slice(0, text.length * 0.8)),
  arrayBody: changeBody((text) => `[${text}]`),
  nullBody: changeBody(() => 'null'),
  deeplyNestedBody: changeBody((text) => text.replace(/:"[^"]*"/, `:${'['.repeat(50_000)}${']'.repeat(50_000)}`)),
  oversizedBody: changeBody((text) => text + ' '.repeat(1_100_000)),
  infiniteNumber: changeBody((text) => text.replace(/":[\d.]+/, '":1e999')),
  invalidUtf8: changeBody((text) => text.replaceAll(':"', ':"\xED\xA0\x80\xFF')),
  wrongContentType: setHeader('Content-Type', 'text/plain'),
  unknownCharset: setHeader('Content-Type', 'application/json; charset=utf-99'),
  wrongContentEncoding: setHeader('Content-Encoding', 'gzip'),
};

const MULTIPART_FAULTS = {
  missingBoundary: setHeader('Content-Type', 'multipart/form-data'),
  wrongBoundary: setHeader('Content-Type', 'multipart/form-data; boundary=other'),
  repeatedParts: changeBody((text) => text.replace(`--${MULTIPART_BOUNDARY}--\r\n`, '') + text),
  wrongFileField: changeBody((text) => text.replace('name="file"', 'name="other"')),
  emptyFieldName: changeBody((text) => text.replace(/name="\w+"/, 'name=""')),
  nestedFieldName: changeBody((text) => text.replace('name="recordId"', 'name="recordId[__proto__][9999999]"')),
  missingFileName: changeBody((text) => text.replace('; filename="upload"', '')),
  malformedFileName: changeBody((text) => text.replace('"upload"', '"../%00%E0%\xFF"')),
  malformedPartHeader: changeBody((text) => text.replaceAll('Content-Disposition:', ' \0')),
};

/** Returns the faults of encoding that apply to an operation, by name. Each maps a request to a malformed one. */
export function getEncodingFaults(operationId: string) {
  const content = OPERATIONS[operationId].requestBody?.content;
  return { ...URL_FAULTS, ...(content && BODY_FAULTS), ...(content?.['multipart/form-data'] && MULTIPART_FAULTS) };
}

function listFields(operationId: string) {
  const { parameters, requestBody } = OPERATIONS[operationId];
  const bodySchema = requestBody && resolveSchema(Object.values(requestBody.content)[0].schema);
  const bodyFields = Object.entries(bodySchema?.properties ?? {}).map(([name, schema]) => ({ name, schema }));
  return [...parameters, ...bodyFields.map((field) => ({ ...field, in: field.name === 'file' ? 'file' : 'body' }))];
}

/** The valid file with a random range replaced by random text. */
function createCorruptFile(file: string) {
  const content = Buffer.from(file, 'base64');
  return fc
    .tuple(fc.nat(content.length), fc.nat(content.length), createText())
    .map(([start, length, text]) => [content.subarray(0, start), Buffer.from(text), content.subarray(start + length)])
    .map((parts) => Buffer.concat(parts).toString('base64'));
}

/** A function that replaces one field of an input. */
function createMutation(field, { ids }: World, file: string) {
  if (field.in === 'file') return createCorruptFile(file).map((value) => (input) => ({ ...input, file: value }));
  const value = fc.oneof(
    { arbitrary: createSchemaValue(field.schema, field.name, ids), weight: 3 },
    createMalformedValue(field.in === 'body' ? MAX_BODY_VALUE_LENGTH : MAX_URL_VALUE_LENGTH),
  );
  // An empty path segment would address a different operation.
  if (field.in === 'path') return value.filter(toText).map((id) => (input) => ({ ...input, id }));
  return value.map((newValue) => (input) => ({ ...input, [field.in]: { ...input[field.in], [field.name]: newValue } }));
}

/** A matrix row's valid example with up to four fields replaced, usually from a caller who is allowed to send it. */
export function createRandomRequest(world: World, { example, operationId, allowedCallerNames }) {
  const { file } = buildExample(world, example, 'admin').input;
  const mutations = listFields(operationId).map((field) => createMutation(field, world, file));
  const maxLength = Math.min(mutations.length, 4);
  return fc
    .tuple(
      fc.oneof({ arbitrary: fc.constantFrom(...allowedCallerNames), weight: 9 }, fc.constantFrom(...CALLER_NAMES)),
      maxLength > 0 ? fc.array(fc.oneof(...mutations), { maxLength }) : fc.constant([]),
    )
    .map(([callerName, chosenMutations]) => {
      const validInput = buildExample(world, example, callerName).input;
      const input = chosenMutations.reduce((currentInput, mutate) => mutate(currentInput), validInput);
      return { callerName, operationId, request: buildRequest(operationId, input) };
    });
}

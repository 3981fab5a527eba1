import { OPERATIONS } from './openapi.ts';

export interface Caller {
  login: string;
  refreshToken: string;
  accessToken?: string;
  apiKey?: string;
}

export interface OperationInput {
  /** The operation's only path parameter. */
  id?: unknown;
  query?: object;
  body?: object;
  /** The `file` part of a multipart request, in base64 so that the input can be stored as JSON. */
  file?: string;
}

export interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

export const MULTIPART_BOUNDARY = 'test-boundary';

/** Returns the text form of a value in a URL or a multipart field. */
export function toText(value: unknown): string {
  return (typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed();
}

function listTextEntries(fields: object = {}): [string, string][] {
  return Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : [[name, toText(value)]]));
}

function encodeMultipart({ body, file = '' }: OperationInput): Buffer {
  const partStart = `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  return Buffer.concat([
    ...listTextEntries(body).map(([name, text]) => Buffer.from(`${partStart}"${name}"\r\n\r\n${text}\r\n`)),
    Buffer.from(`${partStart}"file"; filename="upload"\r\n\r\n`),
    Buffer.from(file, 'base64'),
    Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
  ]);
}

export function buildRequest(operationId: string, input: OperationInput = {}): HttpRequest {
  const { method, path: pathTemplate, requestBody } = OPERATIONS[operationId];
  const queryString = new URLSearchParams(listTextEntries(input.query));
  const path = `${pathTemplate.replace(/\{\w+\}/, encodeURIComponent(toText(input.id)))}?${queryString}`;
  if (!requestBody) return { method, path, headers: {} };
  const [contentType, body] = requestBody.content['multipart/form-data']
    ? [`multipart/form-data; boundary=${MULTIPART_BOUNDARY}`, encodeMultipart(input)]
    : ['application/json', Buffer.from(JSON.stringify(input.body ?? {}))];
  return { method, path, headers: { 'Content-Type': contentType }, body };
}

export async function sendRequest(url: string, { accessToken, apiKey }: Partial<Caller>, request: HttpRequest) {
  const response = await fetch(url + request.path, {
    ...request,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(apiKey && { 'X-Api-Key': apiKey }),
      ...request.headers,
    },
  });
  const contentType = response.headers.get('Content-Type')?.split(';')[0] ?? '';
  const body = contentType.endsWith('json') ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, contentType, body };
}

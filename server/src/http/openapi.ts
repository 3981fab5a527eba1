import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { liveEventSchema } from '../live/events.ts';
import { problemSchema } from './problems.ts';
import type { Access, Route } from './route.ts';

const binarySchema = z.string().meta({ format: 'binary' });

const LIVE_OPERATION: ZodOpenApiOperationObject = {
  operationId: 'openLiveSocket',
  summary: 'Receive changes over a WebSocket',
  description: 'Offer the subprotocols `bearer` and the access token. The server answers any message with `pong`.',
  tags: ['System'],
  responses: {
    101: { description: 'Each message is one event', content: { 'application/json': { schema: liveEventSchema } } },
    401: { description: 'The token is not valid' },
  },
};

function describeAccess(access: Access): string {
  if (access === 'public') return 'Needs no token.';
  if (access === 'session') return 'Needs a token. Works with a temporary password.';
  if (access === 'user') return 'Open to every active user.';
  if ('apiKeyOr' in access) return `Needs an API key, or the permission ${access.apiKeyOr.join(' or ')}.`;
  return `Needs the permission ${access.join(' or ')}.`;
}

function describeSecurity(access: Access): ZodOpenApiOperationObject['security'] {
  if (access === 'public') return [];
  return typeof access === 'object' && 'apiKeyOr' in access
    ? [{ apiKey: [] }, { accessToken: [] }]
    : [{ accessToken: [] }];
}

function describeRequestBody({ body, upload }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (upload) {
    const schema = z.object({ ...body?.shape, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response }: Route): ZodOpenApiResponsesObject {
  if ('contentType' in response) {
    return { 200: { description: 'File', content: { [response.contentType]: { schema: binarySchema } } } };
  }
  if ('created' in response) {
    const content = { 'application/json': { schema: response.created } };
    return { 200: { description: 'Replay of an earlier request', content }, 201: { description: 'Created', content } };
  }
  return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: describeAccess(route.access),
    tags: [route.tag],
    security: describeSecurity(route.access),
    requestParams: { ...(route.params && { path: route.params }), ...(route.query && { query: route.query }) },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Problem', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): Record<string, unknown> {
  const paths: ZodOpenApiPathsObject = { '/live': { get: LIVE_OPERATION } };
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return {
    ...createDocument({
      openapi: '3.1.0',
      info: { title: 'Kshetra API', version: '1.0.0' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          apiKey: { type: 'apiKey', in: 'header', name: 'X-Api-Key' },
        },
      },
      paths,
    }),
  };
}

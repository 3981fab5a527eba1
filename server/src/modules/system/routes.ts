import { z } from 'zod';
import { createOpenApiDocument } from '../../http/openapi.ts';
import { defineRoute, type Route } from '../../http/route.ts';

export function createSystemRoutes(getRoutes: () => Route[]): Route[] {
  let openApiDocument: Record<string, unknown> | undefined;
  return [
    defineRoute({
      operationId: 'getHealth',
      summary: 'Check that the server answers',
      tag: 'System',
      method: 'get',
      path: '/health',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      handler: () => ({ status: 'ok' as const }),
    }),
    defineRoute({
      operationId: 'getOpenApiDocument',
      summary: 'Get this document',
      tag: 'System',
      method: 'get',
      path: '/openapi.json',
      access: 'public',
      response: z.record(z.string(), z.unknown()),
      handler: () => (openApiDocument ??= createOpenApiDocument(getRoutes())),
    }),
  ];
}

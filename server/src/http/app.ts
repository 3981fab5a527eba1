import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import express, { type Express, type RequestHandler, type Response } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { Services } from '../context.ts';
import type { Creation } from '../modules/replay/service.ts';
import { authorizeRequest } from './authorization.ts';
import { createErrorHandler } from './error-handler.ts';
import { ProblemError } from './problems.ts';
import { readJsonBody, readUpload } from './request-body.ts';
import type { FileResult, Route } from './route.ts';
import { parseInput } from './validation.ts';

export function createHttpApp(services: Services, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', services.config.trustProxy);
  app.set('etag', false);
  app.disable('x-powered-by');
  // Helmet's other headers concern pages in a browser, and this server has none.
  app.use(xContentTypeOptions(), strictTransportSecurity(), createRequestLogger(services));
  for (const route of routes) {
    app[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), createRouteHandler(services, route));
  }
  app.use((request) => {
    throw new ProblemError('NOT_FOUND', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(services.logger));
  return app;
}

function createRequestLogger({ logger, clock }: Services): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    // The app takes its clock offset from this header, and treats a response without it as a network error.
    response.setHeader('X-Server-Time', clock());
    response.setHeader('Cache-Control', 'no-store');
    response.on('finish', () => {
      // The query string is omitted because it holds search text.
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method: request.method, path: request.path, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}

function createRouteHandler(services: Services, route: Route): RequestHandler {
  return async (request, response) => {
    // Authorization comes first, so that an anonymous caller cannot make the server buffer a file.
    const context = authorizeRequest(services, request, route.access, new Date(services.clock()).toISOString());
    const file = route.upload && (await readUpload(request, response, route.upload.maxBytes));
    if (route.body && !route.upload) await readJsonBody(request, response);

    const result = await route.handler(context, {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      file,
    });
    await sendResult(response, route, result);
  };
}

/** `response.json` also negotiates a charset and freshness, which this API does not use. */
function sendJson(response: Response, status: number, body: unknown): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(JSON.stringify(body));
}

async function sendResult(response: Response, route: Route, result: unknown): Promise<void> {
  if ('created' in route.response) {
    const { isReplay, record } = result as Creation<unknown>;
    sendJson(response, isReplay ? 200 : 201, record);
  } else if ('contentType' in route.response) {
    const { content, fileName } = result as FileResult;
    if (fileName) response.attachment(fileName);
    response.type(route.response.contentType);
    if (content instanceof Readable) await pipeline(content, response);
    else response.send(content);
  } else {
    sendJson(response, 200, result);
  }
}

import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { ApiKeyContext, OperationContext, PublicContext, RequestContext, SessionContext } from '../context.ts';
import type { Permission } from '../modules/auth/permissions.ts';
import type { Creation } from '../modules/replay/service.ts';

/**
 * Who may call a route:
 * - `public`: anyone.
 * - `session`: any valid token, even with a temporary password or no profile.
 * - `user`: any active user.
 * - a list of permissions: a user who has at least one of them.
 * - `{ apiKeyOr }`: a caller with an active key in `X-Api-Key`, or a user who has one of the permissions.
 */
export type Access = 'public' | 'session' | 'user' | Permission[] | { apiKeyOr: Permission[] };

/** The response of a create: 201 the first time and 200 for a replay. */
export interface CreationResponse<Schema extends z.ZodType = z.ZodType> {
  created: Schema;
}

export interface FileResponse {
  contentType: string;
}

export interface FileResult {
  content: Buffer | Readable;
  /** Makes the response a download. */
  fileName?: string;
}

export interface UploadedFile {
  name: string;
  content: Buffer;
}

interface UploadLimit {
  maxBytes: number;
}

type ResponseDeclaration = z.ZodType | CreationResponse | FileResponse;
type ContextOf<A> = A extends 'public'
  ? PublicContext
  : A extends 'session'
    ? SessionContext
    : A extends { apiKeyOr: Permission[] }
      ? ApiKeyContext
      : RequestContext;
type InputOf<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type ResultOf<R> = R extends z.ZodType
  ? z.output<R>
  : R extends CreationResponse<infer Schema>
    ? Creation<z.output<Schema>>
    : FileResult;

interface RouteDeclaration<A, Params, Query, Body, Upload, R> {
  operationId: string;
  summary: string;
  /** Groups the operation in OpenAPI, and is the cache tag that the app's queries provide and its writes invalidate. */
  tag: string;
  method: 'get' | 'post' | 'put' | 'patch';
  /** OpenAPI syntax: `/grievances/{id}`. */
  path: string;
  access: A;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Makes the request multipart, with one part named `file` and the fields of `body`. */
  upload?: Upload;
  response: R;
  handler(
    context: ContextOf<A>,
    input: {
      params: InputOf<Params>;
      query: InputOf<Query>;
      body: InputOf<Body>;
      file: Upload extends UploadLimit ? UploadedFile : undefined;
    },
  ): NoInfer<ResultOf<R> | Promise<ResultOf<R>>>;
}

export interface Route extends Omit<
  RouteDeclaration<Access, z.ZodObject, z.ZodObject, z.ZodObject, UploadLimit, ResponseDeclaration>,
  'handler'
> {
  handler(context: OperationContext, input: Record<'params' | 'query' | 'body' | 'file', unknown>): unknown;
}

/** Declares a route once. Registration, validation and the OpenAPI document all derive from the declaration. */
export function defineRoute<
  A extends Access,
  R extends ResponseDeclaration,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodObject | undefined = undefined,
  Upload extends UploadLimit | undefined = undefined,
>(declaration: RouteDeclaration<A, Params, Query, Body, Upload, R>): Route {
  return declaration as unknown as Route;
}

import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import type { addTagTypes } from './generated';

export type ApiTag = (typeof addTagTypes)[number];

/** The part of a generated endpoint from which its argument and result types are inferred. */
export interface Endpoint<Argument, Result> {
  name: string;
  Types: { QueryArg: Argument; ResultType: Result };
}

/** Returns the key under which RTK Query, and therefore the offline cache, holds a query. */
export function getCacheKey<Argument>(endpoint: Endpoint<Argument, unknown>, argument: Argument): string {
  return defaultSerializeQueryArgs({
    endpointName: endpoint.name,
    queryArgs: argument,
    endpointDefinition: undefined as never,
  });
}

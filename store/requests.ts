import type { Endpoint } from '@/services/api/endpoints';
import { toApiError, type ApiError } from '@/services/api/errors';
import type { AppThunk } from './createStore';

export type RequestResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

interface InitiatingEndpoint<Argument, Result> {
  initiate(argument: Argument, options: object): AppThunk<{ unwrap(): Promise<Result> }>;
}

function startRequest<Argument, Result>(
  endpoint: Endpoint<Argument, Result>,
  argument: Argument,
  options: object,
): AppThunk<Promise<RequestResult<Result>>> {
  return (dispatch) =>
    dispatch((endpoint as unknown as InitiatingEndpoint<Argument, Result>).initiate(argument, options))
      .unwrap()
      .then(
        (data) => ({ data }),
        (error: unknown) => ({ error: toApiError(error) }),
      );
}

/** Fetches once, outside a component. The promise never rejects. */
export function startQuery<Argument, Result>(
  endpoint: Endpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): AppThunk<Promise<RequestResult<Result>>> {
  return startRequest(endpoint, argument, { subscribe: false, forceRefetch: true });
}

/** Sends a write without keeping its response, which may hold a password, in the store. The promise never rejects. */
export function startMutation<Argument, Result>(
  endpoint: Endpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): AppThunk<Promise<RequestResult<Result>>> {
  return startRequest(endpoint, argument, { track: false });
}

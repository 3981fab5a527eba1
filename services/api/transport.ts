import { create, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { SECOND_MS } from '@domain/time';
import { SERVER_TIME_HEADER, type ApiError } from './errors';
import type { Problem } from './generated';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

function isServerResponse(response: AxiosResponse): boolean {
  return (
    response.headers[SERVER_TIME_HEADER] !== undefined && typeof response.data === 'object' && response.data !== null
  );
}

/** A download asks for bytes, so its problem document arrives as bytes too. */
function decodeProblem(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.config.responseType === 'arraybuffer' && isServerResponse(response)) {
    response.data = JSON.parse(new TextDecoder().decode(response.data));
  }
  throw error;
}

/** Creates an axios instance that rejects a success which did not come from the server. */
export function createTransport(baseUrl: string, onServerTime: (serverTimeMs: number) => void): AxiosInstance {
  const transport = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  transport.interceptors.response.use((response) => {
    if (!isServerResponse(response)) throw new Error(`The response to ${response.config.url} is not from the server.`);
    onServerTime(Number(response.headers[SERVER_TIME_HEADER]));
    return response;
  }, decodeProblem);
  return transport;
}

export function toTransportError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || !isServerResponse(response)) return { code: 'NETWORK_ERROR' };
  const { code = 'INTERNAL_ERROR', errors, rowErrors, parameters } = response.data as Partial<Problem>;
  return { code, status: response.status, errors, rowErrors, parameters };
}

import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { SECOND_MS } from '@domain/time';
import type { ConnectionState } from '@/store/connectionSlice';
import type { AppServices } from '../ServicesContext';
import { toApiError, type ApiError } from './errors';

const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;

interface EndpointRequest {
  url: string;
  method?: string;
  params?: object;
  body?: object;
}

/** The generated endpoints describe a multipart body as an object with a `file` field. */
function toAxiosRequest({ body, ...request }: EndpointRequest): AxiosRequestConfig {
  if (!body || !('file' in body)) return { ...request, data: body };
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) formData.append(name, value as string | Blob);
  // Without this type axios sends its default, and React Native on Android then fails the request.
  return { ...request, data: formData, headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS };
}

const baseQuery: BaseQueryFn<EndpointRequest, unknown, ApiError> = async (request, { extra, getState }) => {
  const { connection } = getState() as { connection: ConnectionState };
  if (!connection.isOnline) return { error: { code: 'CONNECTION_REQUIRED' } };
  try {
    return { data: await (extra as AppServices).http.request(toAxiosRequest(request)) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({ baseQuery, refetchOnMountOrArgChange: true, endpoints: () => ({}) });

export type BaseQuery = typeof baseQuery;
